import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  addMemory,
  listLabelCounts,
  listTitles,
  readRecord,
  takeQueuedRecords,
} from '@test/archiveFixtures';
import { createTestServices, listStoredFiles } from '@test/createTestServices';
import { removeOrphanedFiles } from '@/features/images/services/removeOrphanedFiles';

import { purgeDeletedFiles } from '../records/purgeDeletedFiles';
import { deleteMemories } from './deleteMemories';
import { getMemory } from './getMemory';
import { listReferencedImages } from './listReferencedImages';

const DAY_MS = 86_400_000;

let services;
let id;

beforeEach(async () => {
  services = await createTestServices();
  id = await addMemory(services, {
    senders: ['Ana'],
    recipients: ['Ana'],
    tags: ['robin'],
    occasion: 'Holiday',
  });
});

function removeOrphansAfter(dayCount) {
  const laterServices = { ...services, getCurrentTime: () => Date.now() + dayCount * DAY_MS };
  return removeOrphanedFiles(services, () => listReferencedImages(laterServices));
}

it('removes the memory from lists and search', async () => {
  await deleteMemories(services, [id]);

  expect(await getMemory(services, id)).toBeNull();
  expect(await listTitles(services)).toEqual([]);
  expect(await listTitles(services, { text: 'card' })).toEqual([]);
});

it('keeps its labels and lowers their counts', async () => {
  await deleteMemories(services, [id]);

  expect(await listLabelCounts(services, 'person')).toEqual([['Ana', 0]]);
  expect(await listLabelCounts(services, 'tag')).toEqual([['robin', 0]]);
  expect(await listLabelCounts(services, 'occasion')).toContainEqual(['Holiday', 0]);
});

it('leaves a tombstone without content, also while sync is off', async () => {
  await services.settings.saveState({ syncEnabled: false });

  await deleteMemories(services, [id]);

  expect(await readRecord(services, id)).toEqual({
    kind: 'memory',
    id,
    deletedAt: expect.any(Number),
  });
});

it('leaves no text in the database file or its write-ahead log', async () => {
  const secretId = await addMemory(services, { notes: 'A confidential note' });

  await deleteMemories(services, [secretId]);

  const leakingNames = ['archive.db', 'archive.db-wal'].filter((name) =>
    readFileSync(join(services.rootDirectory, name)).includes('confidential'),
  );
  expect(leakingNames).toEqual([]);
});

it('purges the files at once when the memory was never pushed', async () => {
  await deleteMemories(services, [id]);

  expect(listStoredFiles(services)).toEqual([]);
});

describe('after a push', () => {
  beforeEach(() => takeQueuedRecords(services));

  it('purges the files at once while sync is off', async () => {
    await services.settings.saveState({ syncEnabled: false });

    await deleteMemories(services, [id]);

    expect(listStoredFiles(services)).toEqual([]);
  });

  it('retains the files through orphan removal until the deletion is pushed', async () => {
    await deleteMemories(services, [id]);
    await removeOrphansAfter(29);
    expect(listStoredFiles(services)).toHaveLength(1);

    await takeQueuedRecords(services);
    await purgeDeletedFiles(services);

    expect(listStoredFiles(services)).toEqual([]);
  });

  it('stops retaining the files of an unconfirmed deletion after 30 days', async () => {
    await deleteMemories(services, [id]);

    await removeOrphansAfter(31);

    expect(listStoredFiles(services)).toEqual([]);
  });
});
