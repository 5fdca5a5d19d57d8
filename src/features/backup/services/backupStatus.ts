import dayjs from 'dayjs';

import type { Services } from '@/lib/services/types';

import { getBackupState, saveBackupState, type BackupState } from './backupState';
import { countUnprotectedMemories, type ProtectionCounts } from './countUnprotectedMemories';

const NOTICE_MEMORY_COUNT = 10;
const NOTICE_REPEAT_MEMORY_COUNT = 20;
const NOTICE_REPEAT_DAY_COUNT = 30;

export interface BackupStatus extends BackupState, ProtectionCounts {
  isNoticeDue: boolean;
}

function isNoticeDue(
  { noticeDismissedAt, noticeDismissedCount }: BackupState,
  unprotectedCount: number,
  now: number,
): boolean {
  if (unprotectedCount < NOTICE_MEMORY_COUNT) return false;
  return (
    noticeDismissedAt === null ||
    unprotectedCount >= noticeDismissedCount + NOTICE_REPEAT_MEMORY_COUNT ||
    dayjs(now).diff(noticeDismissedAt, 'day') >= NOTICE_REPEAT_DAY_COUNT
  );
}

export async function getBackupStatus(services: Services): Promise<BackupStatus> {
  const state = await getBackupState(services.database);
  const counts = await countUnprotectedMemories(services);
  return {
    ...state,
    ...counts,
    isNoticeDue: isNoticeDue(state, counts.unprotectedCount, services.getCurrentTime()),
  };
}

export async function dismissBackupNotice(services: Services): Promise<void> {
  const { unprotectedCount } = await countUnprotectedMemories(services);
  await saveBackupState(services.database, {
    noticeDismissedAt: services.getCurrentTime(),
    noticeDismissedCount: unprotectedCount,
  });
  services.archiveChanges.emit();
}

export async function setAutomaticBackup(services: Services, isEnabled: boolean): Promise<void> {
  await saveBackupState(services.database, { isAutomatic: isEnabled ? 1 : 0 });
  services.archiveChanges.emit();
}
