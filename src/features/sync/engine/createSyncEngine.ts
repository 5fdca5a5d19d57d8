import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { isFatalReason } from '../SyncError';
import type { SyncEngineServices, SyncStatus } from '../types';
import { connectWebDavAccount, saveWebDavAccount } from './cloudAccount';
import { createBackoff } from './createBackoff';
import { getFailureStatus } from './failureStatus';
import { pullRecords, runSyncCycle, syncArchive, type CycleWork } from './runSyncCycle';
import { updateSyncMetadata } from './syncMetadata';
import type { CycleContext, SyncEngine, SyncEngineState } from './types';

function getInitialStatus({ settings }: SyncEngineServices): SyncStatus {
  return { state: settings.getState().syncEnabled ? 'syncing' : 'off' };
}

/** A cancelled cycle reports nothing, because a newer one owns the state. */
function createReporter(
  state: SyncEngine['state'],
  signal: AbortSignal,
): Omit<CycleContext, 'services' | 'backoff'> {
  function updateState(changes: Partial<SyncEngineState>): void {
    if (!signal.aborted) state.setState(changes);
  }

  function reportConnected(): void {
    const { status } = state.getState();
    if (status.state !== 'unavailable' || status.reason === 'quotaFull') return;
    if (isFatalReason(status.reason)) updateState({ status: { state: 'syncing' } });
  }

  return { signal, updateState, reportConnected };
}

export function createSyncEngine(services: SyncEngineServices): SyncEngine {
  const state = createStore<SyncEngineState>(() => ({
    status: getInitialStatus(services),
    hasPendingWork: false,
    isRunning: false,
    failureCount: 0,
    progress: null,
    account: undefined,
    succeededAt: null,
  }));
  const backoff = createBackoff(() => services.getCurrentTime());
  const enqueue = pLimit(1);
  let controller = new AbortController();
  let queuedCycle: Promise<SyncStatus> | null = null;

  async function executeCycle(work: CycleWork): Promise<SyncStatus> {
    controller = new AbortController();
    const context = { services, backoff, ...createReporter(state, controller.signal) };
    const { status, failureCount } = state.getState();
    // An earlier failure takes precedence over "Syncing".
    const runningStatus = status.state === 'unavailable' ? status : getInitialStatus(services);
    state.setState({ status: runningStatus, isRunning: true });
    try {
      context.updateState({ ...(await runSyncCycle(context, work)), failureCount: 0 });
    } catch (error) {
      context.updateState({ status: getFailureStatus(error), failureCount: failureCount + 1 });
    }
    state.setState({ isRunning: false, progress: null });
    return state.getState().status;
  }

  function runCycle(): Promise<SyncStatus> {
    queuedCycle ??= enqueue(() => {
      queuedCycle = null;
      return executeCycle(syncArchive);
    });
    return queuedCycle;
  }

  function syncNow(): Promise<SyncStatus> {
    controller.abort();
    backoff.clearAllFailures();
    state.setState({ status: getInitialStatus(services), failureCount: 0, progress: null });
    return runCycle();
  }

  return {
    state,
    hasDefaultAccount: services.defaultCloudAccount !== null,
    runCycle,
    syncNow,
    pullNow() {
      controller.abort();
      return enqueue(() => executeCycle(pullRecords));
    },
    cancelCycle: () => controller.abort(),
    async acceptUnknownCloud() {
      await updateSyncMetadata(services.database, { hasSynced: 0 });
      void syncNow();
    },
    async connectAccount(enteredAccount) {
      const account = await connectWebDavAccount(services, enteredAccount);
      void syncNow();
      state.setState({ account });
    },
    async disconnectAccount() {
      await saveWebDavAccount(services, null);
      void syncNow();
      state.setState({ account: services.defaultCloudAccount });
    },
  };
}
