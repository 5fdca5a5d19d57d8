import fs from 'node:fs';
import { join } from 'node:path';

import { deleteLabel } from '@/features/memories/services/deleteLabel';
import { deleteMemories } from '@/features/memories/services/deleteMemories';
import { getMemory } from '@/features/memories/services/getMemory';
import { listLabels } from '@/features/memories/services/listLabels';
import { listMemoryIds } from '@/features/memories/services/listMemoryIds';
import { updateDetails } from '@/features/memories/services/updateDetails';

import { updateImages } from '../archiveFixtures';
import { restartServices } from '../createTestServices';
import {
  backUpTo,
  createBackedUpArchive,
  listImageCounts,
  readAllRecords,
  readChecksums,
  readIndexPage,
  restoreFrom,
  summarizeBackup,
} from './backupFixtures';

const WHOLE_ARCHIVE = [
  ['Robin', 2],
  ['Ticket', 1],
];
const WITH_DELETED = { includeDeleted: true };

/** After the backup, Ticket and the back of Robin are deleted. */
async function createArchiveWithDeletions() {
  const archive = await createBackedUpArchive();
  const earlierServices = await restartServices(archive.services);
  await deleteMemories(archive.services, [archive.ticketId]);
  await updateImages(archive.services, archive.robinId, ([front]) => [front]);
  return { ...archive, earlierServices };
}

describe('restoring into an archive', () => {
  it('keeps newer work and takes what is newer in the backup, field by field', async () => {
    const { services, directory, robinId } = await createBackedUpArchive();
    const otherServices = await restartServices(services);
    await updateDetails(otherServices, robinId, { title: 'From the backup', treasured: true });
    await backUpTo(otherServices, directory);
    await updateDetails(services, robinId, { title: 'Newest' });

    await restoreFrom(services, directory);

    expect(await getMemory(services, robinId)).toMatchObject({ title: 'Newest', treasured: true });
  });

  it('merges the versions that two devices wrote', async () => {
    const { services, freshServices, directory, robinId } = await createBackedUpArchive();
    const otherServices = await restartServices(services);
    await updateDetails(services, robinId, { notes: 'On the mantelpiece' });
    await updateDetails(otherServices, robinId, { treasured: true });
    await backUpTo(services, directory);
    await backUpTo(otherServices, directory);

    await restoreFrom(freshServices, directory);

    expect(await getMemory(freshServices, robinId)).toMatchObject({
      notes: 'On the mantelpiece',
      treasured: true,
    });
  });

  it('replaces originals that this device has lost', async () => {
    const { services, directory } = await createBackedUpArchive();
    const originalsPath = join(services.rootDirectory, 'documents/originals');
    const expectedChecksums = readChecksums(originalsPath);
    fs.rmSync(originalsPath, { recursive: true });

    await restoreFrom(services, directory);

    expect(readChecksums(originalsPath)).toEqual(expectedChecksums);
  });

  it('changes nothing while it only shows what it found', async () => {
    const { freshServices, directory } = await createBackedUpArchive();

    expect(await summarizeBackup(freshServices, directory)).toMatchObject({
      memoryCount: 2,
      imageCount: 3,
      newMemoryCount: 2,
    });
    expect(await listImageCounts(freshServices)).toEqual([]);
  });

  it('never deletes what the backup knows as deleted', async () => {
    const { services, earlierServices, directory } = await createArchiveWithDeletions();
    await deleteLabel(services, 'person', (await listLabels(services, 'person'))[0].id);
    await backUpTo(services, directory);
    const expectedRecords = await readAllRecords(earlierServices);

    await restoreFrom(earlierServices, directory, WITH_DELETED);

    expect(await readAllRecords(earlierServices)).toEqual(expectedRecords);
  });
});

describe('deleted memories and images', () => {
  it('are offered, and stay deleted unless asked for', async () => {
    const { services, directory } = await createArchiveWithDeletions();

    await restoreFrom(services, directory);

    expect(await listImageCounts(services)).toEqual([['Robin', 1]]);
    expect(await summarizeBackup(services, directory)).toMatchObject({
      deletedMemoryCount: 1,
      deletedImageCount: 1,
    });
  });

  it('are offered on a fresh install too', async () => {
    const { services, freshServices, directory } = await createArchiveWithDeletions();
    await backUpTo(services, directory);

    expect(await summarizeBackup(freshServices, directory)).toMatchObject({
      newMemoryCount: 1,
      deletedMemoryCount: 1,
      deletedImageCount: 1,
    });
  });

  it('come back with their originals', async () => {
    const { services, earlierServices, directory } = await createArchiveWithDeletions();
    const listChecksums = ({ rootDirectory }) =>
      Object.values(readChecksums(rootDirectory, /originals/)).sort();

    await restoreFrom(services, directory, WITH_DELETED);

    expect(await listImageCounts(services)).toEqual(WHOLE_ARCHIVE);
    expect(listChecksums(services)).toEqual(listChecksums(earlierServices));
  });

  it('are not added again by a second restore', async () => {
    const { services, directory } = await createArchiveWithDeletions();
    await restoreFrom(services, directory, WITH_DELETED);
    const expectedRecords = await readAllRecords(services);

    const report = await restoreFrom(services, directory, WITH_DELETED);

    expect(report).toEqual({ addedMemoryCount: 0, updatedMemoryCount: 0, problems: [] });
    expect(await readAllRecords(services)).toEqual(expectedRecords);
  });

  it('get the same ids on two devices', async () => {
    const { services, directory } = await createArchiveWithDeletions();
    const otherServices = await restartServices(services);

    await restoreFrom(services, directory, WITH_DELETED);
    await restoreFrom(otherServices, directory, WITH_DELETED);

    expect(await readAllRecords(otherServices)).toEqual(await readAllRecords(services));
  });

  it('come back once after several rounds of deleting, restoring and backing up', async () => {
    const { services, freshServices, directory, rootPath } = await createArchiveWithDeletions();
    for (let roundIndex = 0; roundIndex < 3; roundIndex++) {
      await restoreFrom(services, directory, WITH_DELETED);
      await backUpTo(services, directory);
      await deleteMemories(services, await listMemoryIds(services, {}));
      await backUpTo(services, directory);
    }

    await restoreFrom(freshServices, directory, WITH_DELETED);

    expect(await listImageCounts(freshServices)).toEqual(WHOLE_ARCHIVE);
    expect(readIndexPage(rootPath).match(/<article>/g)).toHaveLength(2);
  });
});
