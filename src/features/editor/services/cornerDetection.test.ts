import { NO_EDITS, resetCrop, rotateClockwise } from '@/features/images/utils/imageEdits';
import { getMemory } from '@/features/memories/services/getMemory';
import { createTestServices, listStoredFiles } from '@test/createTestServices';
import { createDraft, getDraftImages } from '@test/draftFixtures';
import { createPickedPhoto } from '@test/fakePhotoLibrary';
import { getSampleUri } from '@test/getSampleUri';

import { addPhotos } from './addImages';
import { discardDraft } from './discardDraft';
import { listDrafts } from './draftStore';
import { updateDraftImage } from './editDraft';
import { saveDraft } from './saveDraft';

const CARD_ON_TABLE = createPickedPhoto(getSampleUri('photos/birthday-garden-front.jpg'));

/** Imports a photo whose detection stays pending until `finishDetection` is called. */
async function importWithPendingDetection() {
  let resumeWorker;
  const workerGate = new Promise((resolve) => (resumeWorker = resolve));
  const services = await createTestServices({
    runOnWorker: (worklet, ...args) => workerGate.then(() => worklet(...args)),
  });
  const draftId = await createDraft(services, 0);
  await addPhotos(services, draftId, [CARD_ON_TABLE]);
  const [{ id: imageId }] = getDraftImages(services, draftId);
  const detection = services.drafts.pendingDetections.get(imageId);

  function finishDetection() {
    resumeWorker();
    return detection;
  }
  return { services, draftId, imageId, finishDetection };
}

describe('corner detection', () => {
  it('crops an imported photo to the paper without delaying the import', async () => {
    const { services, draftId, finishDetection } = await importWithPendingDetection();
    expect(getDraftImages(services, draftId)[0].edits).toEqual(NO_EDITS);

    await finishDetection();

    expect(getDraftImages(services, draftId)[0].edits.corners).toHaveLength(4);
  });

  it.each([
    ['made', { ...NO_EDITS, crop: { x: 0, y: 0, w: 0.5, h: 0.5 } }],
    ['reset', resetCrop(NO_EDITS)],
  ])('keeps a crop that the user %s meanwhile', async (_action, expectedEdits) => {
    const { services, draftId, imageId, finishDetection } = await importWithPendingDetection();
    await updateDraftImage(services, draftId, imageId, { edits: expectedEdits });

    await finishDetection();

    expect(getDraftImages(services, draftId)[0].edits).toEqual(expectedEdits);
  });

  it('adds the corners to a rotation that the user made meanwhile', async () => {
    const { services, draftId, imageId, finishDetection } = await importWithPendingDetection();
    await updateDraftImage(services, draftId, imageId, { edits: rotateClockwise(NO_EDITS) });

    await finishDetection();

    expect(getDraftImages(services, draftId)[0].edits).toMatchObject({
      rotation: 90,
      corners: expect.any(Array),
    });
  });

  it('is awaited by Save', async () => {
    const { services, draftId, finishDetection } = await importWithPendingDetection();

    await Promise.all([saveDraft(services, draftId), finishDetection()]);

    expect((await getMemory(services, draftId)).images[0].edits.corners).toHaveLength(4);
  });

  it('does not bring back a discarded draft', async () => {
    const { services, draftId, finishDetection } = await importWithPendingDetection();
    await discardDraft(services, draftId);

    await finishDetection();

    expect(listDrafts(services)).toEqual([]);
    expect(listStoredFiles(services)).toEqual([]);
  });

  it('leaves the image whole and logs a warning when it fails', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const error = new Error('The worker stopped');
    const services = await createTestServices({ runOnWorker: () => Promise.reject(error) });

    const draftId = await createDraft(services);

    expect(getDraftImages(services, draftId)[0].edits).toEqual(NO_EDITS);
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('Corner detection failed'), error);
  });
});
