import { memoize } from 'es-toolkit/function/memoize';

import type { MemoryRecord } from '@/features/memories/records/types';

import type { ExternalStorage } from '../../externalStorage';
import type { BackupRoot, MemoryDocument, ServicesWithBackup } from '../../types';
import { getGroupName, getMemoryDirectoryName } from '../../utils/backupNames';
import { findGroupUri, type CatalogRow } from '../catalog';
import type { OutputDirectory } from '../directory/addFile';
import { ensureDirectory, listBackupEntries } from '../directory/listEntries';
import { readDocuments } from '../directory/readDocuments';

type Location = Pick<CatalogRow, 'parentUri' | 'directoryUri' | 'relativePath' | 'checksums'>;

export interface MemoryDirectory extends OutputDirectory, Omit<Location, 'directoryUri'> {
  areNamesVisible: boolean;
  /** The versions of the memory that are already there. */
  documents: MemoryDocument[];
}

type MemoryDirectoryOpener = (
  record: MemoryRecord,
  row: CatalogRow | undefined,
) => Promise<MemoryDirectory>;

export async function readMemoryDirectory(
  storage: ExternalStorage,
  {
    memoryId,
    directoryUri,
    relativePath,
  }: Pick<CatalogRow, 'memoryId' | 'directoryUri' | 'relativePath'>,
): Promise<Pick<MemoryDirectory, 'files' | 'documents'>> {
  const { files } = await listBackupEntries(storage, directoryUri);
  const { documents } = await readDocuments(storage, files, relativePath);
  return {
    files,
    documents: documents
      .filter((document) => document.kind === 'memory')
      .filter((document) => document.record.id === memoryId),
  };
}

/** Returns a function that opens a memory's directory, and creates it if `row` is undefined. */
export function createDirectoryOpener(
  { database, externalStorage }: ServicesWithBackup,
  root: BackupRoot,
): MemoryDirectoryOpener {
  const openGroup = memoize(async (groupName: string) => {
    const uri =
      (await findGroupUri(database, root.uri, groupName)) ??
      (await ensureDirectory(externalStorage, root.uri, groupName)).uri;
    const { directories } = await listBackupEntries(externalStorage, uri);
    return { uri, directoriesByName: new Map(directories.map((entry) => [entry.name, entry])) };
  });

  async function createLocation(record: MemoryRecord): Promise<Location> {
    const groupName = getGroupName(record);
    const name = getMemoryDirectoryName(record);
    const group = await openGroup(groupName);
    // It exists without a catalog row when its document is missing or damaged.
    const { uri } =
      group.directoriesByName.get(name) ?? (await externalStorage.createDirectory(group.uri, name));
    return {
      parentUri: group.uri,
      directoryUri: uri,
      relativePath: `${groupName}/${name}`,
      checksums: {},
    };
  }

  return async (record, row) => {
    const { parentUri, directoryUri, relativePath, checksums } =
      row ?? (await createLocation(record));
    const { files, documents } = await readMemoryDirectory(externalStorage, {
      memoryId: record.id,
      directoryUri,
      relativePath,
    });
    return {
      uri: directoryUri,
      parentUri,
      relativePath,
      checksums,
      files,
      areNamesVisible: root.areNamesVisible,
      documents,
    };
  };
}
