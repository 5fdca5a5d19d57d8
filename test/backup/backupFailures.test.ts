import { range } from 'es-toolkit';
import fs from 'node:fs';
import { join } from 'node:path';

import { getBackupStatus } from '@/features/backup/services/backupStatus';
import { CancelledError } from '@/features/backup/utils/cancellation';
import { deleteMemories } from '@/features/memories/services/deleteMemories';
import { updateDetails } from '@/features/memories/services/updateDetails';

import { addRenderableMemory } from '../archiveFixtures';
import { createTestServices } from '../createTestServices';
import { silenceWarnings } from '../injectFaults';
import {
  alterFile,
  backUpTo,
  createArchive,
  createBackedUpArchive,
  editJson,
  findFiles,
  interceptWrites,
  readAllRecords,
  readChecksums,
  restoreFrom,
} from './backupFixtures';

silenceWarnings();

/** The failing write leaves a partial file. */
function failWrite(services, failingNumber, message = 'EIO') {
  return interceptWrites(services, async (writeNumber, write, path) => {
    await write();
    if (writeNumber !== failingNumber) return;
    fs.truncateSync(path, 50);
    throw new Error(message);
  });
}

describe('a backup with failures or concurrent changes', () => {
  it('is incomplete and keeps the earlier date when the seventh of ten writes fails', async () => {
    const { services, directory } = await createBackedUpArchive();
    const { completedAt } = await getBackupStatus(services);
    // Three files for each memory, and index.html.
    for (const title of ['First', 'Second', 'Third'])
      await addRenderableMemory(services, { title });

    const report = await backUpTo(failWrite(services, 7), directory);

    expect(report).toMatchObject({
      completedAt: null,
      problems: [{ name: 'Third', reason: 'writeFailed' }],
    });
    expect(await getBackupStatus(services)).toMatchObject({ completedAt, unprotectedCount: 1 });
  });

  it.each(range(2, 12))(
    'is completed by the next backup after write %i fails',
    async (writeNumber) => {
      const { services, directory } = await createArchive();

      const firstReport = await backUpTo(failWrite(services, writeNumber), directory);
      const secondReport = await backUpTo(services, directory);

      expect(firstReport.problems).toHaveLength(1);
      expect(secondReport.problems).toEqual([]);
      expect(findFiles(directory)).toHaveLength(11);
    },
  );

  it.each(range(1, 12))(
    'restores whole after the process ends during write %i and a backup follows',
    async (lastNumber) => {
      const { services, directory } = await createArchive();
      await new Promise((endProcess) => {
        const endingServices = interceptWrites(services, async (writeNumber, write, path) => {
          await write();
          if (writeNumber < lastNumber) return;
          endProcess(fs.truncateSync(path, 50));
          await new Promise(() => {});
        });
        void backUpTo(endingServices, directory);
      });

      await backUpTo(services, directory);
      const freshServices = await createTestServices();

      expect((await restoreFrom(freshServices, directory)).problems).toEqual([]);
      expect(await readAllRecords(freshServices)).toEqual(await readAllRecords(services));
    },
  );

  it.each([/back-.*-original/, /robin.*json/])(
    'is incomplete when %s reads back differently',
    async (pattern) => {
      const { services, directory } = await createArchive();
      const faultyServices = interceptWrites(services, async (_writeNumber, write, path) => {
        await write();
        if (pattern.test(path)) alterFile(path);
      });

      expect((await backUpTo(faultyServices, directory)).problems).toEqual([
        { name: 'Robin', reason: 'writeFailed' },
      ]);
    },
  );

  it('names each memory whose original is not on this device', async () => {
    const { services, directory } = await createArchive();
    fs.rmSync(join(services.rootDirectory, 'documents/originals'), { recursive: true });

    expect((await backUpTo(services, directory)).problems).toEqual([
      { name: 'Robin', reason: 'originalNotOnDevice' },
      { name: 'Ticket', reason: 'originalNotOnDevice' },
    ]);
    expect(await getBackupStatus(services)).toMatchObject({
      completedAt: null,
      unprotectedCount: 2,
    });
  });

  it('copies an original that this device cannot render', async () => {
    const { services, directory } = await createArchive();
    jest
      .spyOn(services.imageCodec, 'decodeImage')
      .mockRejectedValue(new Error('Unsupported format'));

    expect((await backUpTo(services, directory)).problems).toEqual([]);
    expect(findFiles(directory, /-original/)).toHaveLength(3);
  });

  it('stops when the drive is full', async () => {
    const { services, directory } = await createArchive();

    await expect(backUpTo(failWrite(services, 3, 'ENOSPC'), directory)).rejects.toMatchObject({
      userMessage: expect.stringContaining('not enough space for the backup'),
    });
  });

  it('stops when the drive is disconnected', async () => {
    const { services, directory } = await createArchive();
    const onProgress = ({ completedCount }) =>
      completedCount === 1 && fs.rmSync(directory, { recursive: true });

    await expect(backUpTo(services, directory, { onProgress })).rejects.toMatchObject({
      userMessage: expect.stringContaining('can’t be reached'),
    });
  });

  it('writes nothing to a backup of a newer format', async () => {
    const { services, directory, rootPath } = await createBackedUpArchive();
    editJson(join(rootPath, 'keepsake-archive.json'), (marker) => (marker.formatVersion = 2));
    await addRenderableMemory(services, { title: 'Drawing' });
    const expectedChecksums = readChecksums(directory);

    await expect(backUpTo(services, directory)).rejects.toThrow('formatVersion is 2');
    expect(readChecksums(directory)).toEqual(expectedChecksums);
  });

  it('keeps the finished memories, and sets no date, when cancelled', async () => {
    const { services, directory } = await createArchive();
    const controller = new AbortController();
    const onProgress = ({ completedCount }) => completedCount === 1 && controller.abort();

    await expect(
      backUpTo(services, directory, { signal: controller.signal, onProgress }),
    ).rejects.toThrow(CancelledError);
    expect(await getBackupStatus(services)).toMatchObject({
      completedAt: null,
      unprotectedCount: 1,
    });
  });

  it('counts a memory that is edited while it is copied as changed', async () => {
    const { services, directory, robinId } = await createArchive();
    const editingServices = interceptWrites(services, async (writeNumber, write) => {
      if (writeNumber === 3) await updateDetails(services, robinId, { notes: 'Typed meanwhile' });
      await write();
    });

    await backUpTo(editingServices, directory);

    expect(await getBackupStatus(services)).toMatchObject({ changedCount: 1 });
  });

  it('skips a memory that is deleted before it is copied', async () => {
    const { services, directory, ticketId } = await createArchive();
    const deletingServices = interceptWrites(services, async (writeNumber, write) => {
      if (writeNumber === 3) await deleteMemories(services, [ticketId]);
      await write();
    });

    expect((await backUpTo(deletingServices, directory)).problems).toEqual([]);
  });
});
