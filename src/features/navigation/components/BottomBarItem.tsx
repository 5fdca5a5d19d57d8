import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable, type AppPressableProps } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { Icon, type IconComponent } from '@/shared/components/Icon';
import { useLayout } from '@/shared/hooks/useLayout';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '@/shared/theme/tokens';

interface BottomBarItemProps extends Omit<AppPressableProps, 'children' | 'style'> {
  label: string;
  icon: IconComponent;
  /** Set for a tab; undefined for an action. */
  isSelected?: boolean;
}

export function BottomBarItem({
  label,
  icon,
  isSelected,
  ...pressableProps
}: BottomBarItemProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { isShortWindow } = useLayout();
  const color = isSelected === false ? 'textSecondary' : 'textPrimary';

  return (
    <AppPressable
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      {...pressableProps}
      style={[styles.item, isShortWindow && styles.inlineItem]}
    >
      <View
        style={[
          styles.indicator,
          isShortWindow && styles.inlineIndicator,
          isSelected && styles.selectedIndicator,
        ]}
      >
        <Icon icon={icon} color={color} />
      </View>
      <AppText
        variant={isSelected ? 'smallStrong' : 'small'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  item: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingTop: spacing.xs,
  },
  inlineItem: { flexDirection: 'row' },
  indicator: {
    width: 54,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: colors.background,
  },
  inlineIndicator: { width: 36, height: 36, borderRadius: 18 },
  selectedIndicator: { backgroundColor: colors.surfaceMuted },
}));
