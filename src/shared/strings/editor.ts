import { commonStrings } from './common';

const { formatCount, formatPhotoCount, formatPosition } = commonStrings;

export const editorStrings = {
  cannotAddImages: 'No more images can be added',
  exampleTakesNoImages:
    'The example can’t take new images. Add a memory of your own to keep your photos.',
  memoryDeleted: 'This memory has been deleted.',
  formatImageLimit: (limit: number): string => `A memory can hold up to ${limit} images.`,
  formatPhotoProgress: (position: number, count: number): string =>
    `Photo ${formatPosition(position, count)}`,

  source: {
    newTitle: 'Add a memory',
    existingTitle: 'Add images',
    camera: 'Camera',
    cameraHint: 'We’ll guide you: front, inside, back',
    batchCameraHint: 'One after another, without stopping',
    library: 'Photo library',
    batchLibraryHint: 'Choose many, then group them',
    batch: 'Several keepsakes in one go',
    formatLibraryHint: (count: number): string =>
      count === 1 ? 'Choose 1 photo' : `Choose up to ${count} photos`,
  },

  library: {
    opening: 'Opening your photos',
    importing: 'Adding photos',
    errorTitle: 'Your photos didn’t open',
    deniedTitle: 'Photo access is turned off',
    deniedMessage:
      'Allow photo access in Settings to add photos you already have. You can still use the camera.',
    limitedMessage: 'These are the photos you’ve shared with Keepsake Archive.',
    limitedEmptyTitle: 'No photos shared yet',
    limitedEmptyMessage: 'Choose which of your photos Keepsake Archive may see.',
    selectMore: 'Select more',
    formatAddSelected: (count: number): string =>
      count === 0 ? 'Add photos' : `Add ${formatPhotoCount(count)}`,
    formatSelectionLimit: (limit: number): string =>
      `You can choose up to ${formatPhotoCount(limit)}.`,
    formatAddedTitle: (count: number): string =>
      count === 0 ? 'No photos were added' : `${formatPhotoCount(count)} added`,
    formatUnnamedPhoto: (position: number): string => `Photo ${position}`,
    formatFailure: (names: string[], reason: string): string => `${names.join(', ')}: ${reason}`,
    formatLeftOut: (count: number): string =>
      `${formatCount(count, 'photo was', 'photos were')} left out.`,
  },

  leave: {
    newPrompt: {
      title: 'Keep this draft?',
      message:
        'You can finish it later from the Gallery. Discarding removes its photos from this app.',
    },
    editPrompt: {
      title: 'Keep your changes?',
      message: 'They aren’t saved yet. You can finish them later from the Gallery.',
    },
    stay: 'Carry on editing',
    discard: 'Discard',
    keep: 'Keep draft',
  },
};
