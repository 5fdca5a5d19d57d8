import { addExample } from '@/features/memories/services/addExample';
import { deleteMemories } from '@/features/memories/services/deleteMemories';

import { listStoredFiles } from '../createTestServices';
import { addSyncableMemory } from './archiveActions';
import { listCloudPaths, readSnapshotTexts } from './cloudContents';
import { createDevicePair, runCycles } from './devices';

let cloud, phone, tablet, card;

beforeEach(async () => {
  ({ cloud, phone, tablet } = await createDevicePair());
  card = await addSyncableMemory(phone, { title: 'Private title', notes: 'Private notes' });
  await runCycles(phone, tablet);
});

it('removes a deleted memory’s text and images from the cloud', async () => {
  await deleteMemories(phone, [card.id]);

  await runCycles(phone);

  expect(readSnapshotTexts(cloud)).toEqual([expect.not.stringContaining('Private')]);
  expect(listCloudPaths(cloud, 'images')).toEqual([]);
});

it('removes deleted text and images that a concurrent writer left in the cloud', async () => {
  const concurrentFiles = [...cloud.filesByPath];
  await deleteMemories(phone, [card.id]);
  await runCycles(phone);
  for (const [path, bytes] of concurrentFiles) cloud.filesByPath.set(path, bytes);

  await runCycles(phone);

  expect(readSnapshotTexts(cloud)).toEqual([expect.not.stringContaining('Private')]);
  expect(listCloudPaths(cloud, 'images')).toEqual([]);
});

it('purges local files only once the cloud has confirmed the deletion', async () => {
  cloud.behavior = 'offline';
  await deleteMemories(phone, [card.id]);
  await runCycles(phone);
  expect(listStoredFiles(phone)).toHaveLength(1);

  cloud.behavior = 'online';
  await runCycles(phone);

  expect(listStoredFiles(phone)).toEqual([]);
});

it('purges the files of a memory that another device deleted', async () => {
  await deleteMemories(phone, [card.id]);

  await runCycles(phone, tablet);

  expect(listStoredFiles(tablet)).toEqual([]);
});

it('purges the files of an unconfirmed deletion when sync is turned off', async () => {
  await deleteMemories(phone, [card.id]);
  await phone.settings.saveState({ syncEnabled: false });

  await runCycles(phone);

  expect(listStoredFiles(phone)).toEqual([]);
});

it('leaves the cloud unchanged while sync is off', async () => {
  const expectedPaths = [...cloud.filesByPath.keys()];
  await phone.settings.saveState({ syncEnabled: false });
  await deleteMemories(phone, [card.id]);
  await addSyncableMemory(phone);

  expect(await runCycles(phone)).toBe('Off');
  expect([...cloud.filesByPath.keys()]).toEqual(expectedPaths);
});

it('never sends the example, the search history or a thumbnail, even in the weekly repair', async () => {
  await phone.settings.saveState({ montageSecondsUpdatedAt: 1 });
  await runCycles(phone);
  const expectedPaths = [...cloud.filesByPath.keys()];
  await addExample(phone);
  await phone.settings.saveState({ recentSearches: [{ query: 'robin', searchedAt: 1 }] });
  await phone.files.writeBytes('cache/thumbnails/00/thumbnail.jpg', new Uint8Array(10));
  phone.advanceClock(8 * 24 * 60 * 60_000);

  expect(await runCycles(phone)).toBe('Up to date');
  expect([...cloud.filesByPath.keys()]).toEqual(expectedPaths);
});
