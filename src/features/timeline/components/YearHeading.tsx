import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PlayMontageButton } from '@/features/montage';
import { AppPressable } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { useLayout } from '@/shared/hooks/useLayout';
import { timelineStrings } from '@/shared/strings/timeline';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { sizes, spacing } from '@/shared/theme/tokens';

interface YearHeadingProps {
  year: string;
  /** True for the copy at the top of the screen, which screen readers skip. */
  isPinned: boolean;
  onPress: () => void;
}

export function YearHeading({ year, isPinned, onPress }: YearHeadingProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { isLargeText } = useLayout();

  return (
    <View aria-hidden={isPinned} style={[styles.row, isLargeText && styles.iconRow]}>
      <AppPressable
        aria-label={timelineStrings.formatYearHeading(year)}
        onPress={onPress}
        style={styles.button}
      >
        <AppText role="heading" variant="headline" maxFontSizeMultiplier={1.5} style={styles.year}>
          {year}
        </AppText>
        {isPinned && <Icon icon={ChevronDown} size={16} color="textSecondary" />}
      </AppPressable>
      <View style={styles.rule} />
      <PlayMontageButton
        query={{ period: year, order: 'timeline' }}
        title={year}
        variant={isLargeText ? 'icon' : 'pill'}
      />
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: 2,
    backgroundColor: colors.background,
  },
  // Aligns the play icon with those of the month headings.
  iconRow: { paddingRight: 10 },
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
  // Newsreader's digits sit above the centre of the line box.
  year: { paddingTop: spacing.xxs },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
