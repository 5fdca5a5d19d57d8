import type { StoreApi } from 'zustand/vanilla';

import type { SyncStore } from '../store/types';
import type {
  CloudAccount,
  SyncEngineServices,
  SyncProgress,
  SyncStatus,
  WebDavAccount,
} from '../types';
import type { Backoff } from './createBackoff';

export interface CycleResult {
  status: SyncStatus;
  /** True if another cycle would have something to transfer at once. */
  hasPendingWork: boolean;
}

export interface SyncEngineState extends CycleResult {
  isRunning: boolean;
  /** The number of consecutive cycles that ended in an error. */
  failureCount: number;
  progress: SyncProgress | null;
  /** Undefined until the first cycle has read it. */
  account: CloudAccount | null | undefined;
  /** When a cycle last ended up to date. */
  succeededAt: number | null;
}

/** Runs one cycle at a time. A failed cycle resolves, with an `unavailable` status. */
export interface SyncEngine {
  state: StoreApi<SyncEngineState>;
  hasDefaultAccount: boolean;
  /** Runs a cycle after the current one, skipping the items that are backing off. */
  runCycle(): Promise<SyncStatus>;
  /** Cancels the current cycle and runs one that retries everything. */
  syncNow(): Promise<SyncStatus>;
  /** Applies the cloud's records, if sync is available, without pushing or downloading images. */
  pullNow(): Promise<SyncStatus>;
  cancelCycle(): void;
  /** Lets the next cycle sync with a cloud that holds none of this archive's records. */
  acceptUnknownCloud(): Promise<void>;
  /** Tests the connection, then stores the account, turns sync on and starts a cycle. */
  connectAccount(account: WebDavAccount): Promise<void>;
  /** Removes the WebDAV account and returns to the default one, if any. */
  disconnectAccount(): Promise<void>;
}

export interface CycleContext {
  services: SyncEngineServices;
  backoff: Backoff;
  signal: AbortSignal;
  updateState(changes: Partial<SyncEngineState>): void;
  /** Replaces a status such as "offline", which the cloud's answer has disproved. */
  reportConnected(): void;
}

export interface SyncCycle extends CycleContext {
  store: SyncStore;
}
