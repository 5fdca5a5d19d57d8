import { screen } from '@testing-library/react-native';

import { ensureRenderedCopy } from '@/features/images/services/ensureImageFile';
import { getMemory } from '@/features/memories/services/getMemory';

import { createSavedMemory } from '../draftFixtures';
import { renderApp } from '../screens/renderApp';
import { pressButton } from '../screens/screenActions';
import { getSortedIds, listIntactImageIds } from '../sync/archiveActions';
import { createWebDavDevice, runCycles } from '../sync/devices';
import { startWebDavServer } from '../sync/startWebDavServer';

let server;

beforeEach(async () => {
  server = await startWebDavServer();
});
afterEach(() => server.stop());

it('shows a memory from device A on device B, with its images, after one cycle', async () => {
  const deviceA = await createWebDavDevice(server.account);
  const deviceB = await createWebDavDevice(server.account);
  const memoryId = await createSavedMemory(deviceA, 2, { title: 'Garden card', senders: ['Ana'] });
  await renderApp(deviceA, '/settings');
  await screen.findByText('Up to date');
  screen.unmount();

  expect(await runCycles(deviceB)).toBe('Up to date');

  const { images } = await getMemory(deviceA, memoryId);
  expect(await listIntactImageIds(deviceB, memoryId)).toEqual(getSortedIds(images));
  const renderedPath = await ensureRenderedCopy(deviceB, images[0]);
  expect(await deviceB.files.getMd5(renderedPath)).toBe(await deviceA.files.getMd5(renderedPath));
  await renderApp(deviceB);
  await pressButton(/Garden card/);
  expect(await screen.findByText('Ana')).toBeOnTheScreen();
});
