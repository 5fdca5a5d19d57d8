import type { SyncServices } from '@/features/sync/types';
import type { Services } from '@/lib/services/types';
import { createFakeSyncServices } from '@dev/createFakeSyncServices';
import { createFakeCloud } from '@dev/fakeSyncStore';

/** A device that is online and has no cloud account. test/sync has devices that sync. */
export function createTestSyncServices(services: Services): SyncServices {
  return createFakeSyncServices(services, createFakeCloud('signedOut'));
}
