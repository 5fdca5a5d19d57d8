import { markRecordsSynced, queueRecords } from '@/features/memories/records/syncQueue';

import type { PushResult } from '../store/types';
import { markCloudKnown } from './cloudIdentity';
import { getItemFailureStatus } from './failureStatus';
import type { PushBatch } from './localRecords';
import { updateSyncMetadata } from './syncMetadata';
import { saveKeptName } from './syncShards';
import type { SyncCycle } from './types';

/** Marks the pushed rows as synced, and queues and backs off those that were left out. */
export async function savePushResult(
  { services, backoff }: SyncCycle,
  batch: PushBatch,
  { keptNames, uploadErrors }: PushResult,
): Promise<void> {
  const wasPushed = ({ id }: { id: string }): boolean => !uploadErrors.has(id);
  const settingsRecord = batch.records.find((record) => record.kind === 'settings');

  // The kept name is stored first: it is how a later pull notices that this push was lost.
  await services.database.runTransaction(async (transaction) => {
    for (const [shard, name] of keptNames) await saveKeptName(transaction, shard, name);
    await markCloudKnown(transaction, batch.records.filter(wasPushed));
    if (settingsRecord) {
      const pushedSettingsUpdatedAt = settingsRecord.fields.montageSeconds.updatedAt;
      await updateSyncMetadata(transaction, { pushedSettingsUpdatedAt });
    }
  });
  await markRecordsSynced(services, batch.revisions.filter(wasPushed));
  if (uploadErrors.size > 0) await queueRecords(services, [...uploadErrors.keys()]);

  for (const record of batch.records) {
    if (wasPushed(record)) backoff.clearFailure(record.id);
    else if ('images' in record) {
      const error = uploadErrors.get(record.id);
      const status = getItemFailureStatus(error, 'uploadFailed', record.fields.title.value);
      backoff.recordFailure(record.id, status);
    }
  }
}
