import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useServices } from '@/lib/services/ServicesContext';
import { useSetting } from '@/lib/settings/useSetting';
import { ToastProvider } from '@/shared/components/ToastProvider';
import { ThemeProvider } from '@/shared/theme/ThemeProvider';

export function InterfaceProviders({ children }: { children: ReactNode }): ReactNode {
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { setNativeAppearance } = useServices();

  // Alerts, keyboards and pickers follow the native appearance, not the theme.
  useEffect(() => setNativeAppearance(appearance), [setNativeAppearance, appearance]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider scheme={appearance === 'system' ? systemScheme : appearance}>
          <ToastProvider>{children}</ToastProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
