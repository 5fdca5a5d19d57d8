import type { MemoryDetails } from '@/features/memories/types';

import type { Suggestion } from '../types';
import { isGeneratedTitle } from './generatedTitle';

export const DETAIL_KEYS = {
  title: 'title',
  occasion: 'occasion',
  memoryDate: 'memoryDate',
  sender: 'senders',
  recipient: 'recipients',
} as const;

function listValues(details: MemoryDetails, field: Suggestion['field']): string[] {
  return [details[DETAIL_KEYS[field]] ?? []].flat();
}

export function isSuggestionApplied(details: MemoryDetails, { field, value }: Suggestion): boolean {
  return listValues(details, field).includes(value);
}

/** Keeps the suggestions for what `details` lacks, so that none contradicts what the user entered. */
export function selectSuggestions(details: MemoryDetails, suggestions: Suggestion[]): Suggestion[] {
  function isFieldOpen(field: Suggestion['field']): boolean {
    if (field === 'title') return isGeneratedTitle(details);
    if (field === 'occasion' || field === 'memoryDate') return details[field] === null;
    // A list stays open while it holds only suggested people, because a card can have two senders.
    return listValues(details, field).every((name) =>
      suggestions.some((suggestion) => suggestion.field === field && suggestion.value === name),
    );
  }

  return suggestions.filter(
    (suggestion) => isFieldOpen(suggestion.field) && !isSuggestionApplied(details, suggestion),
  );
}
