import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { commonStrings } from '../strings/common';
import { Chip } from './Chip';

interface RemovableChipProps {
  label: string;
  variant?: 'muted' | 'filled';
  onRemove: () => void;
}

export function RemovableChip({
  label,
  variant = 'muted',
  onRemove,
}: RemovableChipProps): ReactNode {
  return (
    <Chip
      label={label}
      aria-label={commonStrings.formatRemove(label)}
      variant={variant}
      trailingIcon={X}
      onPress={onRemove}
    />
  );
}
