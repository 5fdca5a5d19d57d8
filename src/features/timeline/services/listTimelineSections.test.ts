/** @jest-environment ./test/jest/timeZoneEnvironment.js */
import { deleteMemories } from '@/features/memories/services/deleteMemories';
import { updateDetails } from '@/features/memories/services/updateDetails';
import { addMemory } from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';

import { listTimelineSections } from './listTimelineSections';
import { readTimelineWindow } from './readTimelineWindow';

let services;

beforeEach(async () => {
  setTimeZone('America/Los_Angeles');
  services = await createTestServices();
});

async function addDatedMemories(memoryDates) {
  for (const memoryDate of memoryDates) await addMemory(services, { memoryDate });
}

it('lists months newest first, and closes a year with its year-only memories', async () => {
  await addDatedMemories(['1978', '2019-03', '1978-01-01', '2019-03-31']);

  expect(await listTimelineSections(services)).toEqual([
    { period: '2019-03', memoryCount: 2 },
    { period: '1978-01', memoryCount: 1 },
    { period: '1978-00', memoryCount: 1 },
  ]);
});

it('has the order of the memories that readTimelineWindow returns', async () => {
  await addDatedMemories(['1978', '2019-03', '1978-01-01', '2019-03-31']);

  const { memories } = await readTimelineWindow(services, 1);

  expect(memories.map(({ memoryDate }) => memoryDate)).toEqual(['2019-03', '1978-01-01', '1978']);
});

it('moves a memory when its date changes', async () => {
  const id = await addMemory(services);

  await updateDetails(services, id, { memoryDate: '1987-12' });

  expect(await listTimelineSections(services)).toEqual([{ period: '1987-12', memoryCount: 1 }]);
});

it('drops a month when its last memory is deleted', async () => {
  await deleteMemories(services, [await addMemory(services)]);

  expect(await listTimelineSections(services)).toEqual([]);
});
