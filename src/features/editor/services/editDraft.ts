import { isEqual } from 'es-toolkit/predicate/isEqual';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { ImageEdits } from '@/features/images/types';
import { isCropped, resetCrop } from '@/features/images/utils/imageEdits';
import type { MemoryDetails, MemoryImage } from '@/features/memories/types';

import type { DraftServices } from '../types';
import { findImage, listNewImages } from '../utils/draftContent';
import { deleteUnsavedImages } from './discardDraft';
import { enqueueDraftTask, getDraft, updateDraftContent } from './draftStore';

export function updateDraftDetails(
  services: DraftServices,
  draftId: string,
  changes: Partial<MemoryDetails>,
): Promise<void> {
  return updateDraftContent(services, draftId, ({ details }) => ({
    details: { ...details, ...changes },
  }));
}

function setsOrResetsCrop(before: ImageEdits, after: ImageEdits): boolean {
  return isCropped(after) || isEqual(after, resetCrop(before));
}

/** Setting or resetting the crop cancels the image's corner detection, which would overwrite it. */
export async function updateDraftImage(
  services: DraftServices,
  draftId: string,
  imageId: string,
  changes: Partial<Pick<MemoryImage, 'role' | 'edits'>>,
): Promise<void> {
  const edits = findImage(getDraft(services, draftId).content.images, imageId)?.edits;
  if (edits && changes.edits && setsOrResetsCrop(edits, changes.edits)) {
    services.drafts.pendingDetections.delete(imageId);
  }
  await updateDraftContent(services, draftId, ({ images }) => ({
    images: images.map((image) => (image.id === imageId ? { ...image, ...changes } : image)),
  }));
}

/** Sorts the images by `imageIds`. An image that is not listed moves to the end. */
export function reorderDraftImages(
  services: DraftServices,
  draftId: string,
  imageIds: string[],
): Promise<void> {
  const indexById = new Map(imageIds.map((id, index) => [id, index]));
  return updateDraftContent(services, draftId, ({ images }) => ({
    images: sortBy(images, [({ id }) => indexById.get(id) ?? imageIds.length]),
  }));
}

/** The files of an image that the saved memory uses stay until Save. */
export function removeDraftImage(
  services: DraftServices,
  draftId: string,
  imageId: string,
): Promise<void> {
  return enqueueDraftTask(services, draftId, async () => {
    const newImages = listNewImages(getDraft(services, draftId));
    await updateDraftContent(services, draftId, ({ images }) => ({
      images: images.filter(({ id }) => id !== imageId),
    }));
    await deleteUnsavedImages(
      services,
      draftId,
      newImages.filter(({ id }) => id === imageId),
    );
  });
}
