import { pick } from 'es-toolkit/object/pick';
import { xor } from 'es-toolkit/array/xor';
import { useState } from 'react';

import type { PickerField } from '@/features/editor';
import { EMPTY_DETAILS } from '@/features/memories/schema';
import type { MemoryDetails } from '@/features/memories/types';

export interface BatchDetails {
  /** The details of the item that is being photographed. */
  values: MemoryDetails;
  pinnedFields: PickerField[];
  changeValues: (changes: Partial<MemoryDetails>) => void;
  togglePin: (field: PickerField) => void;
  clearField: (field: PickerField) => void;
  clearUnpinnedFields: () => void;
}

export function useBatchDetails(): BatchDetails {
  const [values, setValues] = useState(EMPTY_DETAILS);
  const [pinnedFields, setPinnedFields] = useState<PickerField[]>([]);

  return {
    values,
    pinnedFields,
    changeValues: (changes) => setValues({ ...values, ...changes }),
    togglePin: (field) => setPinnedFields(xor(pinnedFields, [field])),
    clearField(field) {
      setValues({ ...values, [field]: EMPTY_DETAILS[field] });
      setPinnedFields(pinnedFields.filter((pinnedField) => pinnedField !== field));
    },
    clearUnpinnedFields: () => setValues({ ...EMPTY_DETAILS, ...pick(values, pinnedFields) }),
  };
}
