import { importCapturedImage, importImage } from '@/features/images/services/importImage';
import type { EditedImage, ImageRole } from '@/features/images/types';
import type { PickedPhoto } from '@/lib/services/photoLibrary';
import { isDiskFullError } from '@/shared/utils/errors';
import type { ProgressListener } from '@/shared/utils/progress';

import type { DraftServices, ImportResult } from '../types';
import {
  findImage,
  getNextFreeRole,
  getRemainingImageCount,
  insertByRole,
  listNewImages,
} from '../utils/draftContent';
import { assertCanAddImage, assertNotExample } from '../utils/draftAssertions';
import { startCornerDetection } from './cornerDetection';
import { deleteUnsavedImages } from './discardDraft';
import { enqueueDraftTask, getDraft, updateDraftContent } from './draftStore';

async function addDraftImage(
  services: DraftServices,
  draftId: string,
  image: EditedImage,
  role?: ImageRole,
): Promise<void> {
  const write = updateDraftContent(services, draftId, ({ images }) => ({
    images: role
      ? insertByRole(images, { ...image, role })
      : [...images, { ...image, role: getNextFreeRole(images) }],
  }));
  // The image is editable before the write ends, and only a started detection can be cancelled.
  startCornerDetection(services, draftId, image);
  await write;
}

/**
 * Imports `photos` in order until the draft is full. A photo that fails is reported and skipped;
 * a full disk also ends the import.
 */
export function addPhotos(
  services: DraftServices,
  draftId: string,
  photos: PickedPhoto[],
  onProgress?: ProgressListener,
): Promise<ImportResult> {
  return enqueueDraftTask(services, draftId, async () => {
    assertCanAddImage(getDraft(services, draftId));
    const remainingCount = getRemainingImageCount(getDraft(services, draftId));
    const result: ImportResult = { addedCount: 0, failures: [], overLimitCount: 0 };

    for (const [index, photo] of photos.entries()) {
      if (result.addedCount === remainingCount)
        return { ...result, overLimitCount: photos.length - index };
      const totalCount = Math.min(photos.length, remainingCount + result.failures.length);
      onProgress?.({ completedCount: index, totalCount });
      try {
        await addDraftImage(services, draftId, await importImage(services, photo));
        result.addedCount += 1;
      } catch (error) {
        result.failures.push({ fileName: photo.fileName, error });
        if (isDiskFullError(error)) break;
      }
    }
    return result;
  });
}

/** Takes over the camera's temporary file. Images of one role keep the call order. Returns the image id. */
export function addCapturedImage(
  services: DraftServices,
  draftId: string,
  uri: string,
  role: ImageRole,
): Promise<string> {
  return enqueueDraftTask(services, draftId, async () => {
    assertCanAddImage(getDraft(services, draftId));
    const image = await importCapturedImage(services, uri);
    await addDraftImage(services, draftId, image, role);
    return image.id;
  });
}

/** Puts a new capture at the index and role of `imageId`. Returns the new image's id. */
export function replaceCapturedImage(
  services: DraftServices,
  draftId: string,
  imageId: string,
  uri: string,
): Promise<string> {
  return enqueueDraftTask(services, draftId, async () => {
    const draft = getDraft(services, draftId);
    assertNotExample(draft);
    if (!findImage(draft.content.images, imageId)) {
      throw new Error(`Draft ${draftId} has no image with imageId ${imageId}`);
    }
    const newImage = await importCapturedImage(services, uri);
    const write = updateDraftContent(services, draftId, ({ images }) => ({
      images: images.map((image) =>
        image.id === imageId ? { ...newImage, role: image.role } : image,
      ),
    }));
    startCornerDetection(services, draftId, newImage);
    await write;
    await deleteUnsavedImages(
      services,
      draftId,
      listNewImages(draft).filter(({ id }) => id === imageId),
    );
    return newImage.id;
  });
}
