import { useEffect, useState, type ReactNode } from 'react';

import { subscribeToAppState } from '@/shared/utils/subscribeToAppState';

import { BackupContext, type BackupContextValue } from '../BackupContext';
import { createTask } from '../services/createTask';
import { startAutomaticBackup } from '../services/startAutomaticBackup';
import type { ServicesWithBackup } from '../types';

interface BackupProviderProps {
  services: ServicesWithBackup;
  children: ReactNode;
}

/** Holds running backups and restores, and updates a remembered backup while the app is open. */
export function BackupProvider({ services, children }: BackupProviderProps): ReactNode {
  const [context] = useState<BackupContextValue>(() => ({
    services,
    backupTask: createTask(services),
    previewTask: createTask(services),
    restoreTask: createTask(services),
  }));

  useEffect(() => {
    if (!services.externalStorage.isAccessPersistent) return;
    const automaticBackup = startAutomaticBackup(services, context.backupTask);
    const unsubscribe = subscribeToAppState((appState) => {
      if (appState === 'active') automaticBackup.handleForeground();
    });
    return () => {
      unsubscribe();
      automaticBackup.stop();
    };
  }, [services, context]);

  return <BackupContext value={context}>{children}</BackupContext>;
}
