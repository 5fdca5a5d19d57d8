import type { FailureReason } from '../SyncError';
import type { SyncStatus } from '../types';

export function getStatusReason(status: SyncStatus): FailureReason | null {
  return status.state === 'unavailable' ? status.reason : null;
}
