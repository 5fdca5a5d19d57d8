import type { z } from 'zod';

import type { KeyValueStorage } from '@/lib/persistedStore';
import type { Services } from '@/lib/services/types';
import type { Progress } from '@/shared/utils/progress';

import type { settingsRecordSchema, syncRecordSchema, webDavAccountSchema } from './schema';
import type { SyncStore } from './store/types';
import type { FailureReason } from './SyncError';

export type SettingsRecord = z.infer<typeof settingsRecordSchema>;
export type SyncRecord = z.infer<typeof syncRecordSchema>;

export type WebDavAccount = z.infer<typeof webDavAccountSchema>;
export type CloudAccount = WebDavAccount | { provider: 'icloud' };

export interface UnavailableStatus {
  state: 'unavailable';
  reason: FailureReason;
  /** The memory title, file name or system text that `reason` refers to. */
  detail?: string;
}

export type SyncStatus = { state: 'off' | 'syncing' | 'upToDate' } | UnavailableStatus;

/** Counts memories while uploading, and images while downloading. */
export interface SyncProgress extends Progress {
  direction: 'upload' | 'download';
}

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  /** Returns a function that removes the listener. */
  subscribe(onChange: () => void): () => void;
}

export interface SyncServices {
  /** Used while no WebDAV account is connected: iCloud on iOS, and none on Android. */
  defaultCloudAccount: CloudAccount | null;
  secureStorage: KeyValueStorage;
  network: NetworkMonitor;
  /** `signal` cancels the store's pending and later requests. */
  createSyncStore(account: CloudAccount, signal: AbortSignal): Promise<SyncStore>;
  /** Resolves with the URL that works for `account`, or rejects with a SyncError. */
  verifyWebDavAccount(account: WebDavAccount): Promise<WebDavAccount>;
}

export type SyncEngineServices = Services & SyncServices;
