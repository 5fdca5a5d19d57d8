import { debounce } from 'es-toolkit/function/debounce';

import { listMissingOriginals } from '@/features/memories/records/originals';

import type { BackupReport, ServicesWithBackup } from '../types';
import { backUpArchive } from './backUpArchive';
import { getArchiveRevision, getBackupState } from './backupState';
import type { Task } from './createTask';

// Long enough for recognition to finish and for a run of edits to become one version.
const DEBOUNCE_DELAY_MS = 15_000;

interface AutomaticBackup {
  /** Also retries a backup that failed, since its drive may have been connected again. */
  handleForeground(): void;
  stop(): void;
}

/** Returns a key that changes with every record, and with every original that sync downloads. */
async function readChangeKey(services: ServicesWithBackup): Promise<string> {
  const revision = await getArchiveRevision(services.database);
  return `${revision}/${(await listMissingOriginals(services)).length}`;
}

// The next change tries again, and until then Settings counts the memories that have changed.
function reportFailure(error: unknown): void {
  console.warn('Cannot tell whether an automatic backup is due', error);
}

/** Keeps the remembered backup up to date, once the archive has been unchanged for a while. */
export function startAutomaticBackup(
  services: ServicesWithBackup,
  task: Task<BackupReport>,
  debounceDelayMs = DEBOUNCE_DELAY_MS,
): AutomaticBackup {
  // A failed or cancelled backup is not repeated until the key has changed.
  let attemptedKey: string | null = null;
  const unsubscribeFromTask = task.state.subscribe(({ status }, previous) => {
    if (status !== 'running' || previous.status === 'running') return;
    readChangeKey(services).then((changeKey) => (attemptedKey = changeKey), reportFailure);
  });

  async function backUpIfDue(): Promise<void> {
    const { rootUri, isAutomatic, isCatalogStale, archiveRevision } = await getBackupState(
      services.database,
    );
    if (rootUri === null || !isAutomatic) return;
    const revision = await getArchiveRevision(services.database);
    if (revision === archiveRevision && !isCatalogStale) return;

    const changeKey = await readChangeKey(services);
    if (changeKey === attemptedKey || task.state.getState().status === 'running') return;
    await task.run((options) =>
      backUpArchive(services, { rootUri }, { ...options, scope: 'changed' }),
    );
    // The Backup screen shows the outcome of an automatic run only when it has a problem.
    const outcome = task.state.getState();
    if (outcome.status === 'finished' && outcome.result.completedAt !== null) task.reset();
  }

  const scheduleBackup = debounce(() => void backUpIfDue().catch(reportFailure), debounceDelayMs);
  const unsubscribeFromArchive = services.archiveChanges.subscribe(scheduleBackup);
  scheduleBackup();

  return {
    handleForeground() {
      attemptedKey = null;
      scheduleBackup();
    },
    stop() {
      unsubscribeFromTask();
      unsubscribeFromArchive();
      scheduleBackup.cancel();
    },
  };
}
