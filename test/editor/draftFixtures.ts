import { addPhotos } from '@/features/editor/services/addImages';
import { waitForCornerDetection } from '@/features/editor/services/cornerDetection';
import { getDraft } from '@/features/editor/services/draftStore';
import { updateDraftDetails } from '@/features/editor/services/editDraft';
import { recoverDrafts } from '@/features/editor/services/recoverDrafts';
import { saveDraft } from '@/features/editor/services/saveDraft';
import { startDraft } from '@/features/editor/services/startDraft';
import type { MemoryDetails, MemoryImage } from '@/features/memories/types';

import { restartServices, type TestServices } from '../createTestServices';
import { createPickedPhoto } from '../fakePhotoLibrary';
import { drawSolid, writePhoto } from '../imageFixtures';

/** Writes small, plain JPEG files, in which corner detection finds no paper. */
export async function createPhotoUris(count: number): Promise<string[]> {
  const bytes = await drawSolid(40, 30, 'teal').jpeg().toBuffer();
  return Array.from(
    { length: count },
    (_, index) => writePhoto(bytes, `photo-${index + 1}.jpg`).uri,
  );
}

export function createUnreadableUri(fileName: string): string {
  return writePhoto('This is text, not an image.', fileName).uri;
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

/** Restarts the app and waits for its launch recovery. */
export async function relaunchApp(services: TestServices): Promise<TestServices> {
  const restarted = await restartServices(services);
  await recoverDrafts(restarted);
  return restarted;
}
