import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { sizes, spacing } from '../theme/tokens';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

interface TextButtonProps extends Omit<AppPressableProps, 'children'> {
  label: string;
  icon?: IconComponent;
  color?: ColorName;
  size?: 'regular' | 'small';
  maxFontSizeMultiplier?: number;
}

export function TextButton({
  label,
  icon,
  color,
  size = 'regular',
  maxFontSizeMultiplier,
  style,
  ...pressableProps
}: TextButtonProps): ReactNode {
  const isSmall = size === 'small';
  return (
    <AppPressable aria-label={label} {...pressableProps} style={[styles.button, style]}>
      {icon && <Icon icon={icon} size={isSmall ? 16 : 20} color={color} />}
      <AppText
        variant={isSmall ? 'label' : 'button'}
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
