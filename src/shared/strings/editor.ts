import { commonStrings } from './common';

const { formatCount, formatPhotoCount, formatPosition } = commonStrings;

export const editorStrings = {
  cannotAddImages: 'No more images can be added',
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
    loading: 'Getting your photos',
    chooseTitle: 'Choose your photos',
    chooseMessage: 'Pick the front first, then any other sides.',
    choosePhotos: 'Choose photos',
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
    formatPhotoLabel: (position: number): string => `Photo ${position}`,
    formatFailure: (fileName: string | null): string =>
      `${fileName ? `“${fileName}”` : 'A photo'} couldn’t be added. Please try it again.`,
    formatLeftOut: (count: number): string =>
      `${formatCount(count, 'photo was', 'photos were')} left out.`,
  },

  details: {
    newTitle: 'Details',
    editTitle: 'Edit memory',
    title: 'Title',
    titlePlaceholder: 'What is it?',
    notes: 'Notes',
    notesPlaceholder: 'What’s the story behind it?',
    images: 'Images',
    editImages: 'Edit images',
    saveNew: 'Save memory',
    saveChanges: 'Save changes',
    saving: 'Saving your memory',
    saveFailed: 'It isn’t saved yet. Your photos and details are still here.',
    draftNotStored: 'Your latest changes will be lost if the app closes.',
    savedAsNew: 'That memory had been deleted, so your new photos were saved as a new one.',
  },

  notice: {
    continueNew: 'Continue your draft',
    continueEdit: 'Continue your changes',
    discard: 'Discard draft',
    discardTitle: 'Discard this draft?',
    discardNewMessage: 'Its photos and details will be removed from this app for good.',
    discardEditMessage: 'The memory stays as it was last saved.',
    formatShowMore: (count: number): string =>
      `Show ${formatCount(count, 'more draft', 'more drafts')}`,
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
    keep: 'Keep draft',
  },
};
