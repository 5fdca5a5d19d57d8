export const captureStrings = {
  steps: {
    front: { title: 'Start with the front', hint: 'Lay it flat and fit it in the outline' },
    inside: { title: 'Anything inside?', hint: 'Fit both pages in the outline, or tap Skip' },
    back: { title: 'Anything on the back?', hint: 'Turn it over, or tap Skip' },
    extra: { title: 'Anything else?', hint: 'Add close-ups, the envelope or more pages' },
  },
  takePhoto: 'Take photo',
  skip: 'Skip',
  nextItem: 'Next item',
  retake: 'Retake',
  remove: 'Remove',
  retakeStep: { title: 'Take it again', hint: 'The new photo replaces the old one' },
  fullTitle: 'That’s a full set',
  turnLightOn: 'Turn the light on',
  turnLightOff: 'Turn the light off',
  turnOutline: 'Turn the outline',
  batch: 'Several keepsakes',
  captureFailed: 'That photo didn’t work. Please try again.',
  asking: {
    title: 'May we use the camera?',
    message: 'It’s only for photographing your keepsakes.',
  },
  allowCamera: 'Continue',
  denied: {
    title: 'The camera is turned off',
    message:
      'Allow camera access in Settings to photograph your keepsakes. You can still add photos you already have.',
  },
  unavailable: {
    title: 'The camera didn’t start',
    message:
      'This device may have no camera, or another app may be using it. You can still add photos you already have.',
  },
  formatZoom: (factor: number): string => `${factor}×`,
  formatZoomLabel: (factor: number): string => `Zoom, ${factor}×`,
};
