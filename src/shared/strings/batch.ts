import { commonStrings } from './common';

const formatKeepsakeCount = (count: number): string =>
  commonStrings.formatCount(count, 'keepsake', 'keepsakes');

export const batchStrings = {
  details: {
    open: 'Details',
    title: 'About this keepsake',
    pinHint: 'Keeps it for the next keepsakes',
    formatPin: (label: string): string => `Pin ${label}`,
  },

  saving: 'Saving your keepsakes',
  saveFailedTitle: 'A keepsake isn’t saved yet',
  photosKept: 'Its photos are kept as a draft in Gallery.',
  formatReviewLink: (savedCount: number): string => `${savedCount} saved · Review`,

  import: {
    title: 'Several keepsakes',
    question: 'How many photos of each?',
    formatKeepsake: (position: number): string => `Keepsake ${position}`,
    formatGroupSize: (position: number, photoCount: number): string =>
      `${commonStrings.formatPhotoCount(photoCount)} in keepsake ${position}`,
    formatSave: (count: number): string => `Save ${formatKeepsakeCount(count)}`,
    formatLimit: (limit: number): string =>
      `Only the first ${limit} photos are used. Add the rest in another go.`,
    formatSaved: (savedCount: number, count: number): string =>
      `${savedCount} of ${formatKeepsakeCount(count)} saved`,
    remainder: 'The other photos are still in your photo library.',
  },

  review: {
    title: 'Review',
    camera: 'Camera',
    titleField: 'What’s on the front?',
    blurred: 'Blurry? Retake',
    emptyTitle: 'Nothing to review',
    emptyMessage: 'These memories are no longer in your archive.',
    backupTitle: 'Back up before the paper goes?',
    notNow: 'Not now',
    formatIntroduction: (count: number): string =>
      `${count} saved. Have a look before the paper goes.`,
    formatUnprotected: (count: number): string =>
      `${commonStrings.formatCount(count, 'new memory is', 'new memories are')} only on this device.`,
  },
};
