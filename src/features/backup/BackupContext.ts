import { createRequiredContext } from '@/shared/utils/createRequiredContext';

import type { Task } from './services/createTask';
import type { RestorePreview } from './services/previewRestore';
import type { BackupReport, RestoreReport, ServicesWithBackup } from './types';

export interface BackupContextValue {
  services: ServicesWithBackup;
  backupTask: Task<BackupReport>;
  previewTask: Task<RestorePreview>;
  restoreTask: Task<RestoreReport>;
}

export const [BackupContext, useBackupContext] =
  createRequiredContext<BackupContextValue>('BackupContext');
