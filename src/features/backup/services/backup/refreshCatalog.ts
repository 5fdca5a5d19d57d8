import { chunk } from 'es-toolkit/array/chunk';
import { partition } from 'es-toolkit/array/partition';

import type { BackupRoot, ServicesWithBackup } from '../../types';
import { throwIfCancelled } from '../../utils/cancellation';
import { groupMemoryDocuments } from '../../utils/groupMemoryDocuments';
import {
  createCatalogRow,
  deleteCatalogRows,
  listCatalogDirectories,
  saveCatalogRows,
  type CatalogRow,
} from '../catalog';
import { readDocuments } from '../directory/readDocuments';
import { walkBackup } from '../directory/walkBackup';

const ROWS_PER_STATEMENT = 500;

/**
 * Makes the catalog match the memory directories of `root`, which people and other devices also
 * change. Only a directory that the catalog does not know is opened.
 */
export async function refreshCatalog(
  { database, externalStorage }: ServicesWithBackup,
  root: BackupRoot,
  signal?: AbortSignal,
): Promise<void> {
  const knownRows = await listCatalogDirectories(database, root.uri);
  const knownUris = new Set(knownRows.map(({ directoryUri }) => directoryUri));
  const listedUris = new Set<string>();
  const foundRows = new Map<string, CatalogRow>();

  await walkBackup(externalStorage, root.uri, {
    shouldVisit({ uri }) {
      listedUris.add(uri);
      return !knownUris.has(uri);
    },
    async visitDirectory(directory) {
      throwIfCancelled(signal);
      const { documents } = await readDocuments(
        externalStorage,
        directory.files,
        directory.listedPath,
      );
      for (const versions of groupMemoryDocuments(documents)) {
        const row = createCatalogRow(root, directory, versions);
        foundRows.set(row.memoryId, row);
      }
    },
  });

  const [presentRows, missingRows] = partition(knownRows, (row) =>
    listedUris.has(row.directoryUri),
  );
  for (const { memoryId } of presentRows) foundRows.delete(memoryId);
  await database.runTransaction(async (transaction) => {
    await deleteCatalogRows(
      transaction,
      root.uri,
      missingRows.map(({ memoryId }) => memoryId),
    );
    for (const rows of chunk([...foundRows.values()], ROWS_PER_STATEMENT)) {
      await saveCatalogRows(transaction, root.uri, rows);
    }
  });
}
