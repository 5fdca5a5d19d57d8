import { isEqual, uniqWith } from 'es-toolkit';

import { CancelledError } from '@/features/backup/utils/cancellation';
import { getOriginalPath } from '@/features/images/utils/imagePaths';
import { listLiveImages } from '@/features/memories/records/recordImages';

import { addRenderableMemory } from '../archiveFixtures';
import { createTestServices, listStoredFiles } from '../createTestServices';
import { FAULT_MODES, listFaultOutcomes, silenceWarnings } from '../injectFaults';
import { createTemporaryDirectory } from '../node/createTemporaryDirectory';
import {
  backUpTo,
  createBackedUpArchive,
  listImageCounts,
  readAllRecords,
  readChecksums,
  restoreFrom,
} from './backupFixtures';

silenceWarnings();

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
  it.each(FAULT_MODES)(
    'leaves a whole archive that a second restore completes when %s at any step',
    async (_name, faultMode) => {
      const services = await createTestServices();
      const directory = createTemporaryDirectory();
      await addRenderableMemory(services, { title: 'Robin', senders: ['Edith'] }, [
        'front',
        'back',
      ]);
      await backUpTo(services, directory);
      const restoreBackup = (target) => restoreFrom(target, directory);

      async function completeRestore(target, report) {
        await expectNoMissingOrOrphanedFile(target);
        const isReportedComplete = report?.problems.length === 0;
        if (!isReportedComplete) await restoreBackup(target);
        await expectNoMissingOrOrphanedFile(target);
        return readAllRecords(target);
      }
      const freshServices = await createTestServices();
      const outcomes = await listFaultOutcomes(
        freshServices,
        faultMode,
        restoreBackup,
        completeRestore,
      );

      const states = outcomes.map(({ state }) => state);
      expect(states.length).toBeGreaterThan(50);
      expect(uniqWith(states, isEqual)).toEqual([await readAllRecords(services)]);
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
