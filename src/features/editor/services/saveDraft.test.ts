import { NO_EDITS } from '@/features/images/utils/imageEdits';
import { deleteMemories } from '@/features/memories/services/deleteMemories';
import { getMemory } from '@/features/memories/services/getMemory';
import { listMemoryIds } from '@/features/memories/services/listMemoryIds';
import { updateDetails } from '@/features/memories/services/updateDetails';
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
import { getDraft, listDrafts } from './draftStore';
import {
  removeDraftImage,
  reorderDraftImages,
  updateDraftDetails,
  updateDraftImage,
} from './editDraft';
import { saveDraft } from './saveDraft';
import { startEditDraft } from './startDraft';

const ROTATED = { edits: { ...NO_EDITS, rotation: 90 } };

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('saveDraft of a new memory', () => {
  it('stores the original, rendered copy and thumbnail of each image', async () => {
    const memory = await getMemory(services, await createSavedMemory(services, 2));

    expect(memory).toMatchObject({ title: 'Garden card', imageCount: 2 });
    expect(listStoredFiles(services)).toEqual(listImagePaths(memory.images));
  });

  it('drops the draft', async () => {
    await createSavedMemory(services);

    expect(listDrafts(services)).toEqual([]);
  });

  it('creates one memory when called twice', async () => {
    const draftId = await createDraft(services);

    const memoryIds = await Promise.all([
      saveDraft(services, draftId),
      saveDraft(services, draftId),
    ]);

    expect(memoryIds).toEqual([draftId, draftId]);
    expect(await listMemoryIds(services, {})).toEqual([draftId]);
  });

  it('includes a captured image whose import has not finished', async () => {
    const draftId = await createDraft(services);
    const [uri] = await createPhotoUris(1);

    await Promise.all([
      addCapturedImage(services, draftId, uri, 'back'),
      saveDraft(services, draftId),
    ]);

    expect((await getMemory(services, draftId)).images).toMatchObject([
      { role: 'front' },
      { role: 'back' },
    ]);
  });

  it('keeps the draft and saves nothing when the disk fills on the third of four images', async () => {
    const draftId = await createDraft(services, 4);
    const expectedDraft = getDraft(services, draftId);

    const save = saveDraft(services, draftId, ({ completedCount }) => {
      if (completedCount === 2)
        jest.spyOn(services.files, 'moveFile').mockRejectedValue(new Error('ENOSPC'));
    });

    await expect(save).rejects.toMatchObject({ userMessage: 'Not enough space on this device' });
    expect(listDrafts(services)).toEqual([expectedDraft]);
    expect(await listMemoryIds(services, {})).toEqual([]);
  });

  it('rejects a draft with no images', async () => {
    const draftId = await createDraft(services, 0);

    await expect(saveDraft(services, draftId)).rejects.toMatchObject({
      userMessage: 'A memory needs at least one image.',
    });
  });
});

describe('saveDraft of an edit', () => {
  let memoryId;
  let images;

  beforeEach(async () => {
    memoryId = await createSavedMemory(services, 3);
    await startEditDraft(services, memoryId);
    images = getDraftImages(services, memoryId);
  });

  it('renders only the images whose edits changed', async () => {
    await updateDraftImage(services, memoryId, images[1].id, ROTATED);
    await updateDraftImage(services, memoryId, images[2].id, { role: 'back' });
    const onProgress = jest.fn();

    await saveDraft(services, memoryId, onProgress);

    expect(onProgress.mock.calls).toEqual([[{ completedCount: 0, totalCount: 1 }]]);
  });

  it('deletes replaced copies and the files of removed images', async () => {
    await updateDraftImage(services, memoryId, images[0].id, ROTATED);
    await removeDraftImage(services, memoryId, images[1].id);

    await saveDraft(services, memoryId);

    expect(listStoredFiles(services)).toEqual(
      listImagePaths([{ ...images[0], ...ROTATED }, images[2]]),
    );
  });

  it('saves a new image order', async () => {
    const expectedIds = images.map(({ id }) => id).reverse();
    await reorderDraftImages(services, memoryId, expectedIds);

    await saveDraft(services, memoryId);

    expect((await getMemory(services, memoryId)).images.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('keeps a field that changed elsewhere during the edit', async () => {
    await updateDraftDetails(services, memoryId, { title: 'Sweet peas' });
    await updateDetails(services, memoryId, { notes: 'Typed on the tablet' });

    await saveDraft(services, memoryId);

    expect(await getMemory(services, memoryId)).toMatchObject({
      title: 'Sweet peas',
      notes: 'Typed on the tablet',
    });
  });

  it('saves new photos as another memory when the edited one was deleted', async () => {
    await addTestPhotos(services, memoryId, 1);
    const newImage = getDraftImages(services, memoryId)[3];
    await deleteMemories(services, [memoryId]);

    const savedId = await saveDraft(services, memoryId);

    expect(await getMemory(services, memoryId)).toBeNull();
    expect(await getMemory(services, savedId)).toMatchObject({
      title: 'Garden card',
      images: [newImage],
    });
    expect(listStoredFiles(services)).toEqual(listImagePaths([newImage]));
  });

  it('reports a deleted memory when the edit holds no new photo', async () => {
    await updateDraftDetails(services, memoryId, { title: 'Sweet peas' });
    await deleteMemories(services, [memoryId]);

    await expect(saveDraft(services, memoryId)).rejects.toMatchObject({
      userMessage: expect.stringContaining('has been deleted'),
    });
    expect(listDrafts(services)).toEqual([]);
  });
});
