import { chunk } from 'es-toolkit/array/chunk';
import { sumBy } from 'es-toolkit/math/sumBy';

import { applyRecords } from '@/features/memories/records/applyRecords';
import { listLiveImages } from '@/features/memories/records/recordImages';
import { backupStrings } from '@/shared/strings/backup';
import { UserFacingError } from '@/shared/utils/errors';

import type { RestoreReport, ServicesWithBackup, TaskOptions } from '../types';
import { throwIfCancelled } from '../utils/cancellation';
import type { MemoryPlan } from './restore/planMemory';
import { listPendingMemories, planRestore } from './restore/planRestore';
import type { BackupContents } from './restore/readBackup';
import { restoreMemory } from './restore/restoreMemory';

const MEGABYTE = 1_000_000;
// Room for the database, thumbnails and one temporary file.
const RESERVED_BYTE_COUNT = 50 * MEGABYTE;
const LABELS_PER_TRANSACTION = 1000;

interface RestoreOptions extends TaskOptions {
  includeDeleted?: boolean;
}

async function assertFreeSpace(
  { files }: ServicesWithBackup,
  memories: MemoryPlan[],
  absentImageIds: Set<string>,
): Promise<void> {
  const images = memories
    .flatMap(({ record }) => listLiveImages(record))
    .filter(({ id }) => absentImageIds.has(id));
  if (images.length === 0) return;
  // A rendered copy is estimated at the size of its original.
  const requiredByteCount =
    2 * sumBy(images, ({ original }) => original.byteCount) + RESERVED_BYTE_COUNT;
  const freeByteCount = await files.getFreeByteCount();
  if (freeByteCount >= requiredByteCount) return;
  throw new UserFacingError(
    `freeByteCount is ${freeByteCount}; expected at least ${requiredByteCount}`,
    backupStrings.errors.formatNotEnoughSpace(
      Math.ceil((requiredByteCount - freeByteCount) / MEGABYTE),
    ),
  );
}

/**
 * Merges `contents` into the archive, one memory at a time. It deletes nothing, and after a
 * cancellation or a failure the memories that were finished stay.
 */
export async function restoreArchive(
  services: ServicesWithBackup,
  contents: BackupContents,
  { includeDeleted = false, signal, onProgress }: RestoreOptions = {},
): Promise<RestoreReport> {
  const plan = await planRestore(services, contents);
  const memories = listPendingMemories(plan, includeDeleted);
  await assertFreeSpace(services, memories, plan.absentImageIds);

  throwIfCancelled(signal);
  for (const labels of chunk(plan.labels, LABELS_PER_TRANSACTION)) {
    await applyRecords(services, labels, { source: 'backup' });
  }

  const report: RestoreReport = {
    addedMemoryCount: 0,
    updatedMemoryCount: 0,
    problems: plan.problems,
  };
  for (const [completedCount, memory] of memories.entries()) {
    onProgress?.({ completedCount, totalCount: memories.length });
    throwIfCancelled(signal);
    const { isChanged, isComplete } = await restoreMemory(services, memory, plan.absentImageIds);
    if (isChanged) report[memory.localRecord ? 'updatedMemoryCount' : 'addedMemoryCount']++;
    if (!isComplete)
      report.problems.push({
        name: memory.record.fields.title.value,
        reason: 'originalNotInBackup',
      });
  }
  return report;
}
