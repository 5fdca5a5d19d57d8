import { noop } from 'es-toolkit';

import { SyncError } from '@/features/sync/SyncError';
import type { SyncServices } from '@/features/sync/types';
import type { Services } from '@/lib/services/types';
import { createInMemoryStorage } from '@test/createInMemoryStorage';

import { createFakeSyncStore, type FakeCloud } from './fakeSyncStore';

/** The connection screen accepts any address and user name with this password. */
export const TEST_PASSWORD = 'keepsake';

/** Makes no network request: every account leads to `cloud`. */
export function createFakeSyncServices(services: Services, cloud: FakeCloud): SyncServices {
  return {
    defaultCloudAccount: cloud.behavior === 'signedOut' ? null : { provider: 'icloud' },
    secureStorage: createInMemoryStorage(),
    network: { isOnline: async () => cloud.behavior !== 'offline', subscribe: () => noop },
    createSyncStore: async (_account, signal) => createFakeSyncStore(services, cloud, signal),
    async verifyWebDavAccount(account) {
      if (account.password !== TEST_PASSWORD) {
        throw new SyncError('wrongPassword', 'password differs from TEST_PASSWORD');
      }
      if (cloud.behavior === 'signedOut') cloud.behavior = 'online';
      return account;
    },
  };
}
