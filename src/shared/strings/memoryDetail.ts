export const memoryDetailStrings = {
  paneLabel: 'Memory details',
  viewFullScreen: 'View full screen',
  deleteMemory: 'Delete memory',
  deleteMessage:
    'Its photos and details will be deleted for good, here and on any device that you sync with.',
  removeExample: 'Remove example',
  loadErrorTitle: 'This memory didn’t open',
  missingTitle: 'This memory has gone',
  missingMessage: 'It was deleted, here or on another of your devices.',
  noImagesTitle: 'This memory has no photos',
  noImagesMessage:
    'They were deleted on different devices. The details are safe: add a photo, or delete the memory.',
  tooManyImagesTitle: 'This memory has too many photos',
  editMemory: 'Edit memory',
  formatTooManyImages: (imageCount: number, maxCount: number): string =>
    `Photos were added on different devices, and all ${imageCount} were kept. Remove ${imageCount - maxCount} to bring it back to ${maxCount}.`,
  formatDeleteTitle: (title: string): string => `Delete “${title}”?`,
  formatOccasionHint: (name: string): string => `Shows every ${name} memory`,
  formatAdded: (date: string): string => `Added ${date}`,
  formatEnlargeImage: (imageLabel: string): string => `Enlarge ${imageLabel}`,
};
