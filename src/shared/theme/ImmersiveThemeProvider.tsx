import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { ThemeContext } from './ThemeContext';

/** Wraps a screen that is dark in both colour schemes. */
export function ImmersiveThemeProvider({ children }: { children: ReactNode }): ReactNode {
  // A covered screen stays mounted, so it must release the status bar when it loses focus.
  const isFocused = useIsFocused();

  return (
    <ThemeContext value="immersive">
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeContext>
  );
}
