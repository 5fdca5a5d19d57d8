import { useLayoutEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Adjustments } from '@/features/images/types';

/** The adjustments that the canvas draws: the stored ones, except while a slider is dragged. */
export function useLiveAdjustments({
  brightness,
  contrast,
  warmth,
}: Adjustments): SharedValue<Adjustments> {
  const adjustments = useSharedValue({ brightness, contrast, warmth });

  useLayoutEffect(() => {
    adjustments.set({ brightness, contrast, warmth });
  }, [adjustments, brightness, contrast, warmth]);

  return adjustments;
}
