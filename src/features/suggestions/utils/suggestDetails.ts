import type { ImageText, Suggestion } from '../types';
import { suggestDates } from './suggestDates';
import { suggestOccasion } from './suggestOccasion';
import { suggestPeople } from './suggestPeople';
import { suggestTitle } from './suggestTitle';

interface SuggestionInput {
  imageTexts: ImageText[];
  personNames: string[];
  occasionNames: string[];
  /** `YYYY-MM-DD` */
  today: string;
}

function createSuggestions(field: Suggestion['field'], values: (string | null)[]): Suggestion[] {
  return values.filter((value) => value !== null).map((value) => ({ field, value }));
}

/** Reads a memory's details from its recognised text, leaving out whatever is uncertain. */
export function suggestDetails({
  imageTexts,
  personNames,
  occasionNames,
  today,
}: SuggestionInput): Suggestion[] {
  const { senders, recipients } = suggestPeople(imageTexts, personNames);
  return [
    ...createSuggestions('title', [suggestTitle(imageTexts)]),
    ...createSuggestions('occasion', [suggestOccasion(imageTexts, occasionNames)]),
    ...createSuggestions('memoryDate', suggestDates(imageTexts, today)),
    ...createSuggestions('sender', senders),
    ...createSuggestions('recipient', recipients),
  ];
}
