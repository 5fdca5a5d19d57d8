export const memoryTileStrings = {
  example: 'Example',
  loadErrorTitle: 'Your memories didn’t load',
  noPhotos: 'No photos',
};
