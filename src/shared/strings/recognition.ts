import { commonStrings } from './common';

export const recognitionStrings = {
  title: 'What it says',
  statuses: {
    edited: 'Edited by you',
    reading: 'Reading the photos…',
    waiting: 'Waiting for the photos to arrive',
    failed: 'The photos couldn’t be read',
    partlyFailed: 'Some photos couldn’t be read',
    empty: 'No words found in the photos',
    recognized: 'Read from the photos',
  },
  editText: 'Edit text',
  typeText: 'Type it in',
  retry: 'Retry',
  fieldLabel: 'Words on this keepsake',
  placeholder: 'Type the words, and you can search for them later.',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you typed hasn’t been saved.',
  readAgain: 'Read the photos again',
  replaceTitle: 'Replace your text?',
  replaceMessage: 'What you typed will be replaced with the words read from the photos.',
  replace: 'Replace',
  rerun: 'Re-run text recognition',
  rerunTitle: 'Read every photo again?',
  rerunMessage: 'It happens on this device while the app is open, and you can carry on as usual.',
  rerunConfirm: 'Re-run',
  keepEdits: 'Keep my edits',
  replaceEdits: 'Replace my edits',
  rerunFinished: 'Every photo has been read',
  noPhotos: 'No photos to read yet',
  paused: 'Text recognition has paused. It will try again later.',
  pausedForSpace: 'Text recognition has paused until there is more space on this device.',
  progressLabel: 'Photos read',
  formatEditedWarning: (memoryCount: number): string =>
    `You’ve edited the text of ${commonStrings.formatMemoryCount(memoryCount)}. Keep those edits, or replace them with what is read?`,
  formatRemaining: (photoCount: number): string =>
    `Reading… ${commonStrings.formatPhotoCount(photoCount)} to go`,
  formatFailed: (photoCount: number): string =>
    `${commonStrings.formatPhotoCount(photoCount)} couldn’t be read`,
  formatTooLong: (maxLength: number): string =>
    `Keep it to ${commonStrings.formatCount(maxLength, 'character', 'characters')} or fewer.`,
};
