import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Chip } from '@/shared/components/Chip';
import { ChipGroup } from '@/shared/components/ChipGroup';
import { FieldRow } from '@/shared/components/FieldRow';
import { RemovableChip } from '@/shared/components/RemovableChip';
import { pickerStrings } from '@/shared/strings/pickers';

import { useRecentPeople } from '../../hooks/useRecentPeople';
import type { LabelField } from '../../types';
import { removeName } from '../../utils/labelSelection';

const MAX_SUGGESTION_COUNT = 2;

interface NameListRowProps {
  field: Exclude<LabelField, 'occasion'>;
  names: string[];
  onChange: (names: string[]) => void;
  onOpenPicker: () => void;
}

/** The From, To or Tags row. While empty, From and To offer the most recent people. */
export function NameListRow({ field, names, onChange, onOpenPicker }: NameListRowProps): ReactNode {
  const { label, add } = pickerStrings.fields[field];
  const recentPeople = useRecentPeople(field);
  const suggestions = names.length === 0 ? recentPeople.slice(0, MAX_SUGGESTION_COUNT) : [];
  const hasChips = names.length + suggestions.length > 0;

  return (
    <FieldRow label={label}>
      <ChipGroup>
        {names.map((name) => (
          <RemovableChip
            key={name}
            label={name}
            onRemove={() => onChange(removeName(names, name))}
          />
        ))}
        {suggestions.map(({ id, name }) => (
          <Chip
            key={id}
            icon={Plus}
            label={name}
            aria-label={pickerStrings.formatFieldValue(add, name)}
            onPress={() => onChange([name])}
          />
        ))}
        <Chip
          icon={Plus}
          label={hasChips ? undefined : add}
          aria-label={add}
          onPress={onOpenPicker}
        />
      </ChipGroup>
    </FieldRow>
  );
}
