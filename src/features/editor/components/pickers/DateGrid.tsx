import dayjs from 'dayjs';
import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isFutureDate } from '@/features/memories/utils/memoryDate';
import { AppText } from '@/shared/components/AppText';
import { pickerStrings } from '@/shared/strings/pickers';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '@/shared/theme/tokens';

import { isCellSelected, listPageDates, type DatePickerState } from '../../utils/datePicker';
import { DateCell } from './DateCell';

// Every month has six rows, so that the arrows stay under the finger from page to page.
const GRID_LAYOUTS = {
  day: { columnCount: 7, rowCount: 6, gap: 0 },
  month: { columnCount: 4, rowCount: 3, gap: spacing.xs },
  year: { columnCount: 4, rowCount: 3, gap: spacing.xs },
  decade: { columnCount: 5, rowCount: 3, gap: spacing.xs },
};

interface DateGridProps {
  state: DatePickerState;
  today: string;
  onSelect: (cellDate: string) => void;
}

export function DateGrid({ state, today, onSelect }: DateGridProps): ReactNode {
  const { unit, pageMonth } = state;
  const { columnCount, rowCount, gap } = GRID_LAYOUTS[unit];
  const dates = listPageDates(state, today);
  // Weeks start on Monday, and dayjs numbers Sunday 0.
  const startIndex = unit === 'day' ? (dayjs(pageMonth).day() + 6) % 7 : 0;
  const cells = range(columnCount * rowCount).map((index) => dates[index - startIndex]);

  return (
    <View style={{ gap }}>
      {unit === 'day' && <WeekdayRow />}
      {chunk(cells, columnCount).map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {row.map((date, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {date !== undefined && (
                <DateCell
                  unit={unit}
                  date={date}
                  isSelected={isCellSelected(state, date)}
                  isToday={date === today}
                  isFuture={isFutureDate(date, today)}
                  onPress={() => onSelect(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function WeekdayRow(): ReactNode {
  return (
    <View aria-hidden style={styles.row}>
      {pickerStrings.date.weekdayInitials.map((initial, index) => (
        <AppText
          key={index}
          variant="label"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.weekday}
        >
          {initial}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, height: sizes.touchTarget },
  weekday: { flex: 1, paddingBottom: spacing.xxs },
});
