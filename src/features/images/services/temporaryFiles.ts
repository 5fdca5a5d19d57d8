import type { StoredPath } from '@/lib/services/fileStorage';
import type { Services } from '@/lib/services/types';
import { errorStrings } from '@/shared/strings/errors';
import { isDiskFullError, UserFacingError } from '@/shared/utils/errors';

import { getImageQueues } from './imageQueues';

const TEMPORARY_DIRECTORY = 'cache/imageWork';

// Room for one render, and for the database and the draft to be written after it.
export const MIN_FREE_BYTE_COUNT = 20_000_000;

function createDiskFullError(detail: string, cause?: unknown): UserFacingError {
  return new UserFacingError(`ENOSPC: ${detail}`, errorStrings.diskFull, { cause });
}

async function assertFreeSpace({ files }: Services, cause?: unknown): Promise<void> {
  const freeByteCount = await files.getFreeByteCount();
  if (freeByteCount >= MIN_FREE_BYTE_COUNT) return;
  throw createDiskFullError(
    `freeByteCount is ${freeByteCount}; expected at least ${MIN_FREE_BYTE_COUNT}`,
    cause,
  );
}

/** Gives `work` a path to write, deletes whatever is left there, and reports a full disk as such. */
export async function withTemporaryFile<Result>(
  services: Services,
  work: (temporaryPath: StoredPath) => Promise<Result>,
): Promise<Result> {
  await assertFreeSpace(services);
  const { activeTemporaryPaths } = getImageQueues(services);
  const temporaryPath: StoredPath = `${TEMPORARY_DIRECTORY}/${services.createId()}.tmp`;
  activeTemporaryPaths.add(temporaryPath);
  try {
    return await work(temporaryPath);
  } catch (error) {
    if (isDiskFullError(error)) throw createDiskFullError(`cannot write ${temporaryPath}`, error);
    // A full disk can also show as a truncated file, or as a message in the device's language.
    await assertFreeSpace(services, error);
    throw error;
  } finally {
    activeTemporaryPaths.delete(temporaryPath);
    await services.files.deleteFile(temporaryPath);
  }
}

/** Gives a complete file its final name, so that a reader never finds a partial one. */
export function commitFile(
  services: Services,
  temporaryPath: StoredPath,
  path: StoredPath,
): Promise<void> {
  const { committedPaths, enqueueDocumentChange } = getImageQueues(services);
  committedPaths.add(path);
  const moveFile = (): Promise<void> => services.files.moveFile(temporaryPath, path);
  return path.startsWith('documents/') ? enqueueDocumentChange(moveFile) : moveFile();
}

/** Deletes the temporary files of an earlier process that was killed. */
export async function deleteStaleTemporaryFiles(services: Services): Promise<void> {
  const { activeTemporaryPaths } = getImageQueues(services);
  const { fileNames } = await services.files.getDirectoryInfo(TEMPORARY_DIRECTORY);
  for (const name of fileNames) {
    const path: StoredPath = `${TEMPORARY_DIRECTORY}/${name}`;
    if (!activeTemporaryPaths.has(path)) await services.files.deleteFile(path);
  }
}
