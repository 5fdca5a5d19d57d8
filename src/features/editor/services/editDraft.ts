import { sortBy } from 'es-toolkit';

import type { MemoryDetails, MemoryImage } from '@/features/memories/types';

import type { DraftServices } from '../types';
import { listNewImages } from '../utils/draftContent';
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

/** Setting `edits` cancels the image's corner detection, which would overwrite the user's crop. */
export function updateDraftImage(
  services: DraftServices,
  draftId: string,
  imageId: string,
  changes: Partial<Pick<MemoryImage, 'role' | 'edits'>>,
): Promise<void> {
  if (changes.edits) services.drafts.pendingDetections.delete(imageId);
  return updateDraftContent(services, draftId, ({ images }) => ({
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
