import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useGoBack } from '../hooks/useGoBack';
import { useLayout } from '../hooks/useLayout';
import { commonStrings } from '../strings/common';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../theme/tokens';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BackButtonProps {
  /** The name of the previous screen. */
  label?: string;
  onPress?: () => void;
}

export function BackButton({ label, onPress }: BackButtonProps): ReactNode {
  const goBack = useGoBack();
  const { isLargeText } = useLayout();

  return (
    <AppPressable
      aria-label={label ? commonStrings.formatBackTo(label) : commonStrings.back}
      onPress={onPress ?? goBack}
      style={styles.button}
    >
      <Icon icon={ChevronLeft} size={26} />
      {!isLargeText && (
        <AppText
          variant="bodyMedium"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {label ?? commonStrings.back}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
  },
  label: { flexShrink: 1 },
});
