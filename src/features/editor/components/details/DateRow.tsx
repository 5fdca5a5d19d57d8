import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { formatMemoryDate } from '@/features/memories/utils/memoryDate';
import { Chip } from '@/shared/components/Chip';
import { ChipGroup } from '@/shared/components/ChipGroup';
import { FieldRow } from '@/shared/components/FieldRow';
import { pickerStrings } from '@/shared/strings/pickers';

import { useToday } from '../../hooks/useToday';
import { ValueRow } from './ValueRow';

const strings = pickerStrings.date;

interface DateRowProps {
  date: string | null;
  onChange: (date: string) => void;
  onOpenPicker: () => void;
}

export function DateRow({ date, onChange, onOpenPicker }: DateRowProps): ReactNode {
  const today = useToday();

  if (date !== null)
    return (
      <ValueRow
        label={strings.label}
        value={formatMemoryDate(date, 'long')}
        onPress={onOpenPicker}
      />
    );
  return (
    <FieldRow label={strings.label}>
      <ChipGroup>
        <Chip icon={Calendar} label={strings.choose} onPress={onOpenPicker} />
        <Chip icon={Plus} label={strings.today} onPress={() => onChange(today)} />
      </ChipGroup>
    </FieldRow>
  );
}
