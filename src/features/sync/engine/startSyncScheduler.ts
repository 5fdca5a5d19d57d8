import type { SyncEngineServices } from '../types';
import { getRetryDelayMs } from './createBackoff';
import type { SyncEngine, SyncEngineState } from './types';

const CHANGE_DELAY_MS = 2000;
const POLL_INTERVAL_MS = 60_000;

interface SyncScheduler {
  setForeground(isForeground: boolean): void;
  stop(): void;
}

/** Runs a cycle now, and then after each change, on a network change and every minute. */
export function startSyncScheduler(
  services: SyncEngineServices,
  engine: SyncEngine,
): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let timerDelayMs = Infinity;
  let isForeground = true;

  function cancelTimer(): void {
    clearTimeout(timer);
    timerDelayMs = Infinity;
  }

  // A shorter timer is kept, so that a stream of changes cannot postpone the cycle.
  function scheduleCycle(delayMs: number): void {
    if (timerDelayMs <= delayMs) return;
    cancelTimer();
    timerDelayMs = delayMs;
    timer = setTimeout(() => void engine.runCycle(), delayMs);
  }

  function scheduleNextCycle({ isRunning, failureCount, hasPendingWork }: SyncEngineState): void {
    if (isRunning) cancelTimer();
    else if (failureCount === 0 && hasPendingWork) scheduleCycle(CHANGE_DELAY_MS);
    else if (!isForeground) cancelTimer();
    else scheduleCycle(failureCount > 0 ? getRetryDelayMs(failureCount) : POLL_INTERVAL_MS);
  }

  // A running cycle finds new changes itself when it ends.
  function handleLocalChange(): void {
    const { isRunning, status } = engine.state.getState();
    if (isRunning || status.state === 'off') return;
    engine.state.setState({
      status: status.state === 'upToDate' ? { state: 'syncing' } : status,
      hasPendingWork: true,
    });
  }

  const unsubscribeFunctions = [
    engine.state.subscribe(scheduleNextCycle),
    services.archiveChanges.subscribe(handleLocalChange),
    services.network.subscribe(() => void engine.runCycle()),
    services.settings.subscribe((settings, previous) => {
      if (settings.syncEnabled !== previous.syncEnabled) void engine.syncNow();
      if (settings.montageSecondsUpdatedAt !== previous.montageSecondsUpdatedAt)
        handleLocalChange();
    }),
  ];
  void engine.runCycle();

  return {
    setForeground(value) {
      if (value === isForeground) return;
      isForeground = value;
      if (isForeground) void engine.runCycle();
      else scheduleNextCycle(engine.state.getState());
    },
    stop() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      cancelTimer();
      engine.cancelCycle();
    },
  };
}
