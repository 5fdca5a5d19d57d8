import { backupStrings } from '@/shared/strings/backup';
import { isDiskFullError, UserFacingError } from '@/shared/utils/errors';

import type { ExternalEntry } from '../externalStorage';
import type { BackupReport, BackupRoot, ServicesWithBackup } from '../types';
import { CancelledError } from '../utils/cancellation';
import { ensureRoot, openRoot } from './directory/openRoot';
import { runBackup, type BackupOptions } from './backup/runBackup';
import { saveBackupState } from './backupState';

/** A directory that the user has just picked, or the remembered backup. */
export type BackupDestination = { directory: ExternalEntry } | { rootUri: string };

async function openDestination(
  { database, externalStorage }: ServicesWithBackup,
  destination: BackupDestination,
): Promise<BackupRoot> {
  if ('rootUri' in destination) return openRoot(externalStorage, destination.rootUri);

  const root = await ensureRoot(externalStorage, destination.directory);
  if (externalStorage.isAccessPersistent) {
    const locationName = root.areNamesVisible ? destination.directory.name : null;
    await saveBackupState(database, { rootUri: root.uri, locationName, isCatalogStale: 1 });
  }
  return root;
}

/** Rejects with CancelledError once `options.signal` is aborted, and keeps what was copied. */
export async function backUpArchive(
  services: ServicesWithBackup,
  destination: BackupDestination,
  options: BackupOptions = { scope: 'all' },
): Promise<BackupReport> {
  try {
    return await runBackup(services, await openDestination(services, destination), options);
  } catch (error) {
    if (error instanceof CancelledError || error instanceof UserFacingError) throw error;
    const { destinationFull, cannotWrite } = backupStrings.errors;
    throw new UserFacingError(
      `Backup failed: ${String(error)}`,
      isDiskFullError(error) ? destinationFull : cannotWrite,
      { cause: error },
    );
  } finally {
    services.archiveChanges.emit();
  }
}
