import { mapValues } from 'es-toolkit';

import { CancelledError } from '@/features/backup/utils/cancellation';
import { recoverDrafts } from '@/features/editor/services/recoverDrafts';
import { getOriginalPath } from '@/features/images/utils/imagePaths';
import { listLiveImages } from '@/features/memories/records/recordImages';

import { createTestServices, listStoredFiles, restartServices } from '../createTestServices';
import { createTemporaryDirectory } from '../node/createTemporaryDirectory';
import {
  addMemory,
  backUpTo,
  createBackedUpArchive,
  listImageCounts,
  readAllRecords,
  readChecksums,
  restoreFrom,
  silenceWarnings,
} from './backupFixtures';

silenceWarnings();

/** Calls `onCall` before every file and database call, and before every commit. */
function interceptCalls(services, onCall) {
  const wrapMethods = (methods) =>
    mapValues(methods, (method) =>
      typeof method === 'function' ? async (...args) => (onCall(), method(...args)) : method,
    );
  const runTransaction = (work) =>
    services.database.runTransaction(async ({ query }) => {
      const result = await work(wrapMethods({ query }));
      onCall();
      return result;
    });
  return {
    ...services,
    files: wrapMethods(services.files),
    externalStorage: wrapMethods(services.externalStorage),
    database: wrapMethods({ ...services.database, runTransaction }),
  };
}

async function expectNoMissingOrOrphanedFile(services) {
  const memories = (await readAllRecords(services)).filter(({ kind }) => kind === 'memory');
  const images = memories.flatMap(listLiveImages);
  const expectedChecksums = Object.fromEntries(
    images.map((image) => [`/${getOriginalPath(image)}`, image.original.md5]),
  );

  expect(readChecksums(services.rootDirectory, /originals/)).toEqual(expectedChecksums);
  expect(
    listStoredFiles(services).filter((path) => !images.some(({ id }) => path.includes(id))),
  ).toEqual([]);
}

describe('an interrupted restore', () => {
  it.each([
    ['one call fails', (callIndex, failingIndex) => callIndex === failingIndex],
    ['the process ends at a call', (callIndex, failingIndex) => callIndex >= failingIndex],
  ])(
    'leaves a whole archive that a second restore completes, wherever %s',
    async (_name, shouldFail) => {
      const services = await createTestServices();
      const directory = createTemporaryDirectory();
      await addMemory(services, 'Robin', { roles: ['front', 'back'], senders: ['Edith'] });
      await backUpTo(services, directory);
      const expectedRecords = await readAllRecords(services);
      let callCount = 0;
      await restoreFrom(
        interceptCalls(await createTestServices(), () => callCount++),
        directory,
      );
      expect(callCount).toBeGreaterThan(50);

      for (let failingIndex = 0; failingIndex < callCount; failingIndex++) {
        const target = await createTestServices();
        let callIndex = 0;
        const faultyTarget = interceptCalls(target, () => {
          if (shouldFail(callIndex++, failingIndex))
            throw new Error(`EIO at failingIndex ${failingIndex}`);
        });
        const [outcome] = await Promise.allSettled([restoreFrom(faultyTarget, directory)]);

        const restarted = await restartServices(target);
        await recoverDrafts(restarted);
        await expectNoMissingOrOrphanedFile(restarted);
        const isReportedComplete = outcome.value?.problems.length === 0;
        if (!isReportedComplete) await restoreFrom(restarted, directory);
        expect(await readAllRecords(restarted)).toEqual(expectedRecords);
        await expectNoMissingOrOrphanedFile(restarted);
      }
    },
    600_000,
  );

  it('keeps the finished memories when cancelled', async () => {
    const { freshServices, directory } = await createBackedUpArchive();
    const controller = new AbortController();
    const onProgress = ({ completedCount }) => completedCount === 1 && controller.abort();

    await expect(
      restoreFrom(freshServices, directory, { signal: controller.signal, onProgress }),
    ).rejects.toThrow(CancelledError);
    expect(await listImageCounts(freshServices)).toEqual([['Robin', 2]]);
    await expectNoMissingOrOrphanedFile(freshServices);
  });
});
