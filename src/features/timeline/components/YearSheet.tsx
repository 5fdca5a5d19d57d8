import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { Sheet } from '@/shared/components/Sheet';
import { useLayout } from '@/shared/hooks/useLayout';
import { commonStrings } from '@/shared/strings/common';
import { timelineStrings } from '@/shared/strings/timeline';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { radii, spacing } from '@/shared/theme/tokens';

import type { YearRow } from '../types';

interface YearSheetProps {
  visible: boolean;
  years: YearRow[];
  onSelect: (year: YearRow) => void;
  onClose: () => void;
  onDismissed: () => void;
}

export function YearSheet({ years, onSelect, ...sheetProps }: YearSheetProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { isLargeText } = useLayout();

  return (
    <Sheet {...sheetProps} title={timelineStrings.jumpToYear}>
      <View style={styles.grid}>
        {years.map((row) => (
          <View key={row.year} style={[styles.cell, isLargeText && styles.wideCell]}>
            <AppPressable
              aria-label={timelineStrings.formatYearOption(row.year, row.memoryCount)}
              onPress={() => onSelect(row)}
              style={styles.button}
            >
              <AppText variant="title">{row.year}</AppText>
              <AppText variant="small" color="textSecondary" align="center">
                {commonStrings.formatMemoryCount(row.memoryCount)}
              </AppText>
            </AppPressable>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xxs },
  cell: { width: '33.33%', padding: spacing.xxs },
  wideCell: { width: '50%' },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
