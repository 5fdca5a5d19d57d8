import { useEffect, type ReactNode } from 'react';

import { showError } from '@/lib/services/alerts';

import { DraftServicesContext } from '../DraftServicesContext';
import { useOnForeground } from '../hooks/useOnForeground';
import { importPendingPhotos, recoverPicker } from '../services/pickPhotos';
import { recoverDrafts } from '../services/recoverDrafts';
import type { DraftServices } from '../types';

interface DraftsProviderProps {
  services: DraftServices;
  children: ReactNode;
}

export function DraftsProvider({ services, children }: DraftsProviderProps): ReactNode {
  useEffect(() => {
    // Recovery only frees space, and the next launch repeats it.
    recoverDrafts(services).catch((error: unknown) => console.warn('Draft recovery failed', error));
    recoverPicker(services).catch((error: unknown) => showError(services.alerts, error));
  }, [services]);

  useOnForeground(() => {
    importPendingPhotos(services).catch((error: unknown) => showError(services.alerts, error));
  });

  return <DraftServicesContext value={services}>{children}</DraftServicesContext>;
}
