import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';

import { themeColors } from './colors';
import { ThemeContext } from './ThemeContext';

interface ThemeProviderProps {
  scheme: 'light' | 'dark';
  children: ReactNode;
}

/** Applies `scheme` to components, navigators, the status bar and the root view. */
export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactNode {
  const { background, border, primary, textPrimary } = themeColors[scheme];
  const isDark = scheme === 'dark';
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      background,
      border,
      primary,
      card: background,
      text: textPrimary,
    },
  };

  // The root view shows behind the screens while the device rotates.
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ThemeContext value={scheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </ThemeContext>
  );
}
