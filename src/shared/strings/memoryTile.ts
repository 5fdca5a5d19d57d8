export const memoryTileStrings = {
  example: 'Example',
  noPhotos: 'No photos',
};
