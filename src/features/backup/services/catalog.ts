import { insertRows, JSON_LIST, queryJson } from '@/features/memories/tables/sql';
import type { SqlExecutor } from '@/lib/database/types';

import type { BackupRoot, IndexEntry, MemoryDocument } from '../types';
import { createIndexEntry } from '../utils/createIndexEntry';
import type { ChecksumCache } from './directory/findFile';
import type { VisitedDirectory } from './directory/walkBackup';

/** Where one memory is in a backup. */
export interface CatalogRow {
  memoryId: string;
  /** The revision of the local record that was verified there. */
  revision: number | null;
  /** The ids of the images whose originals were verified there, joined by commas. */
  verifiedImageIds: string;
  parentUri: string;
  directoryUri: string;
  relativePath: string;
  checksums: ChecksumCache;
  /** The fingerprint of the directory's files, if it had every file of the memory. */
  fingerprint: string | null;
  /** Null once the memory is deleted on this device. */
  indexEntry: IndexEntry | null;
}

type StoredRow = Omit<CatalogRow, 'checksums' | 'indexEntry'> & {
  checksums: string;
  indexEntry: string | null;
};

/** Describes a directory that was found in a backup. `documents` are versions of one memory. */
export function createCatalogRow(
  root: BackupRoot,
  directory: VisitedDirectory,
  documents: MemoryDocument[],
): CatalogRow {
  const relativePath = root.areNamesVisible ? directory.listedPath : documents[0].relativePath;
  return {
    memoryId: documents[0].record.id,
    revision: null,
    verifiedImageIds: '',
    parentUri: directory.parentUri,
    directoryUri: directory.uri,
    relativePath,
    checksums: {},
    fingerprint: null,
    indexEntry: createIndexEntry(documents, relativePath),
  };
}

export async function saveCatalogRows(
  transaction: SqlExecutor,
  rootUri: string,
  rows: CatalogRow[],
): Promise<void> {
  await deleteCatalogRows(
    transaction,
    rootUri,
    rows.map(({ memoryId }) => memoryId),
  );
  await insertRows(
    transaction,
    'backupCatalog',
    rows.map((row) => ({ rootUri, ...row })),
  );
}

export async function readCatalogRow(
  executor: SqlExecutor,
  rootUri: string,
  memoryId: string,
): Promise<CatalogRow | undefined> {
  const rows = await executor.query<StoredRow>(
    'SELECT * FROM backupCatalog WHERE rootUri = ? AND memoryId = ?',
    [rootUri, memoryId],
  );
  const row = rows.at(0);
  return (
    row && {
      ...row,
      checksums: JSON.parse(row.checksums) as ChecksumCache,
      indexEntry: JSON.parse(row.indexEntry ?? 'null') as IndexEntry | null,
    }
  );
}

export function listCatalogDirectories(
  executor: SqlExecutor,
  rootUri: string,
): Promise<Pick<CatalogRow, 'memoryId' | 'directoryUri'>[]> {
  return executor.query('SELECT memoryId, directoryUri FROM backupCatalog WHERE rootUri = ?', [
    rootUri,
  ]);
}

export async function deleteCatalogRows(
  executor: SqlExecutor,
  rootUri: string,
  memoryIds: string[],
): Promise<void> {
  await executor.query(`DELETE FROM backupCatalog WHERE rootUri = ? AND memoryId IN ${JSON_LIST}`, [
    rootUri,
    JSON.stringify(memoryIds),
  ]);
}

/** Finds a group directory without its name, which some providers hide. */
export async function findGroupUri(
  executor: SqlExecutor,
  rootUri: string,
  groupName: string,
): Promise<string | undefined> {
  const rows = await executor.query<{ parentUri: string }>(
    `SELECT parentUri FROM backupCatalog
     WHERE rootUri = ? AND relativePath GLOB ? AND relativePath NOT GLOB '*/*/*' LIMIT 1`,
    [rootUri, `${groupName}/*`],
  );
  return rows.at(0)?.parentUri;
}

export function listIndexEntries(executor: SqlExecutor, rootUri: string): Promise<IndexEntry[]> {
  return queryJson(
    executor,
    'SELECT indexEntry AS json FROM backupCatalog WHERE rootUri = ? AND indexEntry IS NOT NULL',
    [rootUri],
  );
}

export function listDeletedMemoryDirectories(
  executor: SqlExecutor,
  rootUri: string,
): Promise<Pick<CatalogRow, 'memoryId' | 'directoryUri' | 'relativePath'>[]> {
  return executor.query(
    `SELECT memoryId, directoryUri, relativePath FROM backupCatalog
     WHERE rootUri = ? AND indexEntry IS NULL`,
    [rootUri],
  );
}

export async function listGroupUris(executor: SqlExecutor, rootUri: string): Promise<string[]> {
  const rows = await executor.query<{ parentUri: string }>(
    'SELECT DISTINCT parentUri FROM backupCatalog WHERE rootUri = ?',
    [rootUri],
  );
  return rows.map(({ parentUri }) => parentUri);
}
