import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';

import { addPhotos } from '@/features/editor/services/addImages';
import { waitForCornerDetection } from '@/features/editor/services/cornerDetection';
import { getDraft } from '@/features/editor/services/draftStore';
import { updateDraftDetails } from '@/features/editor/services/editDraft';
import { recoverDrafts } from '@/features/editor/services/recoverDrafts';
import { saveDraft } from '@/features/editor/services/saveDraft';
import { startDraft } from '@/features/editor/services/startDraft';
import {
  getOriginalPath,
  getRenderedPath,
  getThumbnailPath,
} from '@/features/images/utils/imagePaths';
import type { MemoryDetails, MemoryImage } from '@/features/memories/types';

import { restartServices, type TestServices } from '../createTestServices';
import { createPickedPhoto } from '../fakePhotoLibrary';
import { createTemporaryDirectory } from '../node/createTemporaryDirectory';

function writeTemporaryFile(fileName: string, content: Buffer | string): string {
  const path = join(createTemporaryDirectory(), fileName);
  writeFileSync(path, content);
  return pathToFileURL(path).href;
}

/** Writes small, plain JPEG files, in which corner detection finds no paper. */
export async function createPhotoUris(count: number): Promise<string[]> {
  const bytes = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  return Array.from({ length: count }, (_, index) =>
    writeTemporaryFile(`photo-${index + 1}.jpg`, bytes),
  );
}

export function createUnreadableUri(fileName: string): string {
  return writeTemporaryFile(fileName, 'This is text, not an image.');
}

export async function addTestPhotos(services: TestServices, draftId: string, count: number) {
  const result = await addPhotos(
    services,
    draftId,
    (await createPhotoUris(count)).map(createPickedPhoto),
  );
  await waitForCornerDetection(services, draftId);
  return result;
}

export async function createDraft(
  services: TestServices,
  imageCount = 1,
  details: Partial<MemoryDetails> = { title: 'Garden card' },
): Promise<string> {
  const draftId = await startDraft(services);
  await addTestPhotos(services, draftId, imageCount);
  await updateDraftDetails(services, draftId, details);
  return draftId;
}

export async function createSavedMemory(...args: Parameters<typeof createDraft>): Promise<string> {
  return saveDraft(args[0], await createDraft(...args));
}

export function getDraftImages(services: TestServices, draftId: string): MemoryImage[] {
  return getDraft(services, draftId).content.images;
}

/** Lists, sorted, the original, rendered copy and thumbnail of each image. */
export function listImagePaths(images: MemoryImage[]): string[] {
  return images
    .flatMap((image) => [getOriginalPath(image), getRenderedPath(image), getThumbnailPath(image)])
    .sort();
}

/** Restarts the app and waits for its launch recovery. */
export async function relaunchApp(services: TestServices): Promise<TestServices> {
  const restarted = await restartServices(services);
  await recoverDrafts(restarted);
  return restarted;
}
