import type { ReactNode } from 'react';

import type { MemoryDetails } from '@/features/memories/types';

import type { PickerField } from '../../types';
import { DatePickerSheet } from './DatePickerSheet';
import { LabelPickerSheet } from './LabelPickerSheet';

const NAME_LIST_FIELDS = ['senders', 'recipients', 'tags'] as const;

type PickerValues = Pick<MemoryDetails, PickerField>;

interface DetailPickersProps {
  /** The field whose picker is open. */
  field: PickerField | null;
  details: PickerValues;
  /** By default, dismissing a label picker keeps its selection. */
  cancelsOnDismiss?: boolean;
  onChange: (changes: Partial<PickerValues>) => void;
  onClose: () => void;
}

/** The people, tag, occasion and date pickers, of which at most one is open. */
export function DetailPickers({
  field,
  details,
  cancelsOnDismiss = false,
  onChange,
  onClose,
}: DetailPickersProps): ReactNode {
  const onCancel = cancelsOnDismiss ? onClose : undefined;

  function applyChanges(changes: Partial<PickerValues>): void {
    // A closing sheet still takes the second tap of a double tap.
    if (field === null) return;
    onClose();
    onChange(changes);
  }

  return (
    <>
      {NAME_LIST_FIELDS.map((listField) => (
        <LabelPickerSheet
          key={listField}
          visible={field === listField}
          field={listField}
          names={details[listField]}
          onDone={(names) => applyChanges({ [listField]: names })}
          onCancel={onCancel}
        />
      ))}
      <LabelPickerSheet
        visible={field === 'occasion'}
        field="occasion"
        names={details.occasion === null ? [] : [details.occasion]}
        onDone={([occasion = null]) => applyChanges({ occasion })}
        onCancel={onCancel}
      />
      <DatePickerSheet
        visible={field === 'memoryDate'}
        date={details.memoryDate}
        onDone={(memoryDate) => applyChanges({ memoryDate })}
        onCancel={onClose}
      />
    </>
  );
}
