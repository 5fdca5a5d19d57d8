import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { ensureThumbnail } from '@/features/images/services/ensureImageFile';
import { importImage } from '@/features/images/services/importImage';
import { createMemory } from '@/features/memories/services/createMemory';
import { deleteMemories } from '@/features/memories/services/deleteMemories';
import { getMemory } from '@/features/memories/services/getMemory';
import { updateDetails } from '@/features/memories/services/updateDetails';
import { createTestServices, listStoredFiles, restartServices } from '@test/createTestServices';
import {
  createDraft,
  createPhotoUris,
  createSavedMemory,
  getDraftImages,
  relaunchApp,
} from '@test/draftFixtures';
import { createPickedPhoto } from '@test/fakePhotoLibrary';
import { listImagePaths } from '@test/imageFixtures';

import { waitForCornerDetection } from './cornerDetection';
import { getDraft, listDrafts } from './draftStore';
import { updateDraftDetails } from './editDraft';
import { pickPhotos, recoverPicker } from './pickPhotos';
import { recoverDrafts } from './recoverDrafts';
import { saveDraft } from './saveDraft';
import { startDraft, startEditDraft } from './startDraft';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('starting a draft', () => {
  it('keeps the drafts of earlier flows', async () => {
    const memoryId = await createSavedMemory(services);
    const keptDraft = getDraft(services, await createDraft(services));

    await startDraft(services);
    await startEditDraft(services, memoryId);

    expect(listDrafts(services)).toContainEqual(keptDraft);
  });

  it('resumes a kept edit on top of later changes to its memory', async () => {
    const memoryId = await startEditDraft(services, await createSavedMemory(services));
    await updateDraftDetails(services, memoryId, { notes: 'From the garden' });
    await updateDetails(services, memoryId, { treasured: true });

    await startEditDraft(services, memoryId);

    expect(getDraft(services, memoryId).content.details).toMatchObject({
      notes: 'From the garden',
      treasured: true,
    });
  });
});

describe('after a relaunch', () => {
  it('restores a draft with invalid text unchanged', async () => {
    const draftId = await createDraft(services, 2, { title: 'x'.repeat(121), senders: ['Ana'] });

    expect(listDrafts(await relaunchApp(services))).toEqual([getDraft(services, draftId)]);
  });

  it('saves a draft although the document directory has moved', async () => {
    const draftId = await createDraft(services, 2);
    const relaunched = await relaunchApp(services);
    rmSync(join(services.rootDirectory, 'documents'), { recursive: true });

    await saveDraft(relaunched, draftId);

    expect(listStoredFiles(relaunched)).toEqual(listImagePaths(getDraftImages(services, draftId)));
  });

  it('rebuilds a thumbnail after the cache directory was emptied', async () => {
    const { images } = await getMemory(services, await createSavedMemory(services));
    rmSync(join(services.rootDirectory, 'cache'), { recursive: true });
    const relaunched = await relaunchApp(services);

    await ensureThumbnail(relaunched, images[0]);

    expect(listStoredFiles(relaunched)).toEqual(listImagePaths(images));
  });

  it('has no empty draft and no unchanged edit', async () => {
    await startEditDraft(services, await createSavedMemory(services));
    await startDraft(services);

    expect(listDrafts(await relaunchApp(services))).toEqual([]);
  });

  it('has no original that was stored but never reached its draft', async () => {
    const [uri] = await createPhotoUris(1);
    await importImage(services, createPickedPhoto(uri));

    expect(listStoredFiles(await relaunchApp(services))).toEqual([]);
  });

  it('has no draft that outlived its Save and the deletion of its memory', async () => {
    const draft = getDraft(services, await createDraft(services));
    await createMemory(services, draft.id, draft.content);
    await deleteMemories(services, [draft.id]);

    expect(listDrafts(await relaunchApp(services))).toEqual([]);
  });

  it('keeps the uncommitted original of running work when the root mounts again', async () => {
    const relaunched = await relaunchApp(services);
    const [uri] = await createPhotoUris(1);
    await importImage(relaunched, createPickedPhoto(uri));

    await recoverDrafts(relaunched);

    expect(listStoredFiles(relaunched)).toHaveLength(1);
  });

  it('fails on unreadable drafts, whose files would otherwise count as orphaned', async () => {
    await services.keyValueStorage.setItem('drafts', '{"formatVersion":1,"state":{}}');

    await expect(restartServices(services)).rejects.toThrow('draftsById');
  });
});

describe('after Android ended the app behind the photo picker', () => {
  let draftId;
  let relaunched;

  beforeEach(async () => {
    draftId = await startEditDraft(services, await createSavedMemory(services));
    await new Promise((onPickerOpen) => {
      services.photoLibrary.pickPhotos = () => new Promise(() => onPickerOpen());
      void pickPhotos(services, draftId, 19);
    });
    relaunched = await relaunchApp(services);
  });

  it('adds the pending selection to the draft that it was made for', async () => {
    relaunched.photoLibrary.pendingUris = await createPhotoUris(2);

    await recoverPicker(relaunched);
    await waitForCornerDetection(relaunched, draftId);

    expect(getDraftImages(relaunched, draftId)).toHaveLength(3);
  });

  it('drops that draft when nothing was selected', async () => {
    await recoverPicker(relaunched);

    expect(listDrafts(relaunched)).toEqual([]);
  });
});
