import { chunk } from 'es-toolkit/array/chunk';
import { groupBy } from 'es-toolkit/array/groupBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { isTombstone } from '@/features/memories/records/isTombstone';
import { queryJson } from '@/features/memories/tables/sql';

import { FORMAT_HEADER, RECORDS_DIRECTORY_NAME } from '../../schema';
import type { BackupRoot, ServicesWithBackup, SharedRecord } from '../../types';
import { createDocumentFileName } from '../../utils/backupNames';
import { serializeDocument } from '../../utils/parseDocument';
import { listGroupUris } from '../catalog';
import { addTextFile, type OutputDirectory } from '../directory/addFile';
import { ensureDirectory, listBackupEntries } from '../directory/listEntries';
import { readDocuments } from '../directory/readDocuments';

const RECORDS_PER_DOCUMENT = 5000;

interface RecordsDirectory extends OutputDirectory {
  records: SharedRecord[];
}

async function readRecordsDirectory(
  { externalStorage }: ServicesWithBackup,
  uri: string,
): Promise<RecordsDirectory> {
  const { files } = await listBackupEntries(externalStorage, uri);
  const { documents } = await readDocuments(externalStorage, files, RECORDS_DIRECTORY_NAME);
  return {
    uri,
    files,
    records: documents.flatMap((document) => (document.kind === 'records' ? document.records : [])),
  };
}

async function findRecordsDirectoryByContent(
  services: ServicesWithBackup,
  root: BackupRoot,
): Promise<RecordsDirectory | null> {
  const groupUris = await listGroupUris(services.database, root.uri);
  const { directories } = await listBackupEntries(services.externalStorage, root.uri);
  for (const { uri } of directories.filter((entry) => !groupUris.includes(entry.uri))) {
    const directory = await readRecordsDirectory(services, uri);
    if (directory.records.length > 0) return directory;
  }
  return null;
}

async function openRecordsDirectory(
  services: ServicesWithBackup,
  root: BackupRoot,
): Promise<RecordsDirectory> {
  const directory = root.areNamesVisible
    ? null
    : await findRecordsDirectoryByContent(services, root);
  if (directory) return directory;
  const { uri } = await ensureDirectory(services.externalStorage, root.uri, RECORDS_DIRECTORY_NAME);
  return readRecordsDirectory(services, uri);
}

/**
 * Writes the people, tags, occasions and tombstones that the backup lacks, and returns the ids
 * of everything that the backup knows to be deleted.
 */
export async function writeSharedRecords(
  services: ServicesWithBackup,
  root: BackupRoot,
): Promise<Set<string>> {
  const directory = await openRecordsDirectory(services, root);
  const versionsById = groupBy(directory.records, ({ id }) => id);
  const localRecords = await queryJson<SharedRecord>(
    services.database,
    `SELECT json FROM records
     WHERE (kind != 'memory' OR deletedAt IS NOT NULL) AND NOT isExample ORDER BY kind, id`,
  );
  const newRecords = localRecords.filter(
    (record) => !versionsById[record.id]?.some((version) => isEqual(version, record)),
  );

  for (const records of chunk(newRecords, RECORDS_PER_DOCUMENT)) {
    const fileName = createDocumentFileName(services, 'records');
    await addTextFile(
      services.externalStorage,
      directory,
      fileName,
      serializeDocument({ ...FORMAT_HEADER, kind: 'records', records }),
    );
  }
  return new Set([...directory.records, ...newRecords].filter(isTombstone).map(({ id }) => id));
}
