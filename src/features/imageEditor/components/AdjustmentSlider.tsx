import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { MAX_ADJUSTMENT } from '@/features/images/schema';
import type { Adjustments } from '@/features/images/types';
import { useElementSize } from '@/shared/hooks/useElementSize';
import { imageEditorStrings } from '@/shared/strings/imageEditor';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { radii, sizes } from '@/shared/theme/tokens';

import { THUMB_SIZE, useSliderGesture } from '../hooks/useSliderGesture';

const ACCESSIBILITY_STEP = 10;
const TRACK_HEIGHT = 4;

interface AdjustmentSliderProps {
  name: keyof Adjustments;
  value: number;
  adjustments: SharedValue<Adjustments>;
  onSlide: (value: number) => void;
  onRelease: (value: number) => void;
}

/** A slider that fills from its centre, which the platform's slider cannot. */
export function AdjustmentSlider({
  name,
  value,
  adjustments,
  onSlide,
  onRelease,
}: AdjustmentSliderProps): ReactNode {
  const styles = useStyles(themedStyles);
  const [{ width }, handleLayout] = useElementSize({ width: 200, height: sizes.touchTarget });
  const halfLength = (width - THUMB_SIZE) / 2;
  const pan = useSliderGesture({ name, adjustments, halfLength, onSlide, onRelease });

  const offset = useDerivedValue(() => (adjustments.get()[name] / MAX_ADJUSTMENT) * halfLength);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const fillStyle = useAnimatedStyle(() => ({
    width: Math.abs(offset.get()),
    transform: [{ translateX: offset.get() / 2 }],
  }));

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    onRelease(clamp(value + step, -MAX_ADJUSTMENT, MAX_ADJUSTMENT));
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={imageEditorStrings.adjust.names[name]}
        aria-valuemin={-MAX_ADJUSTMENT}
        aria-valuemax={MAX_ADJUSTMENT}
        aria-valuenow={value}
        aria-valuetext={imageEditorStrings.adjust.formatValue(value)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAction}
        onLayout={handleLayout}
        style={styles.slider}
      >
        <View style={styles.track} />
        <Animated.View style={[styles.fill, fillStyle]} />
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  slider: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  track: {
    alignSelf: 'stretch',
    height: TRACK_HEIGHT,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { position: 'absolute', height: TRACK_HEIGHT, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
