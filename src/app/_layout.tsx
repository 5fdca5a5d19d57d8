import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { RecognitionProvider } from '@/features/recognition';
import { InterfaceProviders } from '@/features/startup';

export { RecoveryScreen as ErrorBoundary } from '@/features/startup';

/** A screen that a link opens has the tabs under it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <InterfaceProviders>
      <RecognitionProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen
            name="add"
            options={{
              presentation: 'transparentModal',
              animation: 'none',
              contentStyle: { backgroundColor: 'transparent' },
            }}
          />
          <Stack.Screen name="viewer" options={{ animation: 'fade' }} />
          <Stack.Screen name="montage" options={{ animation: 'fade' }} />
        </Stack>
      </RecognitionProvider>
    </InterfaceProviders>
  );
}
