import { groupBy } from 'es-toolkit/array/groupBy';
import { union } from 'es-toolkit/array/union';

import { isTombstone } from '@/features/memories/records/isTombstone';

import { getShard } from '../store/cloudLayout';
import type { Shard } from '../store/types';
import { getFailureReason, throwIfFatal } from '../SyncError';
import { mapConcurrently } from '../utils/mapConcurrently';
import { QUOTA_KEY } from './createBackoff';
import { getFailureStatus } from './failureStatus';
import {
  listQueuedKeys,
  listQueuedTombstoneIds,
  listShardRecordIds,
  readPushBatch,
  type RecordKey,
} from './localRecords';
import { savePushResult } from './savePushResult';
import { listDirtyShards, markShardClean } from './syncShards';
import type { SyncCycle } from './types';

/** Returns a function that counts one record as pushed. */
function startUploadProgress(cycle: SyncCycle, queuedKeys: RecordKey[]): (id: string) => void {
  const pendingIds = new Set(
    queuedKeys.filter(({ kind }) => kind === 'memory').map(({ id }) => id),
  );
  const totalCount = pendingIds.size;

  function reportProgress(): void {
    const completedCount = totalCount - pendingIds.size;
    cycle.updateState({ progress: { direction: 'upload', completedCount, totalCount } });
  }

  if (totalCount > 0) reportProgress();
  return (id) => {
    if (pendingIds.delete(id)) reportProgress();
  };
}

async function pushShards(cycle: SyncCycle): Promise<unknown[]> {
  const { services, store, backoff } = cycle;
  const queuedKeys = (await listQueuedKeys(services)).filter(({ id }) => backoff.isDue(id));
  const keysByShard = groupBy(queuedKeys, getShard);
  const dirtyShards = await listDirtyShards(services.database);
  const countAsPushed = startUploadProgress(cycle, queuedKeys);
  const errors: unknown[] = [];

  async function pushShardRecords(shard: Shard): Promise<void> {
    const isDirty = dirtyShards.includes(shard);
    const ids = isDirty
      ? (await listShardRecordIds(services, shard)).filter(backoff.isDue)
      : keysByShard[shard].map(({ id }) => id);
    const batch = await readPushBatch(services, ids);
    const result = await store.pushRecords(batch.records, batch.files, countAsPushed);
    await savePushResult(cycle, batch, result);
    if (isDirty) await markShardClean(services.database, shard);
    ids.forEach(countAsPushed);
  }

  await mapConcurrently(union(Object.keys(keysByShard), dirtyShards), (shard) =>
    pushShardRecords(shard).catch((error: unknown) => {
      throwIfFatal(error);
      errors.push(error);
    }),
  );
  return errors;
}

async function pushDeletions(cycle: SyncCycle, tombstoneIds: string[]): Promise<void> {
  const { services, store, backoff } = cycle;
  for (const id of tombstoneIds) {
    const batch = await readPushBatch(services, [id]);
    const [record] = batch.records;
    if (!isTombstone(record)) continue;
    try {
      await savePushResult(cycle, batch, await store.deleteRecord(record));
      // The deletion may have freed enough space.
      backoff.clearFailure(QUOTA_KEY);
    } catch (error) {
      // The images are deleted before the snapshot is written, so the next deletion still helps.
      if (getFailureReason(error) !== 'quotaFull') throw error;
    }
  }
}

/**
 * Pushes queued records and dirty shards, or only deletions while the quota is full.
 * Returns the errors of the shards that could not be pushed.
 */
export async function pushLocalRecords(cycle: SyncCycle): Promise<unknown[]> {
  const { services, backoff } = cycle;
  const tombstoneIds = await listQueuedTombstoneIds(services.database);
  // A tombstone has no file, so an earlier upload failure must not delay it.
  tombstoneIds.forEach(backoff.clearFailure);

  if (backoff.isDue(QUOTA_KEY)) {
    backoff.clearFailure(QUOTA_KEY);
    try {
      return await pushShards(cycle);
    } catch (error) {
      if (getFailureReason(error) !== 'quotaFull') throw error;
      backoff.recordFailure(QUOTA_KEY, getFailureStatus(error));
    }
  }
  await pushDeletions(cycle, tombstoneIds);
  return [];
}
