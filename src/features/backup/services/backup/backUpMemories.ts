import { chunk } from 'es-toolkit';

import type { BackupRoot, Problem, ServicesWithBackup, TaskOptions } from '../../types';
import { throwIfCancelled } from '../../utils/cancellation';
import { readCatalogRows, saveCatalogRows, type CatalogRow } from '../catalog';
import { attemptWrite } from './attemptWrite';
import { backUpMemory } from './backUpMemory';
import { createDirectoryOpener } from './memoryDirectory';
import { readMemorySource } from './readMemorySource';

const MEMORIES_PER_TRANSACTION = 50;

/** Backs up one memory at a time, and returns those that are not completely in the backup. */
export async function backUpMemories(
  services: ServicesWithBackup,
  root: BackupRoot,
  memoryIds: string[],
  { signal, onProgress }: TaskOptions,
): Promise<Problem[]> {
  const { database, externalStorage } = services;
  const openDirectory = createDirectoryOpener(services, root);
  const problems: Problem[] = [];
  let completedCount = 0;

  async function updateRow(memoryId: string, rows: Map<string, CatalogRow>): Promise<void> {
    const source = await readMemorySource(services, memoryId);
    if (!source) return;
    const previousRow = rows.get(memoryId);
    // An interruption leaves the memory marked as changed, so the next backup opens it again.
    if (previousRow) rows.set(memoryId, { ...previousRow, revision: null });
    const isWritten = await attemptWrite(externalStorage, root, async () => {
      const directory = await openDirectory(source.record, previousRow);
      rows.set(memoryId, await backUpMemory(services, directory, source, signal));
    });
    if (!isWritten && previousRow)
      rows.set(memoryId, { ...previousRow, revision: null, verifiedImageIds: '' });
    if (rows.get(memoryId)?.revision !== source.revision) {
      problems.push({
        name: source.details.title,
        reason: isWritten ? 'originalNotOnDevice' : 'writeFailed',
      });
    }
  }

  for (const pageIds of chunk(memoryIds, MEMORIES_PER_TRANSACTION)) {
    const rows = await readCatalogRows(database, root.uri, pageIds);
    try {
      for (const memoryId of pageIds) {
        onProgress?.({ completedCount: completedCount++, totalCount: memoryIds.length });
        throwIfCancelled(signal);
        await updateRow(memoryId, rows);
      }
    } finally {
      await database.runTransaction((transaction) =>
        saveCatalogRows(transaction, root.uri, [...rows.values()]),
      );
    }
  }
  onProgress?.({ completedCount, totalCount: memoryIds.length });
  return problems;
}
