import { isEqual } from 'es-toolkit/predicate/isEqual';

import { readRecords } from '@/features/memories/records/readRecords';
import { getMemory } from '@/features/memories/services/getMemory';
import type { Memory } from '@/features/memories/types';
import { getMemoryContent } from '@/features/memories/utils/getMemoryContent';

import type { Draft, DraftServices } from '../types';
import { listNewImages } from '../utils/draftContent';
import { rebaseContent } from '../utils/rebaseContent';
import { dropDraft, findDraft, putDraft } from './draftStore';

function rebaseDraft(draft: Draft, memory: Memory): Draft | null {
  // A new memory that exists was committed by a Save that ended before it dropped the draft.
  if (!draft.before) return null;
  const saved = getMemoryContent(memory);
  return { ...draft, before: saved, content: rebaseContent(draft.before, draft.content, saved) };
}

// The deleted memory's id stays a tombstone, so the photos need a new one.
function detachNewImages(services: DraftServices, draft: Draft): Draft | null {
  const images = listNewImages(draft);
  // The photos of a committed new memory were deleted with it.
  if (images.length === 0 || !draft.before) return null;
  return { ...draft, id: services.createId(), before: null, content: { ...draft.content, images } };
}

/**
 * Brings a draft up to date with the archive, and returns it, or null when it no longer applies.
 * The edit of a deleted memory becomes a new draft, with another id, if it holds new photos.
 */
export async function reconcileDraft(
  services: DraftServices,
  draftId: string,
): Promise<Draft | null> {
  const memory = await getMemory(services, draftId);
  const hasRecord = memory !== null || (await readRecords(services.database, [draftId])).length > 0;
  const draft = findDraft(services, draftId);
  if (!draft || (!hasRecord && !draft.before)) return draft;

  const reconciledDraft = memory ? rebaseDraft(draft, memory) : detachNewImages(services, draft);
  if (reconciledDraft === null) await dropDraft(services, draftId);
  else if (!isEqual(reconciledDraft, draft)) await putDraft(services, reconciledDraft, draftId);
  return reconciledDraft;
}
