import type { UnavailableStatus } from '../types';

const MIN_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 60 * 60_000;

/** The key of a full quota, which suspends every upload. Other keys are record and image ids. */
export const QUOTA_KEY = 'quota';

interface Failure {
  status: UnavailableStatus;
  failureCount: number;
  failedAt: number;
}

/** Remembers failed items for this launch, and when to retry them. */
export interface Backoff {
  isDue(key: string): boolean;
  getStatus(key: string): UnavailableStatus | undefined;
  recordFailure(key: string, status: UnavailableStatus): void;
  clearFailure(key: string): void;
  clearAllFailures(): void;
}

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

export function createBackoff(getCurrentTime: () => number): Backoff {
  const failures = new Map<string, Failure>();
  return {
    isDue(key) {
      const failure = failures.get(key);
      if (!failure) return true;
      const delayMs =
        key === QUOTA_KEY ? MAX_RETRY_DELAY_MS : getRetryDelayMs(failure.failureCount);
      // The absolute value keeps a clock that was set back from postponing the retry.
      return Math.abs(getCurrentTime() - failure.failedAt) >= delayMs;
    },
    getStatus: (key) => failures.get(key)?.status,
    recordFailure(key, status) {
      const failureCount = (failures.get(key)?.failureCount ?? 0) + 1;
      failures.set(key, { status, failureCount, failedAt: getCurrentTime() });
    },
    clearFailure: (key) => failures.delete(key),
    clearAllFailures: () => failures.clear(),
  };
}
