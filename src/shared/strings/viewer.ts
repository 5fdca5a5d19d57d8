export const viewerStrings = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  missingTitle: 'These photos are no longer here',
  missingMessage: 'The memory may have been deleted on another device.',
};
