import { deleteOutdatedCopies } from '@/features/images/services/deleteImageFiles';
import { ensureRenderedCopy, ensureThumbnail } from '@/features/images/services/ensureImageFile';
import { createMemory } from '@/features/memories/services/createMemory';
import { getMemory } from '@/features/memories/services/getMemory';
import { updateMemory } from '@/features/memories/services/updateMemory';
import type { MemoryImage } from '@/features/memories/types';
import { createMemoryDeletedError } from '@/features/memories/utils/createMemoryDeletedError';
import type { ProgressListener } from '@/shared/utils/progress';

import type { Draft, DraftServices } from '../types';
import { listChangedImages } from '../utils/draftContent';
import { waitForCornerDetection } from './cornerDetection';
import { dropDraft, enqueueDraftTask, getDraft } from './draftStore';
import { reconcileDraft } from './reconcileDraft';

async function renderImages(
  services: DraftServices,
  images: MemoryImage[],
  onProgress?: ProgressListener,
): Promise<void> {
  for (const [index, image] of images.entries()) {
    onProgress?.({ completedCount: index, totalCount: images.length });
    await ensureRenderedCopy(services, image);
    await ensureThumbnail(services, image);
  }
}

async function commitDraft(services: DraftServices, { id, before, content }: Draft): Promise<void> {
  await (before
    ? updateMemory(services, id, before, content)
    : createMemory(services, id, content));
}

async function cleanUpSavedDraft(services: DraftServices, draft: Draft): Promise<void> {
  try {
    await dropDraft(services, draft.id);
    await deleteOutdatedCopies(services, draft.content.images);
  } catch (error) {
    // The memory is committed, so Save has succeeded. The next launch removes what is left.
    console.warn(`Clean-up failed for draftId ${draft.id}`, error);
  }
}

/**
 * Renders the changed images, commits the memory and drops the draft; a failure keeps the draft.
 * It is idempotent. Returns the memory's id, which differs from `draftId` only when the edited
 * memory was deleted meanwhile and its new photos became a memory of their own.
 */
export function saveDraft(
  services: DraftServices,
  draftId: string,
  onProgress?: ProgressListener,
): Promise<string> {
  return enqueueDraftTask(services, draftId, async () => {
    await waitForCornerDetection(services, draftId);
    const draft = await reconcileDraft(services, draftId);
    if (!draft) {
      if (await getMemory(services, draftId)) return draftId;
      throw createMemoryDeletedError(draftId);
    }

    await renderImages(services, listChangedImages(draft), onProgress);
    // A background save does not block the screen, so the draft may have changed while rendering.
    const latestDraft = getDraft(services, draft.id);
    await commitDraft(services, latestDraft);
    await cleanUpSavedDraft(services, latestDraft);
    return draft.id;
  });
}
