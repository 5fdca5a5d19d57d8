import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatMemoryDate } from '@/features/memories/utils/memoryDate';
import { validateDetails } from '@/features/memories/utils/validateDetails';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { FieldError } from '@/shared/components/FieldError';
import { PillButton } from '@/shared/components/PillButton';
import { SegmentedTabs } from '@/shared/components/SegmentedTabs';
import { Sheet } from '@/shared/components/Sheet';
import { useLayout } from '@/shared/hooks/useLayout';
import { commonStrings } from '@/shared/strings/common';
import { pickerStrings } from '@/shared/strings/pickers';
import { MAX_BAR_FONT_SCALE, spacing } from '@/shared/theme/tokens';

import { useToday } from '../../hooks/useToday';
import {
  createPickerState,
  getPickedDate,
  selectCell,
  selectPrecision,
  type DatePickerState,
} from '../../utils/datePicker';
import { DateGrid } from './DateGrid';
import { DatePageHeader } from './DatePageHeader';

const strings = pickerStrings.date;
const PRECISION_OPTIONS = (['day', 'month', 'year'] as const).map((value) => ({
  value,
  label: strings.precisions[value],
}));

interface DatePickerSheetProps {
  visible: boolean;
  date: string | null;
  /** Receives null for "I don’t know". The caller closes the sheet. */
  onDone: (date: string | null) => void;
  onCancel: () => void;
}

export function DatePickerSheet({
  visible,
  date,
  onDone,
  onCancel,
}: DatePickerSheetProps): ReactNode {
  const today = useToday();
  const { isShortWindow } = useLayout();
  const [editedState, setEditedState] = useState<DatePickerState | null>(null);
  const state = editedState ?? createPickerState(date, today);
  const pickedDate = getPickedDate(state);
  const error = validateDetails({ memoryDate: pickedDate }, today).memoryDate;

  const doneAction = {
    label: commonStrings.done,
    disabled: pickedDate === null || error !== undefined,
    onPress: () => onDone(pickedDate),
  };
  const clearAction = { label: strings.unknown, onPress: () => onDone(null) };

  const footer = (
    <>
      <DateSummary date={pickedDate} error={error} />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          {...clearAction}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.button}
        />
        {!isShortWindow && (
          <Button
            {...doneAction}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.button}
          />
        )}
      </View>
    </>
  );

  return (
    <Sheet
      visible={visible}
      title={strings.title}
      action={
        <>
          <Chip
            label={strings.today}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            onPress={() => onDone(today)}
          />
          {isShortWindow && <PillButton {...doneAction} />}
        </>
      }
      footer={!isShortWindow && footer}
      onClose={onCancel}
      onDismissed={() => setEditedState(null)}
    >
      <SegmentedTabs
        options={PRECISION_OPTIONS}
        value={state.precision}
        onChange={(precision) => setEditedState(selectPrecision(state, precision))}
      />
      <DatePageHeader state={state} today={today} onChange={setEditedState} />
      <DateGrid
        state={state}
        today={today}
        onSelect={(cellDate) => setEditedState(selectCell(state, cellDate))}
      />
      {isShortWindow && <View style={styles.inlineFooter}>{footer}</View>}
    </Sheet>
  );
}

function DateSummary({ date, error }: { date: string | null; error?: string }): ReactNode {
  if (error !== undefined) return <FieldError message={error} />;
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={styles.summary}
    >
      {date === null ? strings.hint : formatMemoryDate(date, 'long')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Matches the height of FieldError, so that the grid does not move when one replaces the other.
  summary: { paddingTop: 2 },
  inlineFooter: { gap: spacing.xs, paddingTop: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.xs },
  button: { flex: 1, paddingHorizontal: spacing.xxs },
});
