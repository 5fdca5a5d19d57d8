import { commonStrings } from './common';

const { formatMemoryCount, formatPhotoCount } = commonStrings;

function joinPresent(parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' and ');
}

export const restoreStrings = {
  title: 'Restore',
  footnote:
    'Restoring adds what is missing. It deletes nothing, and keeps any newer changes you have made here.',
  introTitle: 'Bring your memories back',
  introMessage: 'Find the folder named “Keepsake Archive”, wherever you kept your backup.',
  chooseDirectory: 'Choose the folder',
  readingTitle: 'Reading your backup',
  formatFoundSoFar: (count: number): string => `${formatMemoryCount(count)} found so far`,
  formatFound: (count: number): string => `Found ${formatMemoryCount(count)}`,
  formatFoundImages: (count: number): string =>
    `With ${formatPhotoCount(count)}, checked one by one as they come back.`,
  nothingMissing: 'Nothing in this backup is missing from this device.',
  nothingReadableMissing: 'Whatever could be read is already on this device.',
  onlyDeletedMissing: 'Only things you deleted are missing from this device.',
  newMemories: 'New to this device',
  updatedMemories: 'With newer details or photos',
  unchangedMemories: 'Already here',
  labels: 'People, tags and occasions',
  includeDeleted: 'Bring back what was deleted',
  formatDeleted: (memoryCount: number, imageCount: number): string =>
    joinPresent([
      memoryCount > 0 && formatMemoryCount(memoryCount),
      imageCount > 0 && formatPhotoCount(imageCount),
    ]),
  restore: 'Restore now',
  runningTitle: 'Restoring',
  stopped: 'Stopping. Whatever is already restored stays.',
  completeTitle: 'Your memories are back',
  partialTitle: 'Restored what could be read',
  formatResult: (addedCount: number, updatedCount: number): string =>
    `${
      joinPresent([
        addedCount > 0 && `${formatMemoryCount(addedCount)} added`,
        updatedCount > 0 && `${formatMemoryCount(updatedCount)} updated`,
      ]) || 'Nothing was added'
    }.`,
  openGallery: 'Open Gallery',
  readFailedTitle: 'That can’t be restored',
  nothingChanged: 'Nothing on this device was changed.',
  restoreFailedTitle: 'The restore didn’t finish',
};
