import { addPhotos } from '@/features/editor/services/addImages';
import { waitForCornerDetection } from '@/features/editor/services/cornerDetection';
import { getDraft, updateDraftContent } from '@/features/editor/services/draftStore';
import { updateDraftDetails } from '@/features/editor/services/editDraft';
import { recoverDrafts } from '@/features/editor/services/recoverDrafts';
import { saveDraft } from '@/features/editor/services/saveDraft';
import { startDraft } from '@/features/editor/services/startDraft';
import type { ImageEdits } from '@/features/images/types';
import { EMPTY_DETAILS } from '@/features/memories/schema';
import type { MemoryDetails, MemoryImage } from '@/features/memories/types';

import { restartServices, type TestServices } from './createTestServices';
import { createPickedPhoto } from './fakePhotoLibrary';
import { drawQuadrants, drawSolid, importFixture, writePhoto } from './imageFixtures';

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

/** Starts a titled draft with one image for each item of `editsList`: a front, then extras. */
export async function createDraftWithImages(
  services: TestServices,
  editsList: Partial<ImageEdits>[],
): Promise<string> {
  const images = await Promise.all(
    editsList.map(async (edits, index) => ({
      ...(await importFixture(services, drawQuadrants().jpeg(), edits)),
      role: index === 0 ? 'front' : 'extra',
    })),
  );
  const draftId = await startDraft(services);
  const details = { ...EMPTY_DETAILS, title: 'Four colours' };
  await updateDraftContent(services, draftId, () => ({ details, images }));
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
