import type { ReactNode } from 'react';

import { BackupProvider } from '@/features/backup';
import { DraftsProvider } from '@/features/editor';
import { SyncProvider } from '@/features/sync';
import { ArchiveQueryProvider } from '@/lib/query/ArchiveQueryProvider';
import { ServicesContext } from '@/lib/services/ServicesContext';

import type { AppServices } from './appServices';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

/** Hands the services to the screens and runs the background work. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <ArchiveQueryProvider>
        <DraftsProvider services={services}>
          <SyncProvider services={services}>
            <BackupProvider services={services}>{children}</BackupProvider>
          </SyncProvider>
        </DraftsProvider>
      </ArchiveQueryProvider>
    </ServicesContext>
  );
}
