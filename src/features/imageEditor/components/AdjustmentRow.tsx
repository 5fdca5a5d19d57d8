import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Adjustments } from '@/features/images/types';
import { AppPressable } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { useLayout } from '@/shared/hooks/useLayout';
import { imageEditorStrings } from '@/shared/strings/imageEditor';
import { sizes, spacing } from '@/shared/theme/tokens';
import { playLightHaptic } from '@/shared/utils/haptics';

import { AdjustmentSlider } from './AdjustmentSlider';

const strings = imageEditorStrings.adjust;
const LABEL_WIDTH = 84;

interface AdjustmentRowProps {
  name: keyof Adjustments;
  value: number;
  adjustments: SharedValue<Adjustments>;
  onChange: (value: number) => void;
}

/** A label, a slider and its value. Tapping the value returns it to 0. */
export function AdjustmentRow({
  name,
  value,
  adjustments,
  onChange,
}: AdjustmentRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { isLargeText } = useLayout();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);

  function handleSlide(nextValue: number): void {
    setDraggedValue(nextValue);
    if (nextValue === 0) playLightHaptic();
  }

  function handleRelease(nextValue: number): void {
    onChange(nextValue);
    setDraggedValue(null);
  }

  return (
    <View testID="adjustment-row" style={[styles.row, !isLargeText && styles.inlineRow]}>
      <AppText aria-hidden style={{ minWidth: LABEL_WIDTH * fontScale }}>
        {strings.names[name]}
      </AppText>
      <View style={styles.control}>
        <AdjustmentSlider
          name={name}
          value={value}
          adjustments={adjustments}
          onSlide={handleSlide}
          onRelease={handleRelease}
        />
        <AppPressable
          aria-label={strings.formatReset(strings.names[name])}
          onPress={() => onChange(0)}
          style={[styles.resetButton, { width: sizes.touchTarget * Math.max(1, fontScale) }]}
        >
          <AppText color="textSecondary" align="right" style={styles.value}>
            {strings.formatValue(draggedValue ?? value)}
          </AppText>
        </AppPressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.page },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  // Yoga measures a row with a flexible child at the full width, so it must shrink beside the label.
  control: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
  resetButton: { justifyContent: 'center' },
  value: { fontVariant: ['tabular-nums'] },
});
