import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs, spacing } from '../theme/tokens';
import { useLayout } from './useLayout';

const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 900;
const timing = { duration: durationsMs.medium, easing: Easing.out(Easing.cubic) };

interface SheetMotion {
  dragGesture: PanGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
}

/** Slides a sheet in and out with `visible`, and calls `onClose` after a downward drag. */
export function useSheetMotion(visible: boolean, onClose: () => void): SheetMotion {
  const { isTablet } = useLayout();
  const { height } = useWindowDimensions();
  const hiddenOffset = isTablet ? spacing.xl : height / 2;
  const slideOffset = useSharedValue(hiddenOffset);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    slideOffset.set(withTiming(visible ? 0 : hiddenOffset, timing));
  }, [visible, hiddenOffset, slideOffset]);

  const dragGesture = Gesture.Pan()
    .enabled(!isTablet)
    .activeOffsetY(spacing.xs)
    .onUpdate((event) => {
      dragOffset.set(Math.max(0, event.translationY));
    })
    .onEnd((event) => {
      // dragOffset always returns to 0, because onClose may leave the sheet open.
      dragOffset.set(withTiming(0, timing));
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onClose);
      }
    });

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: slideOffset.get() + dragOffset.get() }],
  }));

  return { dragGesture, animatedStyle };
}
