import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { formatMemoryDate } from '@/features/memories/utils/memoryDate';
import { Chip } from '@/shared/components/Chip';
import { RemovableChip } from '@/shared/components/RemovableChip';
import { commonStrings } from '@/shared/strings/common';
import { suggestionStrings } from '@/shared/strings/suggestions';

import type { Suggestion } from '../types';

const LABEL_FORMATTERS: Record<Suggestion['field'], (value: string) => string> = {
  title: suggestionStrings.formatTitle,
  occasion: (name) => name,
  memoryDate: (date) => formatMemoryDate(date, 'short'),
  sender: commonStrings.formatFrom,
  recipient: commonStrings.formatTo,
};

interface SuggestionChipProps {
  suggestion: Suggestion;
  isApplied: boolean;
  onApply: (suggestion: Suggestion) => void;
  onRevert: (suggestion: Suggestion) => void;
}

export function SuggestionChip({
  suggestion,
  isApplied,
  onApply,
  onRevert,
}: SuggestionChipProps): ReactNode {
  const label = LABEL_FORMATTERS[suggestion.field](suggestion.value);

  if (isApplied) return <RemovableChip label={label} onRemove={() => onRevert(suggestion)} />;
  return (
    <Chip
      label={label}
      aria-label={`${suggestionStrings.actions[suggestion.field]}: ${label}`}
      icon={Plus}
      onPress={() => onApply(suggestion)}
    />
  );
}
