import { getOriginalPath } from '@/features/images/utils/imagePaths';
import { addExample } from '@/features/memories/services/addExample';
import { createTestServices, listStoredFiles } from '@test/createTestServices';
import {
  addTestPhotos,
  createDraft,
  createPhotoUris,
  createUnreadableUri,
  getDraftImages,
} from '@test/draftFixtures';
import { createPickedPhoto } from '@test/fakePhotoLibrary';

import { describeImportResult } from '../utils/describeImportResult';
import { addCapturedImage, addPhotos, replaceCapturedImage } from './addImages';
import { removeDraftImage } from './editDraft';
import { startDraft, startEditDraft } from './startDraft';

let services;

function getRoles(draftId) {
  return getDraftImages(services, draftId).map(({ role }) => role);
}

function waitForDetections() {
  return Promise.all(services.drafts.pendingDetections.values());
}

beforeEach(async () => {
  services = await createTestServices();
});

afterEach(waitForDetections);

describe('addPhotos', () => {
  it('assigns the role front, then extra', async () => {
    expect(getRoles(await createDraft(services, 3))).toEqual(['front', 'extra', 'extra']);
  });

  it('assigns the role front again once it is free', async () => {
    const draftId = await createDraft(services, 2);
    await removeDraftImage(services, draftId, getDraftImages(services, draftId)[0].id);

    await addTestPhotos(services, draftId, 1);

    expect(getRoles(draftId)).toEqual(['extra', 'front']);
  });

  it('reports progress before each photo', async () => {
    const photos = (await createPhotoUris(2)).map(createPickedPhoto);
    const onProgress = jest.fn();

    await addPhotos(services, await startDraft(services), photos, onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([
      { completedCount: 0, totalCount: 2 },
      { completedCount: 1, totalCount: 2 },
    ]);
  });

  it('adds four of five files and names the unreadable one', async () => {
    const draftId = await startDraft(services);
    const uris = (await createPhotoUris(4)).toSpliced(2, 0, createUnreadableUri('letter.jpg'));

    const result = await addPhotos(services, draftId, uris.map(createPickedPhoto));

    expect(getDraftImages(services, draftId)).toHaveLength(4);
    expect(describeImportResult(result)).toEqual({
      title: '4 photos added',
      message: expect.stringContaining('“letter.jpg”'),
    });
  });

  it('adds two of five photos to 18 images and states the limit', async () => {
    const draftId = await createDraft(services, 18);

    const result = await addTestPhotos(services, draftId, 5);

    expect(getDraftImages(services, draftId)).toHaveLength(20);
    expect(describeImportResult(result)).toEqual({
      title: '2 photos added',
      message: 'A memory can hold up to 20 images. 3 photos were left out.',
    });
  });

  it('stops at a full disk and keeps the earlier photos', async () => {
    const draftId = await startDraft(services);
    const photos = (await createPhotoUris(3)).map(createPickedPhoto);

    const result = await addPhotos(services, draftId, photos, ({ completedCount }) => {
      if (completedCount === 1)
        jest.spyOn(services.files, 'copyFromUri').mockRejectedValue(new Error('ENOSPC'));
    });

    expect(getDraftImages(services, draftId)).toHaveLength(1);
    expect(describeImportResult(result)).toEqual({
      title: '1 photo added',
      message: 'Not enough space on this device',
    });
  });

  it('rejects photos for the example', async () => {
    const draftId = await startEditDraft(services, await addExample(services));

    await expect(addTestPhotos(services, draftId, 1)).rejects.toMatchObject({
      userMessage: expect.stringContaining('The example can’t take new images'),
    });
  });
});

describe('addCapturedImage', () => {
  it('keeps the order of calls that overlap', async () => {
    const draftId = await startDraft(services);
    const expectedRoles = ['front', 'back', 'extra'];
    const uris = await createPhotoUris(3);

    await Promise.all(
      uris.map((uri, index) => addCapturedImage(services, draftId, uri, expectedRoles[index])),
    );

    expect(getRoles(draftId)).toEqual(expectedRoles);
  });

  it('puts a front that is captured last before the other roles', async () => {
    const draftId = await startDraft(services);
    const uris = await createPhotoUris(3);

    for (const [index, role] of ['inside', 'back', 'front'].entries()) {
      await addCapturedImage(services, draftId, uris[index], role);
    }

    expect(getRoles(draftId)).toEqual(['front', 'inside', 'back']);
  });

  it('rejects a 21st image', async () => {
    const draftId = await createDraft(services, 20);
    const [uri] = await createPhotoUris(1);

    await expect(addCapturedImage(services, draftId, uri, 'extra')).rejects.toMatchObject({
      userMessage: 'A memory can hold up to 20 images.',
    });
  });
});

describe('replaceCapturedImage', () => {
  it('takes the index and role of the replaced image and deletes its files', async () => {
    const draftId = await createDraft(services, 2);
    const [replacedImage, keptImage] = getDraftImages(services, draftId);
    const [uri] = await createPhotoUris(1);

    const imageId = await replaceCapturedImage(services, draftId, replacedImage.id, uri);
    await waitForDetections();

    const images = getDraftImages(services, draftId);
    expect(images).toMatchObject([{ id: imageId, role: 'front' }, keptImage]);
    expect(listStoredFiles(services)).toEqual(images.map(getOriginalPath).sort());
  });
});
