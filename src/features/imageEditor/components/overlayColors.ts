/** Drawn over the photo, so they do not follow the theme. */
export const overlayColors = {
  line: '#FFFFFF',
  lineShadow: 'rgba(18, 23, 30, 0.45)',
  guide: 'rgba(160, 160, 160, 0.55)',
  knob: 'rgba(255, 255, 255, 0.3)',
  scrim: 'rgba(18, 23, 30, 0.6)',
};
