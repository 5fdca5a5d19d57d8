import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState, type ReactNode } from 'react';

import type { Memory } from '@/features/memories/types';
import { getMemoryContent } from '@/features/memories/utils/getMemoryContent';
import { useServices } from '@/lib/services/ServicesContext';
import { ChipGroup } from '@/shared/components/ChipGroup';
import { suggestionStrings } from '@/shared/strings/suggestions';

import { useSuggestions } from '../hooks/useSuggestions';
import { applySuggestion, revertSuggestion } from '../services/applySuggestion';
import type { Suggestion } from '../types';
import { isSuggestionApplied, selectSuggestions } from '../utils/selectSuggestions';
import { SuggestionChip } from './SuggestionChip';

/** Offers the details that the memory's text states and the memory lacks. A second tap undoes one. */
export function SuggestionChips({ memory }: { memory: Memory }): ReactNode {
  // A recycled list cell must not keep the state of another memory.
  return <MemorySuggestionChips key={memory.id} memory={memory} />;
}

function MemorySuggestionChips({ memory }: { memory: Memory }): ReactNode {
  const services = useServices();
  const suggestions = useSuggestions(memory);
  const [tappedSuggestions, setTappedSuggestions] = useState<Suggestion[]>([]);
  const [previousTitle, setPreviousTitle] = useState(memory.title);

  const apply = useMutation({
    mutationFn: (suggestion: Suggestion) => applySuggestion(services, memory.id, suggestion),
    onMutate(suggestion) {
      setTappedSuggestions((tapped) => [...tapped, suggestion]);
      if (suggestion.field === 'title') setPreviousTitle(memory.title);
    },
  });
  const revert = useMutation({
    mutationFn: (suggestion: Suggestion) =>
      revertSuggestion(services, memory.id, suggestion, previousTitle),
  });

  const { details } = getMemoryContent(memory);
  const offeredSuggestions = selectSuggestions(details, suggestions);
  const visibleSuggestions = suggestions.filter((suggestion) =>
    isSuggestionApplied(details, suggestion)
      ? tappedSuggestions.some((tapped) => isEqual(tapped, suggestion))
      : offeredSuggestions.includes(suggestion),
  );
  if (visibleSuggestions.length === 0) return null;

  return (
    <ChipGroup role="group" aria-label={suggestionStrings.groupLabel}>
      {visibleSuggestions.map((suggestion) => (
        <SuggestionChip
          key={`${suggestion.field}:${suggestion.value}`}
          suggestion={suggestion}
          isApplied={isSuggestionApplied(details, suggestion)}
          onApply={apply.mutate}
          onRevert={revert.mutate}
        />
      ))}
    </ChipGroup>
  );
}
