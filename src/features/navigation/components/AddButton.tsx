import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { AppPressable } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { commonStrings } from '@/shared/strings/common';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { durationsMs, MAX_BAR_FONT_SCALE, shadows, sizes, spacing } from '@/shared/theme/tokens';

const LABEL_WIDTH = 46;

/** The bottom padding that lets a list's last row scroll clear of AddButton. */
export const ADD_BUTTON_CLEARANCE = sizes.button + 2 * spacing.md;

interface AddButtonProps {
  /** From `useScrollActivity`; the button shrinks to its icon while it is true. */
  isScrolling?: SharedValue<boolean>;
}

export function AddButton({ isScrolling }: AddButtonProps): ReactNode {
  const styles = useStyles(themedStyles);
  const router = useRouter();
  const isMotionReduced = useReducedMotion();

  const animatedLabelStyle = useAnimatedStyle(() => {
    const isCollapsed = !isMotionReduced && isScrolling?.get();
    const timing = { duration: durationsMs.short };
    return {
      width: withTiming(isCollapsed ? 0 : LABEL_WIDTH, timing),
      opacity: withTiming(isCollapsed ? 0 : 1, timing),
    };
  });

  return (
    <AppPressable
      aria-label={commonStrings.add}
      onPress={() => router.navigate('/add')}
      style={styles.button}
    >
      <Icon icon={Plus} color="onPrimary" />
      <Animated.View style={[styles.labelClip, animatedLabelStyle]}>
        <AppText
          variant="button"
          color="onPrimary"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {commonStrings.add}
        </AppText>
      </Animated.View>
    </AppPressable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: spacing.page,
    bottom: spacing.md,
    height: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 15,
    borderRadius: 16,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  labelClip: { overflow: 'hidden' },
  label: { width: LABEL_WIDTH },
}));
