import { getFailureReason, SyncError } from '../SyncError';
import type { UnavailableStatus } from '../types';

export function getFailureStatus(error: unknown): UnavailableStatus {
  const detail = error instanceof SyncError ? error.detail : String(error);
  return { state: 'unavailable', reason: getFailureReason(error), detail };
}

/** Names the memory whose image failed, unless the cause is more useful to the user. */
export function getItemFailureStatus(
  error: unknown,
  reason: 'uploadFailed' | 'downloadFailed',
  memoryTitle: string,
): UnavailableStatus {
  const status = getFailureStatus(error);
  if (status.reason === 'forbidden' || status.reason === 'systemError') return status;
  return { state: 'unavailable', reason, detail: memoryTitle };
}
