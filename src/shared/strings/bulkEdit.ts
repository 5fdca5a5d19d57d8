import { commonStrings } from './common';

const { formatMemoryCount } = commonStrings;

function formatBackupStatus(notBackedUpCount: number, memoryCount: number): string {
  if (memoryCount === 1) return notBackedUpCount === 1 ? 'It has no backup.' : 'It is in a backup.';
  if (notBackedUpCount === 0) return 'All of them are in a backup.';
  if (notBackedUpCount === memoryCount) return 'None of them has a backup.';
  return `${commonStrings.formatCount(notBackedUpCount, 'of them has', 'of them have')} no backup.`;
}

export const bulkEditStrings = {
  people: 'People',
  peopleTitle: 'Add people',
  undone: 'Change undone',
  deleteWarning: 'This is for good, on every device.',
  formatBackupStatus,
  formatDeleteTitle: (count: number): string => `Delete ${formatMemoryCount(count)}?`,
  formatUpdating: (count: number): string => `Updating ${formatMemoryCount(count)}…`,
  formatDeleting: (count: number): string => `Deleting ${formatMemoryCount(count)}…`,
  formatDeleted: (count: number): string => `${formatMemoryCount(count)} deleted`,
  formatAdded: (names: string[], count: number): string =>
    `${names.join(', ')} added to ${formatMemoryCount(count)}`,
  formatSet: (value: string, count: number): string =>
    `${formatMemoryCount(count)} set to ${value}`,
  formatTreasured: (count: number): string => `${formatMemoryCount(count)} treasured`,
  formatNotTreasured: (count: number): string => `${formatMemoryCount(count)} no longer treasured`,
};
