import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useStyles } from '../theme/themedStyles';
import { radii, sizes, spacing } from '../theme/tokens';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

interface ChipProps extends Omit<AppPressableProps, 'children'> {
  /** Without a label the chip is a circle around `icon` and needs `aria-label`. */
  label?: string;
  variant?: 'outline' | 'filled' | 'muted' | 'highlight';
  /** Fills the chip and reports the state to screen readers. */
  isSelected?: boolean;
  icon?: IconComponent;
  isIconFilled?: boolean;
  trailingIcon?: IconComponent;
  maxFontSizeMultiplier?: number;
}

/** A 34-point pill button, centred in a 44-point touch target. */
export function Chip({
  label,
  variant = 'outline',
  isSelected,
  icon,
  isIconFilled,
  trailingIcon,
  maxFontSizeMultiplier,
  style,
  ...pressableProps
}: ChipProps): ReactNode {
  const styles = useStyles(themedStyles);
  const appearance = isSelected ? 'filled' : variant;
  const color = appearance === 'filled' ? 'onPrimary' : 'textPrimary';

  return (
    <AppPressable
      aria-label={label}
      aria-selected={isSelected}
      {...pressableProps}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, styles[appearance], label !== undefined && styles.labeled]}>
        {icon && (
          <Icon icon={icon} size={isIconFilled ? 12 : 15} color={color} isFilled={isIconFilled} />
        )}
        {label !== undefined && (
          <AppText
            variant="captionMedium"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
      </View>
    </AppPressable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xxs,
  },
  pill: {
    minWidth: 34,
    minHeight: 34,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  labeled: { paddingHorizontal: 13 },
  label: { flexShrink: 1 },
  outline: { borderColor: colors.border, backgroundColor: colors.surface },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  muted: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  highlight: { borderColor: colors.highlight, backgroundColor: colors.highlight },
}));
