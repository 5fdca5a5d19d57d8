import type { Database, SqlExecutor } from '@/lib/database/types';
import { backupStrings } from '@/shared/strings/backup';

import type { BackupReport, BackupRoot, ServicesWithBackup, TaskOptions } from '../../types';
import {
  getArchiveRevision,
  getBackupState,
  saveBackupState,
  type BackupState,
} from '../backupState';
import { attemptWrite } from './attemptWrite';
import { backUpMemories, type BackupCandidate } from './backUpMemories';
import { refreshCatalog } from './refreshCatalog';
import { writeIndexPage } from './writeIndexPage';
import { writeSharedRecords } from './writeSharedRecords';

export interface BackupOptions extends TaskOptions {
  /** `changed` opens only the directories of changed memories; `all` also checks the others. */
  scope: 'all' | 'changed';
}

/** Lists changed memories first. A renamed label changes the documents that name it. */
function listMemories(
  executor: SqlExecutor,
  rootUri: string,
  backedUpRevision: number,
): Promise<BackupCandidate[]> {
  return executor.query(
    `SELECT memories.id, records.revision IS NOT backupCatalog.revision OR memories.rowId IN (
       SELECT memoryRowId FROM records label CROSS JOIN labelReferences ON labelId = label.id
       WHERE label.revision > ?) AS isChanged
     FROM memories JOIN records USING (id)
     LEFT JOIN backupCatalog ON rootUri = ? AND memoryId = memories.id
     WHERE NOT memories.isExample ORDER BY isChanged DESC, memories.rowId`,
    [backedUpRevision, rootUri],
  );
}

function saveCompletion(
  database: Database,
  root: BackupRoot,
  changes: Partial<BackupState>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    // Until now, an earlier backup elsewhere could hold a memory's only second copy.
    await transaction.query('DELETE FROM backupCatalog WHERE rootUri != ?', [root.uri]);
    await saveBackupState(transaction, { ...changes, isCatalogStale: 0, noticeDismissedAt: null });
  });
}

/** Brings the backup at `root` up to date. Only a backup without problems counts as the last one. */
export async function runBackup(
  services: ServicesWithBackup,
  root: BackupRoot,
  options: BackupOptions,
): Promise<BackupReport> {
  const { database, externalStorage } = services;
  const state = await getBackupState(database);
  await saveBackupState(database, { isCatalogStale: 1 });
  if (options.scope === 'all' || state.isCatalogStale)
    await refreshCatalog(services, root, options.signal);

  const archiveRevision = await getArchiveRevision(database);
  const memories = await listMemories(database, root.uri, state.archiveRevision);
  const candidates = memories.filter(({ isChanged }) => isChanged || options.scope === 'all');
  const problems = await backUpMemories(services, root, candidates, options);

  const isIndexWritten = await attemptWrite(externalStorage, root, async () => {
    const deletedIds = await writeSharedRecords(services, root);
    await writeIndexPage(services, root, deletedIds);
  });
  if (!isIndexWritten) problems.push({ name: backupStrings.problems.index, reason: 'writeFailed' });

  if (problems.length > 0) return { completedAt: null, memoryCount: memories.length, problems };

  const completedAt = services.getCurrentTime();
  await saveCompletion(database, root, {
    completedAt,
    completedMemoryCount: memories.length,
    archiveRevision,
  });
  return { completedAt, memoryCount: memories.length, problems };
}
