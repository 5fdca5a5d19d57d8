import { getDraft } from '@/features/editor/services/draftStore';
import { updateDraftDetails } from '@/features/editor/services/editDraft';
import { saveDraft } from '@/features/editor/services/saveDraft';
import type { DraftServices } from '@/features/editor/types';
import { isImageBlurred } from '@/features/images/services/analyzeImage';
import type { EditedImage } from '@/features/images/types';
import { countMemories } from '@/features/memories/services/countMemories';
import { createGeneratedTitle } from '@/features/suggestions/utils/generatedTitle';

export interface BatchItem {
  memoryId: string;
  hasBlurredImage: boolean;
}

async function hasBlurredImage(services: DraftServices, images: EditedImage[]): Promise<boolean> {
  for (const image of images) {
    if (await isImageBlurred(services, image)) return true;
  }
  return false;
}

/** Titles the draft from its details and saves it. Call it for one draft at a time. */
export async function saveBatchItem(services: DraftServices, draftId: string): Promise<BatchItem> {
  const { details, images } = getDraft(services, draftId).content;
  const { memoryCount } = await countMemories(services, {});
  await updateDraftDetails(services, draftId, {
    title: createGeneratedTitle(details, memoryCount + 1),
  });
  // The check runs first, so that a rejection always means that the draft is unsaved.
  const isBlurred = await hasBlurredImage(services, images);
  return { memoryId: await saveDraft(services, draftId), hasBlurredImage: isBlurred };
}
