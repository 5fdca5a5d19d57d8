import { attemptAsync } from 'es-toolkit/util/attemptAsync';
import { sortBy } from 'es-toolkit/array/sortBy';

import { UserFacingError } from '@/shared/utils/errors';

import type { ExternalEntry, ExternalStorage } from '../../externalStorage';
import { MARKER_FILE_NAME, RECORDS_DIRECTORY_NAME, ROOT_DIRECTORY_NAME } from '../../schema';
import type { BackupRoot } from '../../types';
import { isDocumentFileName } from '../../utils/backupNames';
import { listEntries } from './listEntries';
import { mayBeDocument, readDocuments } from './readDocuments';

// Keeps the search from opening, and so downloading, the user's other files.
const MAX_MARKER_BYTE_COUNT = 1024;

/** Rejects when the marker has a newer `formatVersion`. */
export async function findMarker(
  storage: ExternalStorage,
  files: ExternalEntry[],
): Promise<ExternalEntry | null> {
  for (const file of files.filter(mayBeDocument)) {
    const hasMarkerName = file.name === MARKER_FILE_NAME;
    if (!hasMarkerName && (await storage.getFileInfo(file.uri)).byteCount > MAX_MARKER_BYTE_COUNT)
      continue;
    const { documents } = await readDocuments(storage, [file], ROOT_DIRECTORY_NAME);
    if (hasMarkerName || documents.some(({ kind }) => kind === 'marker')) return file;
  }
  return null;
}

async function hasRecordsDirectory(
  storage: ExternalStorage,
  directories: ExternalEntry[],
): Promise<boolean> {
  const directory = directories.find(({ name }) => name === RECORDS_DIRECTORY_NAME);
  if (!directory) return false;
  const { files } = await listEntries(storage, directory.uri);
  const { documents } = await readDocuments(
    storage,
    files.filter(({ name }) => isDocumentFileName(name)),
    directory.name,
  );
  return documents.length > 0;
}

/** Returns null unless `uri` is the top directory of a backup, even one whose marker was removed. */
export async function readRoot(storage: ExternalStorage, uri: string): Promise<BackupRoot | null> {
  const { files, directories } = await listEntries(storage, uri);
  const marker = await findMarker(storage, files);
  if (marker) return { uri, areNamesVisible: marker.name.includes('.json') };
  return (await hasRecordsDirectory(storage, directories)) ? { uri, areNamesVisible: true } : null;
}

/** Returns `directory` if it is a backup, otherwise the backups directly inside it. */
export async function findRoots(
  storage: ExternalStorage,
  directory: ExternalEntry,
): Promise<BackupRoot[]> {
  const root = await readRoot(storage, directory.uri);
  if (root) return [root];

  const { directories } = await listEntries(storage, directory.uri);
  const roots: BackupRoot[] = [];
  // The default name comes before copies of it.
  for (const { uri, name } of sortBy(directories, [
    (entry) => entry.name !== ROOT_DIRECTORY_NAME,
    'name',
  ])) {
    const [error, childRoot] = await attemptAsync(() => readRoot(storage, uri));
    if (childRoot) roots.push(childRoot);
    // A drive can hold unrelated directories that the app may not read.
    if (error instanceof UserFacingError || (error && name === ROOT_DIRECTORY_NAME)) throw error;
  }
  return roots;
}
