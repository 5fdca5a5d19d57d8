import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useStyles } from '../theme/themedStyles';
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../theme/tokens';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';

interface PillButtonProps extends Omit<AppPressableProps, 'children'> {
  label: string;
}

/** The filled confirming action of a navigation bar or a sheet, such as Next or Done. */
export function PillButton({ label, style, ...pressableProps }: PillButtonProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <AppPressable aria-label={label} {...pressableProps} style={[styles.target, style]}>
      <View style={styles.pill}>
        <AppText variant="button" color="onPrimary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {label}
        </AppText>
      </View>
    </AppPressable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
