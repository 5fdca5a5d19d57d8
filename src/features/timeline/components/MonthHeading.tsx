import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatMemoryDate } from '@/features/memories/utils/memoryDate';
import { PlayMontageButton } from '@/features/montage';
import { AppText } from '@/shared/components/AppText';
import { commonStrings } from '@/shared/strings/common';
import { memoryStrings } from '@/shared/strings/memories';
import { timelineStrings } from '@/shared/strings/timeline';
import { spacing } from '@/shared/theme/tokens';

import type { TimelineSection } from '../types';

interface MonthHeadingProps {
  section: TimelineSection;
  /** Moves the play button from beside the count to the trailing edge. */
  isJustified: boolean;
}

export function MonthHeading({
  section: { period, memoryCount },
  isJustified,
}: MonthHeadingProps): ReactNode {
  const [year, month] = period.split('-');
  const isYearOnly = month === '00';
  const name = isYearOnly
    ? timelineStrings.formatYearOnly(year)
    : memoryStrings.monthNames[Number(month) - 1];
  const fullName = isYearOnly ? name : formatMemoryDate(period, 'long');

  return (
    <View style={styles.row}>
      <View style={[styles.texts, isJustified && styles.justifiedTexts]}>
        <AppText role="heading" aria-label={fullName} variant="button">
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {commonStrings.formatMemoryCount(memoryCount)}
        </AppText>
      </View>
      <PlayMontageButton query={{ period, order: 'timeline' }} title={fullName} variant="icon" />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the button's icon, rather than its touch target, with the tiles.
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  texts: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  justifiedTexts: { flexGrow: 1 },
});
