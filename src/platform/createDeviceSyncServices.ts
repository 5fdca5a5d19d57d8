import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { createICloudDrive } from '@/features/sync/drive/createICloudDrive';
import type { CloudDrive } from '@/features/sync/drive/types';
import { createWebDavDrive } from '@/features/sync/drive/webdav/createWebDavDrive';
import { verifyWebDavAccount } from '@/features/sync/drive/webdav/verifyWebDavAccount';
import { createDriveSyncStore } from '@/features/sync/store/createDriveSyncStore';
import type { CloudAccount, NetworkMonitor, SyncServices } from '@/features/sync/types';
import type { KeyValueStorage } from '@/lib/persistedStore';
import type { Services } from '@/lib/services/types';

import { httpClient } from './httpClient';

// This keeps the password out of device backups and of iCloud Keychain.
const SECURE_STORE_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
};

const network: NetworkMonitor = {
  // isInternetReachable is not used, because the server may be on the local network.
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  subscribe(onChange) {
    const subscription = addNetworkStateListener(onChange);
    return () => subscription.remove();
  },
};

export function createDeviceSyncServices({ createId }: Services): SyncServices {
  async function createDrive(account: CloudAccount, signal: AbortSignal): Promise<CloudDrive> {
    if (account.provider === 'webdav') {
      return createWebDavDrive({ httpClient, createId, signal }, account);
    }
    // Android does not link the iCloud libraries, and this check keeps them out of its bundle.
    if (Platform.OS === 'ios') {
      return createICloudDrive((await import('./iCloudContainer')).iCloudContainer, signal);
    }
    throw new Error(`provider is "icloud" on ${Platform.OS}; expected "webdav"`);
  }

  return {
    defaultCloudAccount: Platform.OS === 'ios' ? { provider: 'icloud' } : null,
    secureStorage,
    network,
    createSyncStore: async (account, signal) =>
      createDriveSyncStore(await createDrive(account, signal), createId),
    verifyWebDavAccount: (account) => verifyWebDavAccount({ httpClient, createId }, account),
  };
}
