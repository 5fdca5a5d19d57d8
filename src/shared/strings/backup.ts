import { commonStrings } from './common';

const { formatCount, formatMemoryCount } = commonStrings;

function formatAllMemories(count: number): string {
  return count <= 1 ? formatMemoryCount(count) : `all ${formatMemoryCount(count)}`;
}

export const backupStrings = {
  title: 'Backup',
  backUpNow: 'Back up now',
  chooseDirectory: 'Choose another folder',
  footnote:
    'A backup is ordinary photos and a page that opens in any browser, so it works without this app. It keeps memories that you delete later.',
  formatUnprotected: (count: number): string =>
    `${formatCount(count, 'memory is', 'memories are')} only on this device`,
  card: {
    chooseLocation: 'Choose somewhere else to keep a copy, such as a cloud drive or a USB stick.',
    updateBackup: 'Only what has changed is copied. Keep your backup somewhere off this device.',
    emptyTitle: 'Nothing to back up yet',
    emptyMessage: 'Add a memory, then come back to keep a copy somewhere else.',
    syncedTitle: 'Synced, but not backed up',
    syncedMessage:
      'Sync copies deletions too. Keep a backup off this device as well, on a cloud drive or a USB stick.',
    currentTitle: 'Every memory is backed up',
    currentMessage: 'A backup is safest off this device, on a cloud drive or a USB stick.',
    formatChanged: (count: number): string =>
      `${formatMemoryCount(count)} changed since your backup`,
    runningTitle: 'Backing up',
    preparing: 'Looking at the folder…',
    completeTitle: 'Backup complete',
    formatComplete: (count: number): string =>
      `${formatCount(count, 'memory is', 'memories are')} in your backup, and every photo has been checked.`,
    incompleteTitle: 'This backup is incomplete',
    incompleteMessage: 'Some of it could not be copied. Hold on to the paper for now.',
    failedTitle: 'The backup didn’t finish',
  },
  rows: {
    lastBackup: 'Last backup',
    never: 'None yet',
    formatChecked: (count: number): string => `${formatMemoryCount(count)}, every photo checked`,
    directory: 'Backup folder',
    automatic: 'Back up automatically',
    automaticHint: 'While the app is open',
    restore: 'Restore from a backup',
    restoreHint: 'Adds what is missing. Deletes nothing.',
  },
  settingsRow: {
    title: 'Backup and restore',
    onlyOnDevice: 'Only on this device',
    checking: 'Checking…',
    unavailable: 'Could not check your backup',
    formatCurrent: (date: string, count: number): string =>
      `Last backup ${date}, ${formatAllMemories(count)}`,
    formatChanged: (date: string, count: number): string =>
      `Last backup ${date}, ${formatMemoryCount(count)} changed since`,
  },
  dismissNotice: 'Dismiss backup reminder',
  formatProgress: (completedCount: number, totalCount: number): string =>
    `${commonStrings.formatNumber(completedCount)} of ${formatMemoryCount(totalCount)}`,
  keepOpen: 'Keep the app open until this is done.',
  problems: {
    title: 'Needs a look',
    index: 'The list of memories and people',
    formatMore: (count: number): string => `Show more (${commonStrings.formatNumber(count)})`,
    reasons: {
      originalNotOnDevice: 'A photo is not on this device, so it could not be copied.',
      writeFailed: 'Could not be copied and checked.',
      originalNotInBackup: 'A photo is missing from the backup, or has been altered.',
      damagedDocument: 'A file of details is damaged and could not be read.',
      missingDirectories: 'No longer in this backup. It may have been only partly copied.',
      missingDocument: 'This folder has no file of details.',
    },
  },
  errors: {
    notABackup: 'There is no backup in that folder. Look for one named “Keepsake Archive”.',
    newerFormat:
      'This backup was made by a newer version of the app. Update the app, then try again.',
    unreachable:
      'The backup folder can’t be reached. Check that it is connected, or choose another.',
    destinationFull:
      'There is not enough space for the backup. Free some up, or choose another folder.',
    cannotWrite: 'The backup could not be saved in that folder. Try again, or choose another.',
    cannotRead: 'That folder could not be read. Check that it is connected, then try again.',
    notDownloaded:
      'Part of this backup is still in iCloud. Download its folder in the Files app, then try again.',
    formatUnsafePath: (name: string): string =>
      `A file in “${name}” points outside the backup, so this backup is not safe to use.`,
    formatOversized: (name: string, megabytes: number): string =>
      `A file of details in “${name}” is larger than ${megabytes} MB, so it can’t be part of a backup.`,
    formatNotEnoughSpace: (megabytes: number): string =>
      `Not enough space on this device. Free up about ${commonStrings.formatNumber(megabytes)} MB, then try again.`,
  },
  page: {
    undated: 'Date unknown',
    deleted: 'Deleted from the app',
    years: 'Years',
    tags: 'Tags',
    recognizedText: 'What it says',
    originals: 'Originals',
    hint: 'Open a photo to see it full size. Use your browser’s Find to search.',
    footer:
      'Each memory has its own folder beside this page. To bring them into the app, choose Settings › Backup and restore › Restore from a backup.',
  },
};
