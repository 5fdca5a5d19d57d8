import { getMemory } from '@/features/memories/services/getMemory';
import { createMemoryDeletedError } from '@/features/memories/utils/createMemoryDeletedError';
import { getMemoryContent } from '@/features/memories/utils/getMemoryContent';

import type { Draft, DraftServices } from '../types';
import { EMPTY_CONTENT } from '../utils/draftContent';
import { enqueueDraftTask, findDraft, putDraft } from './draftStore';
import { reconcileDraft } from './reconcileDraft';

/** Starts the draft of a new memory and returns its id. */
export async function startDraft(services: DraftServices): Promise<string> {
  const id = services.createId();
  const updatedAt = services.getCurrentTime();
  await putDraft(services, {
    id,
    content: EMPTY_CONTENT,
    before: null,
    isExample: false,
    updatedAt,
  });
  return id;
}

/** Starts editing a saved memory, or resumes its kept draft. Returns the draft's id. */
export function startEditDraft(services: DraftServices, memoryId: string): Promise<string> {
  return enqueueDraftTask(services, memoryId, async () => {
    const keptDraft = findDraft(services, memoryId) && (await reconcileDraft(services, memoryId));
    if (keptDraft) return keptDraft.id;

    const memory = await getMemory(services, memoryId);
    if (!memory) throw createMemoryDeletedError(memoryId);
    const content = getMemoryContent(memory);
    await putDraft(services, {
      id: memoryId,
      content,
      before: content,
      isExample: memory.isExample,
      updatedAt: services.getCurrentTime(),
    });
    return memoryId;
  });
}

/** Returns a kept draft, updated with what has changed in the archive since. */
export async function resumeDraft(services: DraftServices, draftId: string): Promise<Draft> {
  const draft = await enqueueDraftTask(services, draftId, () => reconcileDraft(services, draftId));
  if (!draft) throw createMemoryDeletedError(draftId);
  return draft;
}
