import { without } from 'es-toolkit/array/without';

import { getMemory } from '@/features/memories/services/getMemory';
import { updateDetails } from '@/features/memories/services/updateDetails';
import { updateMemories } from '@/features/memories/services/updateMemories';
import type { Services } from '@/lib/services/types';

import type { Suggestion } from '../types';
import { DETAIL_KEYS } from '../utils/selectSuggestions';

export async function applySuggestion(
  services: Services,
  memoryId: string,
  { field, value }: Suggestion,
): Promise<void> {
  const key = DETAIL_KEYS[field];
  if (key === 'senders' || key === 'recipients') {
    // updateMemories adds to the stored list, so two quick taps keep both people.
    await updateMemories(services, [memoryId], { [key]: [value] });
  } else {
    await updateDetails(services, memoryId, { [key]: value });
  }
}

/** Undoes `applySuggestion`. A title returns to `previousTitle`. */
export async function revertSuggestion(
  services: Services,
  memoryId: string,
  { field, value }: Suggestion,
  previousTitle: string,
): Promise<void> {
  const key = DETAIL_KEYS[field];
  if (key === 'senders' || key === 'recipients') {
    const names = (await getMemory(services, memoryId))?.[key].map(({ name }) => name) ?? [];
    await updateDetails(services, memoryId, { [key]: without(names, value) });
  } else {
    await updateDetails(services, memoryId, { [key]: key === 'title' ? previousTitle : null });
  }
}
