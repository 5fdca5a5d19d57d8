const lightColors = {
  background: '#F7F2E9',
  surface: '#FFFCF6',
  surfaceMuted: '#EEE6D9',
  sheet: '#F7F2E9',
  border: '#E2DACB',
  textPrimary: '#2B3D50',
  textSecondary: '#55687B',
  primary: '#2B3D50',
  onPrimary: '#FFFCF6',
  treasured: '#A8473A',
  highlight: '#F3DDB0',
  error: '#B3261E',
  switchTrack: '#2B3D50',
  progressTrack: '#E2DACB',
  backdrop: 'rgba(24, 33, 44, 0.45)',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
  background: '#191D23',
  surface: '#232830',
  surfaceMuted: '#2D333C',
  sheet: '#1F242C',
  border: '#343B45',
  textPrimary: '#ECE7DD',
  textSecondary: '#A5AFBA',
  primary: '#ECE7DD',
  onPrimary: '#191D23',
  treasured: '#E79384',
  highlight: '#5A4826',
  error: '#F2B8B5',
  switchTrack: '#7189A3',
  // Translucent, so that it also shows on the montage's tinted background.
  progressTrack: 'rgba(236, 231, 221, 0.18)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

/** `immersive` is for the screens that are dark in both colour schemes, such as the camera. */
export const themeColors = {
  light: lightColors,
  dark: darkColors,
  immersive: { ...darkColors, background: '#12171E' },
};

export type ThemeName = keyof typeof themeColors;
