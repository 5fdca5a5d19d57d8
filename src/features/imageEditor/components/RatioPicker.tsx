import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { SegmentedTabs } from '@/shared/components/SegmentedTabs';
import { imageEditorStrings } from '@/shared/strings/imageEditor';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { MAX_BAR_FONT_SCALE, radii, spacing } from '@/shared/theme/tokens';

import type { Orientation, RatioName } from '../types';
import { CROP_RATIOS } from '../utils/cropEdits';

const RATIO_NAMES = Object.keys(CROP_RATIOS) as RatioName[];
const SHAPE_SHORT_EDGE = 26;
const ORIENTATION_OPTIONS = [
  { value: 'portrait', label: imageEditorStrings.crop.portrait },
  { value: 'landscape', label: imageEditorStrings.crop.landscape },
] as const;

interface RatioPickerProps {
  selectedName: RatioName | null;
  cropOrientation: Orientation;
  onSelect: (ratioName: RatioName, orientation: Orientation) => void;
}

export function RatioPicker({
  selectedName,
  cropOrientation,
  onSelect,
}: RatioPickerProps): ReactNode {
  const styles = useStyles(themedStyles);
  const [orientation, setOrientation] = useState(cropOrientation);
  const longDimension = orientation === 'portrait' ? 'height' : 'width';

  return (
    <>
      <SegmentedTabs options={ORIENTATION_OPTIONS} value={orientation} onChange={setOrientation} />
      <View role="radiogroup" style={styles.options}>
        {RATIO_NAMES.map((name) => {
          const isSelected = name === selectedName && orientation === cropOrientation;
          return (
            <AppPressable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onSelect(name, orientation)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <View style={styles.shapeSlot}>
                <View
                  style={[styles.shape, { [longDimension]: SHAPE_SHORT_EDGE * CROP_RATIOS[name] }]}
                />
              </View>
              <AppText variant="captionMedium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {name}
              </AppText>
            </AppPressable>
          );
        })}
      </View>
    </>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', gap: spacing.xxs, paddingVertical: spacing.md },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  selectedOption: { backgroundColor: colors.surfaceMuted },
  shapeSlot: { height: 40, justifyContent: 'center' },
  shape: {
    width: SHAPE_SHORT_EDGE,
    height: SHAPE_SHORT_EDGE,
    borderRadius: radii.keepsake,
    borderWidth: 1.5,
    borderColor: colors.textPrimary,
  },
}));
