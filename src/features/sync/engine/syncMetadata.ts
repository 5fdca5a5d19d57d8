import type { SqlExecutor } from '@/lib/database/types';
import { updateSingleRow } from '@/lib/database/updateSingleRow';

interface SyncMetadata {
  /** Identifies the account that the cursor belongs to. */
  accountKey: string | null;
  /** 1 once a cloud has held a record that identifies this archive. */
  hasSynced: 0 | 1;
  /** The timestamp of `montageSeconds` when it was last pushed. */
  pushedSettingsUpdatedAt: number;
  repairedAt: number;
  succeededAt: number | null;
}

export async function readSyncMetadata(executor: SqlExecutor): Promise<SyncMetadata> {
  const [metadata] = await executor.query<SyncMetadata>('SELECT * FROM syncMetadata');
  return metadata;
}

export async function updateSyncMetadata(
  executor: SqlExecutor,
  changes: Partial<SyncMetadata>,
): Promise<void> {
  await updateSingleRow(executor, 'syncMetadata', changes);
}
