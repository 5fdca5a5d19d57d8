import type { SqlExecutor } from '@/lib/database/types';

import { JSON_LIST } from '../tables/sql';
import type { SyncState } from '../types';
import { createMemoryDeletedError } from '../utils/createMemoryDeletedError';
import type { ArchiveRecord, MemoryRecord, StoredRecord } from './types';

interface RecordRow {
  json: string;
  revision: number;
  syncState: SyncState;
  hasCloudCopy: number;
  isExample: number;
}

/** Reads records and tombstones of any kind. An unknown id is left out. */
export async function readRecords(executor: SqlExecutor, ids: string[]): Promise<StoredRecord[]> {
  // Ids are random. In rowid order, a bulk edit reads and writes each page once.
  const rows = await executor.query<RecordRow>(
    `SELECT json, revision, syncState, hasCloudCopy, isExample
     FROM records WHERE rowid IN (SELECT rowid FROM records WHERE id IN ${JSON_LIST})`,
    [JSON.stringify(ids)],
  );
  return rows.map((row) => ({
    record: JSON.parse(row.json) as ArchiveRecord,
    revision: row.revision,
    syncState: row.syncState,
    hasCloudCopy: Boolean(row.hasCloudCopy),
    isExample: Boolean(row.isExample),
  }));
}

/** Reads the memories among `ids` that have not been deleted. */
export async function readMemoryRecords(
  executor: SqlExecutor,
  ids: string[],
): Promise<StoredRecord<MemoryRecord>[]> {
  const records = await readRecords(executor, ids);
  return records.filter(
    (stored): stored is StoredRecord<MemoryRecord> => 'images' in stored.record,
  );
}

/** Rejects when the memory has been deleted. */
export async function readMemoryRecord(
  executor: SqlExecutor,
  id: string,
): Promise<StoredRecord<MemoryRecord>> {
  const stored = (await readMemoryRecords(executor, [id])).at(0);
  if (stored) return stored;
  throw createMemoryDeletedError(id);
}
