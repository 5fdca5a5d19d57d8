import { useEffect, useRef } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

const IDLE_TIMEOUT_MS = 500;

interface ScrollActivity {
  /** For AddButton. It is a shared value, so that scrolling renders nothing again. */
  isScrolling: SharedValue<boolean>;
  /** For the list's `onScroll`. */
  onScroll: () => void;
}

export function useScrollActivity(): ScrollActivity {
  const isScrolling = useSharedValue(false);
  const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(idleTimer.current), []);

  function handleScroll(): void {
    isScrolling.set(true);
    clearTimeout(idleTimer.current);
    idleTimer.current = setTimeout(() => isScrolling.set(false), IDLE_TIMEOUT_MS);
  }

  return { isScrolling, onScroll: handleScroll };
}
