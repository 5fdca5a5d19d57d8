import { useState } from 'react';

import { useSyncEngine } from '@/features/sync';
import { useToast } from '@/shared/hooks/useToast';
import { restoreStrings } from '@/shared/strings/restore';

import { useBackupContext } from '../BackupContext';
import type { TaskState } from '../services/createTask';
import { previewRestore, type RestorePreview } from '../services/previewRestore';
import { restoreArchive } from '../services/restoreArchive';
import type { RestoreReport } from '../types';
import { useDirectoryPicker } from './useDirectoryPicker';
import { useTaskState } from './useTaskState';

export interface RestoreFlow {
  preview: TaskState<RestorePreview>;
  restore: TaskState<RestoreReport>;
  includeDeleted: boolean;
  setIncludeDeleted: (includeDeleted: boolean) => void;
  chooseDirectory: () => void;
  startRestore: () => void;
  cancelTasks: () => void;
}

export function useRestoreFlow(): RestoreFlow {
  const { services, previewTask, restoreTask } = useBackupContext();
  const syncEngine = useSyncEngine();
  const { showToast } = useToast();
  const preview = useTaskState(previewTask);
  const restore = useTaskState(restoreTask);
  const [includeDeleted, setIncludeDeleted] = useState(false);

  const chooseDirectory = useDirectoryPicker((directory) => {
    restoreTask.reset();
    void previewTask.run((options) =>
      previewRestore(services, directory, { ...options, pullChanges: () => syncEngine.pullNow() }),
    );
  });

  function startRestore(): void {
    if (preview.status !== 'finished') return chooseDirectory();
    void restoreTask.run((options) =>
      restoreArchive(services, preview.result.contents, { ...options, includeDeleted }),
    );
  }

  function cancelTasks(): void {
    previewTask.cancel();
    restoreTask.cancel();
    if (restore.status === 'running') showToast(restoreStrings.stopped);
    // The counts of the preview no longer hold once a part has been restored.
    previewTask.reset();
  }

  return {
    preview,
    restore,
    includeDeleted,
    setIncludeDeleted,
    chooseDirectory,
    startRestore,
    cancelTasks,
  };
}
