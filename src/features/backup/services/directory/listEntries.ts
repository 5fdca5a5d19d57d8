import { partition } from 'es-toolkit/array/partition';

import { backupStrings } from '@/shared/strings/backup';
import { UserFacingError } from '@/shared/utils/errors';

import type { ExternalEntry, ExternalStorage } from '../../externalStorage';

// What macOS, Windows, zip tools and Synology leave in a directory.
const SYSTEM_NAME_PATTERN = /^(\.|(thumbs\.db|desktop\.ini|icon\r|__macosx|@eadir)$)/i;
const ICLOUD_PLACEHOLDER_PATTERN = /^\..+\.icloud$/;

export interface Listing {
  files: ExternalEntry[];
  directories: ExternalEntry[];
  /** True when iCloud Drive has replaced a file with a stub until it is downloaded. */
  hasPlaceholders: boolean;
}

/** Lists a directory without the entries that operating systems add. */
export async function listEntries(
  storage: ExternalStorage,
  directoryUri: string,
): Promise<Listing> {
  const entries = await storage.listEntries(directoryUri);
  const [directories, files] = partition(
    entries.filter(({ name }) => !SYSTEM_NAME_PATTERN.test(name)),
    (entry) => entry.isDirectory,
  );
  return {
    files,
    directories,
    hasPlaceholders: entries.some(({ name }) => ICLOUD_PLACEHOLDER_PATTERN.test(name)),
  };
}

/** Lists a directory of a backup, whose files must all be readable. */
export async function listBackupEntries(
  storage: ExternalStorage,
  directoryUri: string,
): Promise<Listing> {
  const listing = await listEntries(storage, directoryUri);
  if (listing.hasPlaceholders) {
    throw new UserFacingError(
      `directoryUri ${directoryUri} has iCloud placeholders`,
      backupStrings.errors.notDownloaded,
    );
  }
  return listing;
}

export async function ensureDirectory(
  storage: ExternalStorage,
  parentUri: string,
  name: string,
): Promise<ExternalEntry> {
  const { directories } = await listEntries(storage, parentUri);
  const existing = directories.find(
    (directory) => directory.name.toLowerCase() === name.toLowerCase(),
  );
  return existing ?? storage.createDirectory(parentUri, name);
}
