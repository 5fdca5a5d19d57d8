import { JSON_LIST } from '@/features/memories/tables/sql';
import type { SqlExecutor } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';

import type { PullResult } from '../store/types';
import { getFailureReason, SyncError } from '../SyncError';
import type { SyncRecord } from '../types';
import { requeueArchive } from './requeueArchive';
import { readSyncMetadata, updateSyncMetadata } from './syncMetadata';

// The settings record and the built-in occasions have the same ids in every archive.
function isUniqueToArchive({ kind }: SyncRecord): boolean {
  return kind !== 'settings' && kind !== 'occasion';
}

async function hasAnyRecord(executor: SqlExecutor, records: SyncRecord[]): Promise<boolean> {
  const rows = await executor.query(`SELECT 1 FROM records WHERE id IN ${JSON_LIST} LIMIT 1`, [
    JSON.stringify(records.filter(isUniqueToArchive).map(({ id }) => id)),
  ]);
  return rows.length > 0;
}

/** Call when both this device and the cloud hold `records`. */
export async function markCloudKnown(executor: SqlExecutor, records: SyncRecord[]): Promise<void> {
  if (records.some(isUniqueToArchive)) await updateSyncMetadata(executor, { hasSynced: 1 });
}

/**
 * Rejects with `unknownCloud` if this device has synced before and the cloud holds none of its
 * records. The account may be someone else's, so nothing is applied or uploaded without consent.
 */
export async function assertCloudIsKnown(services: Services, pull: PullResult): Promise<void> {
  if (pull.hasKnownSnapshot || !(await readSyncMetadata(services.database)).hasSynced) return;

  const readErrors: unknown[] = [];
  for (const shard of pull.changedShards) {
    const { records, errors } = await pull.readPage(shard);
    if (await hasAnyRecord(services.database, records)) return;
    readErrors.push(...errors.filter((error) => getFailureReason(error) !== 'corruptSnapshot'));
  }
  // A snapshot that failed to read may hold a known record, so its error takes precedence.
  if (readErrors.length > 0) throw readErrors[0];

  // The rows must stop counting as having a second copy.
  await requeueArchive(services);
  throw new SyncError('unknownCloud', 'the cloud holds no record of this archive');
}
