import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';
import { FieldRow } from '@/shared/components/FieldRow';
import { pickerStrings } from '@/shared/strings/pickers';

interface ValueRowProps {
  label: string;
  value: string;
  isPlaceholder?: boolean;
  onPress: () => void;
}

/** A row that shows one value and opens its editor. */
export function ValueRow({
  label,
  value,
  isPlaceholder = false,
  onPress,
}: ValueRowProps): ReactNode {
  return (
    <FieldRow
      label={label}
      aria-label={pickerStrings.formatFieldValue(label, value)}
      onPress={onPress}
    >
      <AppText color={isPlaceholder ? 'textSecondary' : 'textPrimary'}>{value}</AppText>
    </FieldRow>
  );
}
