import { ensureThumbnail } from '@/features/images/services/ensureImageFile';
import { NO_EDITS } from '@/features/images/utils/imageEdits';
import { getOriginalPath } from '@/features/images/utils/imagePaths';
import { createMemory } from '@/features/memories/services/createMemory';
import { getMemory } from '@/features/memories/services/getMemory';
import { createTestServices, listStoredFiles } from '@test/createTestServices';
import {
  addTestPhotos,
  createDraft,
  createPhotoUris,
  createSavedMemory,
  getDraftImages,
} from '@test/draftFixtures';
import { listImagePaths } from '@test/imageFixtures';

import { addCapturedImage } from './addImages';
import { waitForCornerDetection } from './cornerDetection';
import { discardDraft, discardUnchangedDraft } from './discardDraft';
import { getDraft, listDrafts } from './draftStore';
import { removeDraftImage, updateDraftDetails, updateDraftImage } from './editDraft';
import { startDraft, startEditDraft } from './startDraft';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('discardDraft', () => {
  it('leaves no draft and no file of a new memory', async () => {
    await discardDraft(services, await createDraft(services, 2));

    expect(listDrafts(services)).toEqual([]);
    expect(listStoredFiles(services)).toEqual([]);
  });

  it('leaves an edited memory and its files as they were saved', async () => {
    const memoryId = await createSavedMemory(services, 2);
    const expectedMemory = await getMemory(services, memoryId);
    const [rotatedImage, removedImage] = expectedMemory.images;
    await startEditDraft(services, memoryId);
    await updateDraftImage(services, memoryId, rotatedImage.id, {
      edits: { ...NO_EDITS, rotation: 90 },
    });
    await ensureThumbnail(services, getDraftImages(services, memoryId)[0]);
    await removeDraftImage(services, memoryId, removedImage.id);
    await addTestPhotos(services, memoryId, 1);

    await discardDraft(services, memoryId);

    expect(await getMemory(services, memoryId)).toEqual(expectedMemory);
    expect(listStoredFiles(services)).toEqual(listImagePaths(expectedMemory.images));
  });

  it('keeps the files that an interrupted Save has committed', async () => {
    const draftId = await createDraft(services);
    const { content } = getDraft(services, draftId);
    await createMemory(services, draftId, content);

    await discardDraft(services, draftId);

    expect(listStoredFiles(services)).toEqual(content.images.map(getOriginalPath));
  });
});

describe('discardUnchangedDraft', () => {
  it('discards an edit whose only difference is spacing and letter case', async () => {
    const memoryId = await createSavedMemory(services, 1, {
      title: 'Garden card',
      senders: ['Ana'],
    });
    await startEditDraft(services, memoryId);
    await updateDraftDetails(services, memoryId, { title: 'Garden card ', senders: ['ana'] });

    await discardUnchangedDraft(services, memoryId);

    expect(listDrafts(services)).toEqual([]);
  });

  it('keeps a draft whose first image is still being imported', async () => {
    const draftId = await startDraft(services);
    const [uri] = await createPhotoUris(1);

    await Promise.all([
      addCapturedImage(services, draftId, uri, 'front'),
      discardUnchangedDraft(services, draftId),
    ]);
    await waitForCornerDetection(services, draftId);

    expect(getDraftImages(services, draftId)).toHaveLength(1);
  });
});
