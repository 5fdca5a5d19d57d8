import { useEffect, useEffectEvent } from 'react';

import { subscribeToAppState } from '@/shared/utils/subscribeToAppState';

/** Calls `onForeground` each time that the user returns to the app. */
export function useOnForeground(onForeground: () => void): void {
  const handleForeground = useEffectEvent(onForeground);

  useEffect(
    () =>
      subscribeToAppState((appState) => {
        if (appState === 'active') handleForeground();
      }),
    [],
  );
}
