import {
  deleteImageFiles,
  deleteOutdatedCopies,
} from '@/features/images/services/deleteImageFiles';
import { getMemory } from '@/features/memories/services/getMemory';
import type { MemoryImage } from '@/features/memories/types';

import type { DraftServices } from '../types';
import { findImage, hasChanges, listNewImages } from '../utils/draftContent';
import { dropDraft, enqueueDraftTask, findDraft } from './draftStore';

/**
 * Deletes the files of `images`, which have left the draft. The archive is checked first, because
 * an interrupted Save may have committed them.
 */
export async function deleteUnsavedImages(
  services: DraftServices,
  draftId: string,
  images: MemoryImage[],
): Promise<void> {
  const savedImages = (await getMemory(services, draftId))?.images ?? [];
  const imageIds = images.map(({ id }) => id).filter((id) => !findImage(savedImages, id));
  for (const imageId of imageIds) services.drafts.pendingDetections.delete(imageId);
  await deleteImageFiles(services, imageIds);
}

async function deleteDraft(services: DraftServices, draftId: string): Promise<void> {
  const draft = findDraft(services, draftId);
  if (!draft) return;
  // The draft goes first, so that an interruption leaves orphaned files and never missing ones.
  await dropDraft(services, draftId);
  await deleteUnsavedImages(services, draftId, listNewImages(draft));
  const memory = await getMemory(services, draftId);
  if (memory) await deleteOutdatedCopies(services, memory.images);
}

/** Removes the draft, its new images and the previews of its edits. The saved memory is untouched. */
export function discardDraft(services: DraftServices, draftId: string): Promise<void> {
  return enqueueDraftTask(services, draftId, () => deleteDraft(services, draftId));
}

/** Discards the draft only if it still holds nothing once its pending imports have finished. */
export function discardUnchangedDraft(services: DraftServices, draftId: string): Promise<void> {
  return enqueueDraftTask(services, draftId, async () => {
    const draft = findDraft(services, draftId);
    if (draft && !hasChanges(draft)) await deleteDraft(services, draftId);
  });
}
