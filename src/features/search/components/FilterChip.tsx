import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Chip } from '@/shared/components/Chip';
import { RemovableChip } from '@/shared/components/RemovableChip';

interface FilterChipProps {
  name: string;
  /** Null while the filter is off. */
  valueText: string | null;
  onOpen: () => void;
  onClear: () => void;
}

/** Opens a filter's sheet or, once the filter has a value, shows and clears that value. */
export function FilterChip({ name, valueText, onOpen, onClear }: FilterChipProps): ReactNode {
  function openSheet(): void {
    Keyboard.dismiss();
    onOpen();
  }

  if (valueText === null)
    return <Chip label={name} trailingIcon={ChevronDown} onPress={openSheet} />;
  return <RemovableChip label={valueText} variant="filled" onRemove={onClear} />;
}
