import { use } from 'react';
import { StyleSheet } from 'react-native';

import { themeColors, type ThemeColors, type ThemeName } from './colors';
import { ThemeContext } from './ThemeContext';

/** Builds one style sheet per theme. Call it at module level and read it with `useStyles`. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: ThemeColors) => Styles,
): Record<ThemeName, Styles> {
  return {
    light: StyleSheet.create(defineStyles(themeColors.light)),
    dark: StyleSheet.create(defineStyles(themeColors.dark)),
    immersive: StyleSheet.create(defineStyles(themeColors.immersive)),
  };
}

export function useStyles<Styles>(themedStyles: Record<ThemeName, Styles>): Styles {
  return themedStyles[use(ThemeContext)];
}
