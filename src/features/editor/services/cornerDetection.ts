import { findPaperCorners } from '@/features/images/services/analyzeImage';
import type { EditedImage } from '@/features/images/types';

import type { DraftServices } from '../types';
import { findImage } from '../utils/draftContent';
import { findDraft } from './draftStore';
import { updateDraftImage } from './editDraft';

async function applyDetectedCorners(
  services: DraftServices,
  draftId: string,
  image: EditedImage,
): Promise<void> {
  const corners = await findPaperCorners(services, image);
  const latestImage = findImage(findDraft(services, draftId)?.content.images ?? [], image.id);
  if (corners && latestImage && services.drafts.pendingDetections.has(image.id)) {
    await updateDraftImage(services, draftId, image.id, {
      edits: { ...latestImage.edits, corners },
    });
  }
}

/** Crops a newly added image to the paper, in the background. A failure leaves the image whole. */
export function startCornerDetection(
  services: DraftServices,
  draftId: string,
  image: EditedImage,
): void {
  const { pendingDetections } = services.drafts;
  const detection = applyDetectedCorners(services, draftId, image)
    .catch((error: unknown) =>
      console.warn(`Corner detection failed for imageId ${image.id}`, error),
    )
    .finally(() => pendingDetections.delete(image.id));
  pendingDetections.set(image.id, detection);
}

export async function waitForCornerDetection(
  services: DraftServices,
  draftId: string,
): Promise<void> {
  for (const image of findDraft(services, draftId)?.content.images ?? []) {
    await services.drafts.pendingDetections.get(image.id);
  }
}
