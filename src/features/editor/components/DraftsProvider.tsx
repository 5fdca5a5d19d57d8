import { useEffect, type ReactNode } from 'react';

import { showError } from '@/lib/services/alerts';

import { DraftServicesContext } from '../DraftServicesContext';
import { importPendingPhotos } from '../services/pendingPhotos';
import { recoverDrafts } from '../services/recoverDrafts';
import type { DraftServices } from '../types';

interface DraftsProviderProps {
  services: DraftServices;
  children: ReactNode;
}

export function DraftsProvider({ services, children }: DraftsProviderProps): ReactNode {
  useEffect(() => {
    importPendingPhotos(services).catch((error: unknown) => showError(services.alerts, error));
    // Recovery only frees space, and the next launch repeats it.
    recoverDrafts(services).catch((error: unknown) => console.warn('Draft recovery failed', error));
  }, [services]);

  return <DraftServicesContext value={services}>{children}</DraftServicesContext>;
}
