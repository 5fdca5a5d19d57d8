import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import { backupStrings } from '@/shared/strings/backup';
import { UserFacingError } from '@/shared/utils/errors';

import type { ExternalEntry, ExternalStorage } from '../../externalStorage';
import { FORMAT_HEADER, MARKER_FILE_NAME, ROOT_DIRECTORY_NAME } from '../../schema';
import type { BackupRoot } from '../../types';
import { serializeDocument } from '../../utils/parseDocument';
import { addTextFile } from './addFile';
import { findMarker, findRoots, readRoot } from './findRoots';
import { ensureDirectory, listBackupEntries } from './listEntries';

/** Rejects when the backup at `rootUri` has been removed or disconnected. */
export async function openRoot(storage: ExternalStorage, rootUri: string): Promise<BackupRoot> {
  const [error, root] = await attemptAsync(() => readRoot(storage, rootUri));
  if (root) return root;
  if (error instanceof UserFacingError) throw error;
  throw new UserFacingError(
    `rootUri ${rootUri} is not a readable backup`,
    backupStrings.errors.unreachable,
    { cause: error },
  );
}

async function findOrCreateRootUri(
  storage: ExternalStorage,
  directory: ExternalEntry,
): Promise<string> {
  const existingRoot = (await findRoots(storage, directory)).at(0);
  if (existingRoot) return existingRoot.uri;
  if (directory.name === ROOT_DIRECTORY_NAME) return directory.uri;
  return (await ensureDirectory(storage, directory.uri, ROOT_DIRECTORY_NAME)).uri;
}

/** Returns the backup that `directory` is or contains, and starts one if there is none. */
export async function ensureRoot(
  storage: ExternalStorage,
  directory: ExternalEntry,
): Promise<BackupRoot> {
  const uri = await findOrCreateRootUri(storage, directory);
  const { files } = await listBackupEntries(storage, uri);
  if (!(await findMarker(storage, files))) {
    await addTextFile(
      storage,
      { uri, files },
      MARKER_FILE_NAME,
      serializeDocument({ ...FORMAT_HEADER, kind: 'marker' }),
    );
  }
  return openRoot(storage, uri);
}
