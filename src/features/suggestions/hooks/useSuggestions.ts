import { useLabels } from '@/features/memories';
import type { LabelSummary, Memory } from '@/features/memories/types';
import { getLocalDate } from '@/features/memories/utils/memoryDate';
import { useArchiveQuery } from '@/lib/query/useArchiveQuery';
import { useServices } from '@/lib/services/ServicesContext';

import { listImageTexts } from '../services/listImageTexts';
import type { ImageText, Suggestion } from '../types';
import { suggestDetails } from '../utils/suggestDetails';

function listOwnNames(labels: LabelSummary[]): string[] {
  return labels.filter(({ isExample }) => !isExample).map(({ name }) => name);
}

// Edited text starts as the images' texts, front first, with an empty line between them.
function splitEditedText(editedText: string): ImageText[] {
  const [frontText, ...otherTexts] = editedText.split('\n\n');
  return [
    { role: 'front', text: frontText },
    { role: 'inside', text: otherTexts.join('\n') },
  ];
}

/** Returns every detail that the text of `memory` states, whether or not the memory has it. */
export function useSuggestions({ id, isTextEdited, recognizedText }: Memory): Suggestion[] {
  const services = useServices();
  const { data: people } = useLabels('person');
  const { data: occasions } = useLabels('occasion');
  const { data: imageTexts } = useArchiveQuery(['imageTexts', id], () =>
    listImageTexts(services, id),
  );
  if (!people || !occasions || !imageTexts) return [];

  return suggestDetails({
    imageTexts: isTextEdited ? splitEditedText(recognizedText) : imageTexts,
    personNames: listOwnNames(people),
    occasionNames: listOwnNames(occasions),
    today: getLocalDate(services.getCurrentTime()),
  });
}
