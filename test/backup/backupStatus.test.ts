import dayjs from 'dayjs';
import { range } from 'es-toolkit';

import { dismissBackupNotice, getBackupStatus } from '@/features/backup/services/backupStatus';
import { countUnprotectedMemories } from '@/features/backup/services/countUnprotectedMemories';
import { describeLastBackup } from '@/features/backup/utils/describeStatus';
import { addExample } from '@/features/memories/services/addExample';
import { renameLabel } from '@/features/memories/services/renameLabel';
import { updateDetails } from '@/features/memories/services/updateDetails';

import {
  addRenderableMemory,
  getLabelId,
  storeRenderableImage,
  updateImages,
} from '../archiveFixtures';
import { createTestServices } from '../createTestServices';
import { backUpTo, createArchive, createBackedUpArchive } from './backupFixtures';

async function getStatusLine(services, now = Date.now()) {
  return describeLastBackup(await getBackupStatus(services), now);
}

function markSynced({ database }, id) {
  return database.query("UPDATE records SET syncState = 'synced' WHERE id = ?", [id]);
}

describe('the line in Settings', () => {
  it('says "Only on this device" before any backup', async () => {
    const { services } = await createArchive();

    expect(await getStatusLine(services)).toBe('Only on this device');
  });

  it('does not count the example', async () => {
    const services = await createTestServices();
    await addExample(services);

    expect(await getStatusLine(services)).toBe('Nothing to back up yet');
  });

  it('counts a synced memory, and no queued one, as having a second copy', async () => {
    const { services, robinId } = await createArchive();
    await markSynced(services, robinId);

    expect(await getStatusLine(services)).toBe('1 memory is only on this device');
  });

  it.each([
    ['2027-01-03T23:00', 'Last backup today, all 2 memories'],
    ['2027-01-04T00:30', 'Last backup yesterday, all 2 memories'],
    ['2027-02-01T12:00', 'Last backup 3 Jan 2027, all 2 memories'],
  ])('reads at %s "%s"', async (now, expectedLine) => {
    const { services, directory } = await createArchive();
    await backUpTo(
      { ...services, getCurrentTime: () => dayjs('2027-01-03T09:00').valueOf() },
      directory,
    );

    expect(await getStatusLine(services, dayjs(now).valueOf())).toBe(expectedLine);
  });

  it('counts new and edited memories as changed since', async () => {
    const { services, robinId } = await createBackedUpArchive();
    await updateDetails(services, robinId, { treasured: true });
    await addRenderableMemory(services, { title: 'Drawing' });

    expect(await getStatusLine(services)).toMatch(/^Last backup \w+, 2 memories changed since$/);
  });

  it('counts the memories of a renamed person as changed, until the next backup', async () => {
    const { services, directory } = await createBackedUpArchive();

    await renameLabel(services, 'person', await getLabelId(services, 'person', 'Edith'), 'Nan');
    expect(await getStatusLine(services)).toMatch(/1 memory changed since$/);

    await backUpTo(services, directory, { scope: 'changed' });
    expect(await getStatusLine(services)).toMatch(/all 2 memories$/);
  });
});

describe('countUnprotectedMemories', () => {
  it('counts a memory with edited details as backed up', async () => {
    const { services, robinId } = await createBackedUpArchive();
    await updateDetails(services, robinId, { treasured: true });

    expect(await countUnprotectedMemories(services)).toMatchObject({
      changedCount: 1,
      notBackedUpCount: 0,
    });
  });

  it('counts a memory with a new image as not backed up', async () => {
    const { services, robinId } = await createBackedUpArchive();
    const image = await storeRenderableImage(services, 'inside');
    await updateImages(services, robinId, (images) => [...images, image]);

    expect(await countUnprotectedMemories(services)).toMatchObject({ notBackedUpCount: 1 });
  });

  it('counts only among the given ids', async () => {
    const { services, robinId } = await createArchive();
    await markSynced(services, robinId);

    expect(await countUnprotectedMemories(services, [robinId])).toMatchObject({
      notBackedUpCount: 1,
      unprotectedCount: 0,
    });
  });
});

describe('the Gallery notice', () => {
  async function addMemories(services, memoryCount) {
    for (const index of range(memoryCount))
      await addRenderableMemory(services, { title: `Card ${index}` });
  }

  async function isNoticeDue(services, elapsedDayCount = 0) {
    const getCurrentTime = () => dayjs().add(elapsedDayCount, 'day').valueOf();
    return (await getBackupStatus({ ...services, getCurrentTime })).isNoticeDue;
  }

  async function createDismissedNotice() {
    const services = await createTestServices();
    await addMemories(services, 10);
    await dismissBackupNotice(services);
    return services;
  }

  it('is due from the tenth memory without a second copy', async () => {
    const services = await createTestServices();

    await addMemories(services, 9);
    expect(await isNoticeDue(services)).toBe(false);
    await addMemories(services, 1);
    expect(await isNoticeDue(services)).toBe(true);
  });

  it('returns 20 memories after it was dismissed', async () => {
    const services = await createDismissedNotice();

    await addMemories(services, 19);
    expect(await isNoticeDue(services)).toBe(false);
    await addMemories(services, 1);
    expect(await isNoticeDue(services)).toBe(true);
  });

  it('returns 30 days after it was dismissed', async () => {
    const services = await createDismissedNotice();

    expect(await isNoticeDue(services, 29)).toBe(false);
    expect(await isNoticeDue(services, 30)).toBe(true);
  });
});
