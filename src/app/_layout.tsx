import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { RecognitionProvider } from '@/features/recognition';
import { InterfaceProviders } from '@/features/startup';

export { RecoveryScreen as ErrorBoundary } from '@/features/startup';

/** A screen that a link opens has the tabs under it. */
export const unstable_settings = { anchor: '(tabs)' };

// From iOS 26 a swipe anywhere goes back, which would take over the swipe to the previous image.
const IMAGE_SCREEN_OPTIONS = { animation: 'fade', fullScreenGestureEnabled: false } as const;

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
          <Stack.Screen name="viewer" options={IMAGE_SCREEN_OPTIONS} />
          <Stack.Screen name="montage" options={IMAGE_SCREEN_OPTIONS} />
        </Stack>
      </RecognitionProvider>
    </InterfaceProviders>
  );
}
