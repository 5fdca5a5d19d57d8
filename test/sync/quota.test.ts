import { deleteMemories } from '@/features/memories/services/deleteMemories';
import { getMemory } from '@/features/memories/services/getMemory';

import { addSyncableMemory, getSortedIds, listIntactImageIds } from './archiveActions';
import { listCloudPaths } from './cloudContents';
import { createDevicePair, runCycles } from './devices';

const MINUTE_MS = 60_000;

let cloud, phone, tablet, syncedMemory, queuedMemory;

beforeEach(async () => {
  ({ cloud, phone, tablet } = await createDevicePair());
  syncedMemory = await addSyncableMemory(tablet);
  await runCycles(tablet);
  cloud.behavior = 'full';
  queuedMemory = await addSyncableMemory(phone);
});

it('keeps a memory queued while the quota is full', async () => {
  expect(await runCycles(phone)).toBe('Cloud storage full');
  expect((await getMemory(phone, queuedMemory.id)).syncState).toBe('queued');
});

it('retries after an hour, and not before', async () => {
  await runCycles(phone);
  cloud.behavior = 'online';

  phone.advanceClock(58 * MINUTE_MS);
  expect(await runCycles(phone)).toBe('Cloud storage full');

  phone.advanceClock(2 * MINUTE_MS);
  expect(await runCycles(phone)).toBe('Up to date');
  expect((await getMemory(phone, queuedMemory.id)).syncState).toBe('synced');
});

it('retries at once on "Sync now"', async () => {
  await runCycles(phone);
  cloud.behavior = 'online';

  expect(await phone.engine.syncNow()).toEqual({ state: 'upToDate' });
});

it('continues to pull', async () => {
  await runCycles(phone);

  expect(await listIntactImageIds(phone, syncedMemory.id)).toEqual(
    getSortedIds(syncedMemory.images),
  );
});

it('continues to push deletions', async () => {
  await runCycles(phone);
  await deleteMemories(phone, [syncedMemory.id]);

  await runCycles(phone, tablet);

  expect(listCloudPaths(cloud, 'images')).toEqual([]);
  expect(await getMemory(tablet, syncedMemory.id)).toBeNull();
});
