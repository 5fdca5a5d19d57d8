import type { ReactNode } from 'react';

import type { ColorName } from '../theme/colors';
import { createThemedStyles, useStyles } from '../theme/themedStyles';
import { radii, sizes } from '../theme/tokens';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { Icon, type IconComponent } from './Icon';

interface IconButtonProps extends Omit<AppPressableProps, 'children'> {
  icon: IconComponent;
  /** The accessibility label. */
  label: string;
  variant?: 'plain' | 'muted' | 'filled';
  color?: ColorName;
  /** Diameter of the button, in points. */
  size?: number;
  iconSize?: number;
  isIconFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size,
  iconSize,
  isIconFilled,
  style,
  ...pressableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles(themedStyles);
  const diameter = size ?? sizes.touchTarget;
  const defaultColor = variant === 'filled' ? 'onPrimary' : 'textPrimary';

  return (
    <AppPressable
      aria-label={label}
      {...pressableProps}
      style={[styles.button, styles[variant], { width: diameter, height: diameter }, style]}
    >
      <Icon icon={icon} size={iconSize} color={color ?? defaultColor} isFilled={isIconFilled} />
    </AppPressable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  plain: { backgroundColor: 'transparent' },
  muted: { backgroundColor: colors.surfaceMuted },
  filled: { backgroundColor: colors.primary },
}));
