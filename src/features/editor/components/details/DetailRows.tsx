import { Fragment, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { MemoryDetails } from '@/features/memories/types';
import { FieldError } from '@/shared/components/FieldError';
import { pickerStrings } from '@/shared/strings/pickers';

import { PICKER_FIELDS } from '../../schema';
import type { DetailErrors, PickerField } from '../../types';
import { DetailPickers } from '../pickers/DetailPickers';
import { DateRow } from './DateRow';
import { NameListRow } from './NameListRow';
import { ValueRow } from './ValueRow';

interface DetailRowsProps {
  details: MemoryDetails;
  errors: DetailErrors;
  onChange: (changes: Partial<MemoryDetails>) => void;
}

/** The From, To, Occasion, Date and Tags rows, with their pickers. */
export function DetailRows({ details, errors, onChange }: DetailRowsProps): ReactNode {
  const [openField, setOpenField] = useState<PickerField | null>(null);

  function renderRow(field: PickerField): ReactNode {
    function openPicker(): void {
      Keyboard.dismiss();
      setOpenField(field);
    }

    if (field === 'occasion') {
      const { label, add } = pickerStrings.fields.occasion;
      return (
        <ValueRow
          label={label}
          value={details.occasion ?? add}
          isPlaceholder={details.occasion === null}
          onPress={openPicker}
        />
      );
    }
    if (field === 'memoryDate') {
      return (
        <DateRow
          date={details.memoryDate}
          onChange={(memoryDate) => onChange({ memoryDate })}
          onOpenPicker={openPicker}
        />
      );
    }
    return (
      <NameListRow
        field={field}
        names={details[field]}
        onChange={(names) => onChange({ [field]: names })}
        onOpenPicker={openPicker}
      />
    );
  }

  return (
    <>
      {PICKER_FIELDS.map((field) => (
        <Fragment key={field}>
          {renderRow(field)}
          {errors[field] !== undefined && <FieldError message={errors[field]} />}
        </Fragment>
      ))}
      <DetailPickers
        field={openField}
        details={details}
        onChange={onChange}
        onClose={() => setOpenField(null)}
      />
    </>
  );
}
