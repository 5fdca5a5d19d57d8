import { debounce } from 'es-toolkit';

import { listMissingOriginals } from '@/features/memories/records/originals';

import type { BackupReport, ServicesWithBackup } from '../types';
import { backUpArchive } from './backUpArchive';
import { getArchiveRevision, getBackupState } from './backupState';
import type { Task } from './createTask';

// Long enough for recognition to finish and for a run of edits to become one version.
const QUIET_PERIOD_MS = 15_000;

interface AutomaticBackup {
  /** Also retries a backup that failed, since its drive may have been connected again. */
  handleForeground(): void;
  stop(): void;
}

/** Keeps the remembered backup up to date, once the archive has been unchanged for a while. */
export function startAutomaticBackup(
  services: ServicesWithBackup,
  task: Task<BackupReport>,
  quietPeriodMs = QUIET_PERIOD_MS,
): AutomaticBackup {
  // A failed or cancelled backup is not repeated until its input has changed.
  let attemptedInput: string | null = null;

  async function backUpIfDue(): Promise<void> {
    const { rootUri, isAutomatic, isCatalogStale, archiveRevision } = await getBackupState(
      services.database,
    );
    if (rootUri === null || !isAutomatic) return;
    const revision = await getArchiveRevision(services.database);
    if (revision === archiveRevision && !isCatalogStale) return;

    const input = `${revision}/${(await listMissingOriginals(services)).length}`;
    if (input === attemptedInput || task.state.getState().status === 'running') return;
    attemptedInput = input;
    await task.run((options) =>
      backUpArchive(services, { rootUri }, { ...options, scope: 'changed' }),
    );
  }

  const scheduleBackup = debounce(() => {
    backUpIfDue().catch((error: unknown) =>
      console.warn('Cannot start an automatic backup', error),
    );
  }, quietPeriodMs);
  const unsubscribe = services.archiveChanges.subscribe(scheduleBackup);
  scheduleBackup();

  return {
    handleForeground() {
      attemptedInput = null;
      scheduleBackup();
    },
    stop() {
      unsubscribe();
      scheduleBackup.cancel();
    },
  };
}
