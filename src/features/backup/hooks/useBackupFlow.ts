import { useBackupContext } from '../BackupContext';
import { backUpArchive, type BackupDestination } from '../services/backUpArchive';
import type { TaskState } from '../services/createTask';
import type { BackupReport } from '../types';
import { useDirectoryPicker } from './useDirectoryPicker';
import { useTaskState } from './useTaskState';

export interface BackupFlow {
  task: TaskState<BackupReport>;
  /** Backs up to the remembered directory, or asks for one. */
  startBackup: () => void;
  chooseDirectory: () => void;
  cancelBackup: () => void;
}

export function useBackupFlow(rootUri: string | null): BackupFlow {
  const { services, backupTask } = useBackupContext();

  function backUpTo(destination: BackupDestination): void {
    void backupTask.run((options) =>
      backUpArchive(services, destination, { ...options, scope: 'all' }),
    );
  }
  const chooseDirectory = useDirectoryPicker((directory) => backUpTo({ directory }));

  return {
    task: useTaskState(backupTask),
    startBackup: () => (rootUri === null ? chooseDirectory() : backUpTo({ rootUri })),
    chooseDirectory,
    cancelBackup: () => backupTask.cancel(),
  };
}
