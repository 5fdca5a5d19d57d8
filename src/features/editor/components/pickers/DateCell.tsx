import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import { formatMemoryDate } from '@/features/memories/utils/memoryDate';
import { AppPressable } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { pickerStrings } from '@/shared/strings/pickers';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { MAX_BAR_FONT_SCALE, radii } from '@/shared/theme/tokens';

import { getYear, type DateUnit } from '../../utils/datePicker';

const CELL_FORMATS = { day: 'D', month: 'MMM', year: 'YYYY' };

interface DateCellProps {
  unit: DateUnit;
  date: string;
  isSelected: boolean;
  isToday: boolean;
  /** A future cell is dimmed but stays enabled, so that pressing it can say why it is refused. */
  isFuture: boolean;
  onPress: () => void;
}

export function DateCell({
  unit,
  date,
  isSelected,
  isToday,
  isFuture,
  onPress,
}: DateCellProps): ReactNode {
  const styles = useStyles(themedStyles);
  const isDecade = unit === 'decade';
  const text = isDecade
    ? pickerStrings.date.formatDecade(getYear(date))
    : dayjs(date).format(CELL_FORMATS[unit]);

  return (
    <AppPressable
      role="radio"
      aria-label={isDecade ? text : formatMemoryDate(date, 'long')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.cell,
        (unit !== 'day' || isToday) && styles.outlined,
        isFuture && styles.future,
        isSelected && styles.selected,
      ]}
    >
      <AppText
        variant={isDecade ? 'captionMedium' : 'bodyMedium'}
        color={isSelected ? 'onPrimary' : 'textPrimary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {text}
      </AppText>
    </AppPressable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  future: { opacity: 0.4 },
  selected: { opacity: 1, borderColor: colors.primary, backgroundColor: colors.primary },
}));
