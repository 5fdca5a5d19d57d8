import dayjs from 'dayjs';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable, type AppPressableProps } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { pickerStrings } from '@/shared/strings/pickers';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '@/shared/theme/tokens';

import { getAdjacentPage, getDecade, getYear, type DatePickerState } from '../../utils/datePicker';

const strings = pickerStrings.date;

interface DatePageHeaderProps {
  state: DatePickerState;
  today: string;
  onChange: (state: DatePickerState) => void;
}

/** Names the visible page. The arrows step one page; the month and year open a coarser grid. */
export function DatePageHeader({ state, today, onChange }: DatePageHeaderProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { unit, pageMonth } = state;
  const previousPage = getAdjacentPage(state, -1, today);
  const nextPage = getAdjacentPage(state, 1, today);
  const yearText =
    unit === 'year' ? strings.formatDecade(getDecade(pageMonth)) : String(getYear(pageMonth));

  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label={strings.previousPage[unit]}
        disabled={!previousPage}
        onPress={() => onChange(previousPage ?? state)}
      />
      <View style={styles.titles}>
        {unit === 'day' && (
          <PeriodButton
            text={dayjs(pageMonth).format('MMM')}
            aria-label={strings.formatChangeMonth(dayjs(pageMonth).format('MMMM'))}
            onPress={() => onChange({ ...state, unit: 'month' })}
          />
        )}
        {unit === 'decade' ? (
          <AppText variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {strings.chooseDecade}
          </AppText>
        ) : (
          <PeriodButton
            text={yearText}
            aria-label={strings.formatChangeYear(yearText)}
            onPress={() => onChange({ ...state, unit: 'decade' })}
          />
        )}
      </View>
      <IconButton
        icon={ChevronRight}
        label={strings.nextPage[unit]}
        disabled={!nextPage}
        onPress={() => onChange(nextPage ?? state)}
      />
    </View>
  );
}

function PeriodButton({
  text,
  ...pressableProps
}: AppPressableProps & { text: string }): ReactNode {
  const styles = useStyles(themedStyles);

  return (
    <AppPressable {...pressableProps} style={styles.periodButton}>
      <AppText variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.periodText}>
        {text}
      </AppText>
      <Icon icon={ChevronDown} size={16} color="textSecondary" />
    </AppPressable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  periodButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // Newsreader's digits sit above the centre of the line box.
  periodText: { marginTop: spacing.xxs },
}));
