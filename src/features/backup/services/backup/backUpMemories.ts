import { chunk } from 'es-toolkit/array/chunk';

import type { BackupRoot, Problem, ServicesWithBackup, TaskOptions } from '../../types';
import { throwIfCancelled } from '../../utils/cancellation';
import { readCatalogRow, saveCatalogRows, type CatalogRow } from '../catalog';
import { attemptWrite } from './attemptWrite';
import { backUpMemory } from './backUpMemory';
import { isDirectoryUnchanged } from './fingerprint';
import { createDirectoryOpener } from './memoryDirectory';
import { readMemorySource } from './readMemorySource';

const MEMORIES_PER_TRANSACTION = 50;

export interface BackupCandidate {
  id: string;
  /** 1 when the memory or one of its labels has changed since it was verified in the backup. */
  isChanged: number;
}

/** Backs up one memory at a time, and returns those that are not completely in the backup. */
export async function backUpMemories(
  services: ServicesWithBackup,
  root: BackupRoot,
  candidates: BackupCandidate[],
  { signal, onProgress }: TaskOptions,
): Promise<Problem[]> {
  const { database, externalStorage } = services;
  const openDirectory = createDirectoryOpener(services, root);
  const problems: Problem[] = [];
  let completedCount = 0;

  async function updateRow(
    { id: memoryId, isChanged }: BackupCandidate,
    rows: Map<string, CatalogRow>,
  ): Promise<void> {
    // Listing is synchronous on a phone, so this query also yields to the event loop.
    const previousRow = await readCatalogRow(database, root.uri, memoryId);
    if (!isChanged && (await isDirectoryUnchanged(externalStorage, previousRow))) return;

    const source = await readMemorySource(services, memoryId);
    if (!source) return;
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

  for (const page of chunk(candidates, MEMORIES_PER_TRANSACTION)) {
    const updatedRows = new Map<string, CatalogRow>();
    try {
      for (const candidate of page) {
        onProgress?.({ completedCount: completedCount++, totalCount: candidates.length });
        throwIfCancelled(signal);
        await updateRow(candidate, updatedRows);
      }
    } finally {
      await database.runTransaction((transaction) =>
        saveCatalogRows(transaction, root.uri, [...updatedRows.values()]),
      );
    }
  }
  onProgress?.({ completedCount, totalCount: candidates.length });
  return problems;
}
