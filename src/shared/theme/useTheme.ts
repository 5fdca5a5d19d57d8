import { use } from 'react';

import { themeColors, type ThemeColors } from './colors';
import { ThemeContext } from './ThemeContext';

interface Theme {
  colors: ThemeColors;
  scheme: 'light' | 'dark';
}

export function useTheme(): Theme {
  const themeName = use(ThemeContext);
  return { colors: themeColors[themeName], scheme: themeName === 'light' ? 'light' : 'dark' };
}
