import type { BackupServices } from '@/features/backup/externalStorage';
import { loadDraftStore } from '@/features/editor/services/draftStore';
import type { DraftServices } from '@/features/editor/types';
import type { SyncServices } from '@/features/sync/types';
import type { Services } from '@/lib/services/types';

/** `Services`, and the services that belong to one feature. */
export type AppServices = Services & DraftServices & SyncServices & BackupServices;

export interface FeatureAdapters {
  createSyncServices(services: Services): SyncServices;
  createBackupServices(services: Services): BackupServices;
}

export async function createAppServices(
  services: Services,
  adapters: FeatureAdapters,
): Promise<AppServices> {
  return {
    ...services,
    ...adapters.createSyncServices(services),
    ...adapters.createBackupServices(services),
    drafts: await loadDraftStore(services),
  };
}
