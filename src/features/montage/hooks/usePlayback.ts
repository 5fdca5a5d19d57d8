import { useEffect, useState } from 'react';

import { useServices } from '@/lib/services/ServicesContext';
import { useIsAppActive } from '@/shared/hooks/useIsAppActive';

interface PlaybackOptions {
  slideCount: number;
  seconds: number;
  /** Stops the timer without changing `isPaused`. */
  isSuspended: boolean;
}

export interface Playback {
  slideIndex: number;
  isPaused: boolean;
  hasEnded: boolean;
  /** Starts the current slide's time. */
  markSlideVisible: () => void;
  togglePause: () => void;
  showPrevious: () => void;
  showNext: () => void;
  replay: () => void;
}

export function usePlayback({ slideCount, seconds, isSuspended }: PlaybackOptions): Playback {
  const { keepScreenAwake } = useServices();
  const isAppActive = useIsAppActive();
  // Position slideCount is the end, where the last slide stays on screen.
  const [position, setPosition] = useState(0);
  const [visibleIndex, setVisibleIndex] = useState<number | null>(null);
  const [isPaused, setIsPaused] = useState(false);

  const slideIndex = Math.min(position, slideCount - 1);
  const hasEnded = position >= slideCount;
  const isPlaying = isAppActive && !isPaused && !isSuspended && !hasEnded;

  useEffect(() => (isPlaying ? keepScreenAwake() : undefined), [isPlaying, keepScreenAwake]);

  useEffect(() => {
    if (!isPlaying || visibleIndex !== slideIndex) return;
    const timer = setTimeout(() => setPosition(slideIndex + 1), seconds * 1000);
    return () => clearTimeout(timer);
  }, [isPlaying, visibleIndex, slideIndex, seconds]);

  return {
    slideIndex,
    isPaused,
    hasEnded,
    markSlideVisible: () => setVisibleIndex(slideIndex),
    togglePause: () => setIsPaused(!isPaused),
    showPrevious: () => setPosition(Math.max(slideIndex - 1, 0)),
    showNext: () => setPosition(slideIndex + 1),
    replay() {
      setPosition(0);
      setIsPaused(false);
    },
  };
}
