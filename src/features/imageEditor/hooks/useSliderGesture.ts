import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_ADJUSTMENT } from '@/features/images/schema';
import type { Adjustments } from '@/features/images/types';

export const THUMB_SIZE = 24;
const GRAB_RADIUS = 22;
// Within this many points of the centre, the thumb snaps to 0.
const DETENT_RADIUS = 4;

interface SliderGestureOptions {
  name: keyof Adjustments;
  adjustments: SharedValue<Adjustments>;
  /** The distance from the centre of the track to either end. */
  halfLength: number;
  onSlide: (value: number) => void;
  onRelease: (value: number) => void;
}

/** Sets one of `adjustments` on the UI thread as the finger moves. */
export function useSliderGesture({
  name,
  adjustments,
  halfLength,
  onSlide,
  onRelease,
}: SliderGestureOptions): PanGesture {
  const centerX = halfLength + THUMB_SIZE / 2;
  const grabOffset = useSharedValue(0);

  function slideTo(touchX: number): void {
    'worklet';
    const offset = clamp(touchX - grabOffset.get() - centerX, -halfLength, halfLength);
    const value =
      Math.abs(offset) <= DETENT_RADIUS ? 0 : Math.round((offset / halfLength) * MAX_ADJUSTMENT);
    if (value === adjustments.get()[name]) return;
    adjustments.set({ ...adjustments.get(), [name]: value });
    scheduleOnRN(onSlide, value);
  }

  return Gesture.Pan()
    .minDistance(0)
    .onBegin(({ x }) => {
      const thumbX = centerX + (adjustments.get()[name] / MAX_ADJUSTMENT) * halfLength;
      // A touch on the thumb drags it without a jump. A touch on the track moves it there.
      grabOffset.set(Math.abs(x - thumbX) <= GRAB_RADIUS ? x - thumbX : 0);
      slideTo(x);
    })
    .onUpdate(({ x }) => slideTo(x))
    .onFinalize(() => scheduleOnRN(onRelease, adjustments.get()[name]));
}
