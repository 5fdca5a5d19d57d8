import { backupStrings } from '@/shared/strings/backup';
import { formatRelativeDay } from '@/shared/utils/formatRelativeDay';

import type { BackupStatus } from '../services/backupStatus';

const { card, settingsRow } = backupStrings;

/** Returns the text of the Backup screen's card. */
export function describeProtection(status: BackupStatus): { title: string; message: string } {
  const { memoryCount, changedCount, notBackedUpCount, unprotectedCount } = status;
  if (memoryCount === 0) return { title: card.emptyTitle, message: card.emptyMessage };
  if (unprotectedCount > 0) {
    return {
      title: backupStrings.formatUnprotected(unprotectedCount),
      message: status.rootUri === null ? card.chooseLocation : card.updateBackup,
    };
  }
  if (notBackedUpCount === memoryCount)
    return { title: card.syncedTitle, message: card.syncedMessage };
  if (changedCount > 0)
    return { title: card.formatChanged(changedCount), message: card.updateBackup };
  return { title: card.currentTitle, message: card.currentMessage };
}

/** Returns the one line that Settings shows. */
export function describeLastBackup(status: BackupStatus, now: number): string {
  const { completedAt, memoryCount, changedCount, unprotectedCount } = status;
  if (completedAt === null) {
    const hasNoCopies = memoryCount > 0 && unprotectedCount === memoryCount;
    return hasNoCopies ? settingsRow.onlyOnDevice : describeProtection(status).title;
  }
  const date = formatRelativeDay(completedAt, now);
  return changedCount > 0
    ? settingsRow.formatChanged(date, changedCount)
    : settingsRow.formatCurrent(date, memoryCount);
}
