import type { SqlExecutor } from '@/lib/database/types';

import type { Shard, SyncCursor } from '../store/types';

interface ShardRow {
  shard: Shard;
  appliedNames: string;
  keptName: string | null;
}

export async function readCursor(executor: SqlExecutor): Promise<SyncCursor> {
  const rows = await executor.query<ShardRow>(
    'SELECT shard, appliedNames, keptName FROM syncShards',
  );
  return Object.fromEntries(
    rows.map(({ shard, appliedNames, keptName }) => [
      shard,
      { appliedNames: JSON.parse(appliedNames) as string[], keptName },
    ]),
  );
}

/** Advances the cursor and marks the shard to be pushed whole. */
export async function savePulledShard(
  executor: SqlExecutor,
  shard: Shard,
  appliedNames: string[],
): Promise<void> {
  await executor.query('REPLACE INTO syncShards (shard, appliedNames, isDirty) VALUES (?, ?, 1)', [
    shard,
    JSON.stringify(appliedNames),
  ]);
}

export async function saveKeptName(
  executor: SqlExecutor,
  shard: Shard,
  keptName: string,
): Promise<void> {
  await executor.query(
    `INSERT INTO syncShards (shard, keptName) VALUES (?, ?)
     ON CONFLICT DO UPDATE SET keptName = excluded.keptName`,
    [shard, keptName],
  );
}

/** Lists the shards whose records must all be pushed again. */
export async function listDirtyShards(executor: SqlExecutor): Promise<Shard[]> {
  const rows = await executor.query<{ shard: Shard }>('SELECT shard FROM syncShards WHERE isDirty');
  return rows.map(({ shard }) => shard);
}

export async function markShardClean(executor: SqlExecutor, shard: Shard): Promise<void> {
  await executor.query('UPDATE syncShards SET isDirty = 0 WHERE shard = ?', [shard]);
}

export async function markAllShardsDirty(executor: SqlExecutor): Promise<void> {
  await executor.query('UPDATE syncShards SET isDirty = 1');
}

export async function clearCursor(executor: SqlExecutor): Promise<void> {
  await executor.query('DELETE FROM syncShards');
}
