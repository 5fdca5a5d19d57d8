import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { createThemedStyles, useStyles } from '../theme/themedStyles';
import { radii, sizes, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

const labelColors = { primary: 'onPrimary', secondary: 'textPrimary' } as const;

interface ButtonProps extends Omit<AppPressableProps, 'children'> {
  label: string;
  variant?: keyof typeof labelColors;
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  maxFontSizeMultiplier,
  disabled,
  style,
  ...pressableProps
}: ButtonProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { colors } = useTheme();
  const labelColor = labelColors[variant];

  return (
    <AppPressable
      aria-label={label}
      aria-busy={isBusy}
      {...pressableProps}
      disabled={isBusy || disabled}
      style={[styles.button, variant === 'primary' && styles.primary, isBusy && styles.busy, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isBusy && icon && <Icon icon={icon} size={20} color={labelColor} />}
      <AppText
        variant="button"
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  primary: { borderColor: colors.primary, backgroundColor: colors.primary },
  busy: { opacity: 0.85 },
  label: { flexShrink: 1 },
}));
