import { listMissingOriginals } from '@/features/memories/records/originals';

import { QUOTA_KEY } from './createBackoff';
import { getFailureStatus } from './failureStatus';
import { listQueuedKeys } from './localRecords';
import { listDirtyShards } from './syncShards';
import type { CycleResult, SyncCycle } from './types';

/**
 * Derives the status from what is left to do. It is `upToDate` only if every listed snapshot was
 * applied, nothing is left to push and no image is a placeholder.
 */
export async function readCycleResult(
  { services, backoff }: SyncCycle,
  pullErrors: unknown[],
): Promise<CycleResult> {
  const dirtyShards = await listDirtyShards(services.database);
  const imageIds = (await listMissingOriginals(services)).map(({ id }) => id);
  const recordIds = (await listQueuedKeys(services)).map(({ id }) => id);

  const hasPendingPush = dirtyShards.length > 0 || recordIds.some(backoff.isDue);
  const hasPendingWork =
    imageIds.some(backoff.isDue) || (hasPendingPush && backoff.isDue(QUOTA_KEY));

  const failureStatus = [
    // A snapshot that vanished after the listing was replaced by one that the next cycle reads.
    ...pullErrors.map(getFailureStatus).filter(({ reason }) => reason !== 'notFound'),
    ...[...recordIds, ...imageIds, QUOTA_KEY].map(backoff.getStatus),
  ].find((status) => status !== undefined);
  const isComplete = !hasPendingWork && pullErrors.length === 0;

  return {
    status: failureStatus ?? { state: isComplete ? 'upToDate' : 'syncing' },
    hasPendingWork,
  };
}
