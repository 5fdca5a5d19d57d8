import type { OriginalFile } from '@/features/images/types';
import { getOriginalPath } from '@/features/images/utils/imagePaths';
import { readRecords } from '@/features/memories/records/readRecords';
import { listQueuedRecords } from '@/features/memories/records/syncQueue';
import { JSON_LIST } from '@/features/memories/tables/sql';
import type { SqlExecutor } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';

import { SETTINGS_RECORD_ID } from '../schema';
import { getMemoryIdRange, LABEL_SHARD } from '../store/cloudLayout';
import type { Shard, SyncFile } from '../store/types';
import type { SyncRecord } from '../types';
import { getSettingsRecord } from './settingsRecord';
import { readSyncMetadata } from './syncMetadata';

export type RecordKey = Pick<SyncRecord, 'id' | 'kind'>;

/** Records as they were read for a push, with the originals that this device holds. */
export interface PushBatch {
  records: SyncRecord[];
  files: SyncFile[];
  revisions: { id: string; revision: number }[];
}

export async function listQueuedKeys(services: Services): Promise<RecordKey[]> {
  const { pushedSettingsUpdatedAt } = await readSyncMetadata(services.database);
  const queuedRecords = await listQueuedRecords(services);
  const settings = getSettingsRecord(services);
  const areSettingsQueued = settings.fields.montageSeconds.updatedAt !== pushedSettingsUpdatedAt;
  return areSettingsQueued ? [settings, ...queuedRecords] : queuedRecords;
}

export async function listQueuedTombstoneIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.query<{ id: string }>(
    "SELECT id FROM records WHERE syncState = 'queued' AND deletedAt IS NOT NULL",
  );
  return rows.map(({ id }) => id);
}

/** Lists every record of `shard` that is eligible for sync. */
export async function listShardRecordIds(services: Services, shard: Shard): Promise<string[]> {
  const isLabelShard = shard === LABEL_SHARD;
  const condition = isLabelShard ? "kind <> 'memory'" : "kind = 'memory' AND id BETWEEN ? AND ?";
  const rows = await services.database.query<{ id: string }>(
    `SELECT id FROM records WHERE ${condition} AND syncState <> 'local'`,
    isLabelShard ? [] : getMemoryIdRange(shard),
  );
  const ids = rows.map(({ id }) => id);
  const hasSettings = isLabelShard && services.settings.getState().montageSecondsUpdatedAt > 0;
  return hasSettings ? [SETTINGS_RECORD_ID, ...ids] : ids;
}

async function listFiles(executor: SqlExecutor, memoryIds: string[]): Promise<SyncFile[]> {
  const rows = await executor.query<{ id: string; memoryId: string; original: string }>(
    `SELECT id, memoryId, original FROM images
     WHERE hasOriginal AND memoryId IN ${JSON_LIST}`,
    [JSON.stringify(memoryIds)],
  );
  return rows.map(({ id, memoryId, ...row }) => {
    const original = JSON.parse(row.original) as OriginalFile;
    const localPath = getOriginalPath({ id, original });
    return { memoryId, imageId: id, byteCount: original.byteCount, localPath };
  });
}

export function readPushBatch(services: Services, ids: string[]): Promise<PushBatch> {
  return services.database.runTransaction(async (transaction) => {
    const rows = await readRecords(transaction, ids);
    const settingsRecords = ids.includes(SETTINGS_RECORD_ID) ? [getSettingsRecord(services)] : [];
    return {
      records: [...settingsRecords, ...rows.map(({ record }) => record)],
      files: await listFiles(transaction, ids),
      revisions: rows.map(({ record, revision }) => ({ id: record.id, revision })),
    };
  });
}
