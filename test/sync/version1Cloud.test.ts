import { cpSync } from 'node:fs';

import { getMemory } from '@/features/memories/services/getMemory';
import { listMemoryIds } from '@/features/memories/services/listMemoryIds';

import { listIntactImageIds } from './archiveActions';
import { createWebDavDevice, runCycles } from './devices';
import { listServerFiles, startWebDavServer } from './startWebDavServer';

let server, device;

beforeEach(async () => {
  server = await startWebDavServer();
  cpSync('test/fixtures/version1/cloud', server.appDirectory, { recursive: true });
  device = await createWebDavDevice(server.account);
});
afterEach(() => server.stop());

it('opens a cloud directory of format version 1', async () => {
  expect(await runCycles(device)).toBe('Up to date');

  const memoryIds = await listMemoryIds(device, {});
  expect(memoryIds).toHaveLength(1);
  expect(await getMemory(device, memoryIds[0])).toMatchObject({
    title: 'Grüße from Zoë 🎂',
    memoryDate: '2019-03',
    occasion: { name: 'Birthday' },
    senders: [{ name: 'Zoë' }],
    tags: [{ name: 'seaside' }],
    recognizedText: 'Happy birthday',
    images: [{ role: 'front', edits: { rotation: 90 } }],
  });
  expect(await listIntactImageIds(device, memoryIds[0])).toHaveLength(1);
  expect(device.settings.getState().montageSeconds).toBe(6);
});

it('changes no file of that directory', async () => {
  const expectedPaths = listServerFiles(server);

  await runCycles(device, device);

  expect(listServerFiles(server)).toEqual(expectedPaths);
});
