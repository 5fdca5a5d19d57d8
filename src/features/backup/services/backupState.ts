import type { SqlExecutor } from '@/lib/database/types';
import { updateSingleRow } from '@/lib/database/updateSingleRow';

/** The one row of `backupState`. */
export interface BackupState {
  completedAt: number | null;
  completedMemoryCount: number;
  /** The highest revision in the last complete backup. */
  archiveRevision: number;
  /** The remembered backup, where access to a picked directory persists. */
  rootUri: string | null;
  locationName: string | null;
  isAutomatic: 0 | 1;
  /** Set while a backup runs, so that the one after a killed process looks for its directories. */
  isCatalogStale: 0 | 1;
  noticeDismissedAt: number | null;
  noticeDismissedCount: number;
}

export async function getBackupState(executor: SqlExecutor): Promise<BackupState> {
  const [state] = await executor.query<BackupState>('SELECT * FROM backupState');
  return state;
}

export async function saveBackupState(
  executor: SqlExecutor,
  changes: Partial<BackupState>,
): Promise<void> {
  await updateSingleRow(executor, 'backupState', changes);
}

export async function getArchiveRevision(executor: SqlExecutor): Promise<number> {
  const [{ revision }] = await executor.query<{ revision: number }>(
    'SELECT revision FROM records WHERE NOT isExample ORDER BY revision DESC LIMIT 1',
  );
  return revision;
}
