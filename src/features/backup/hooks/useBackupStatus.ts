import type { UseQueryResult } from '@tanstack/react-query';

import { useArchiveQuery } from '@/lib/query/useArchiveQuery';

import { getBackupStatus, type BackupStatus } from '../services/backupStatus';

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  return useArchiveQuery(['backupStatus'], getBackupStatus);
}
