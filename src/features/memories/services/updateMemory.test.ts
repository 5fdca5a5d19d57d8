import {
  addMemory,
  listLabelCounts,
  listTitles,
  readContent,
  readDetails,
  readRecord,
  setImages,
  storeStubImage,
  storeStubImages,
  takeQueuedRecords,
} from '@test/archiveFixtures';
import { createTestServices, listStoredFiles } from '@test/createTestServices';
import { getOriginalPath, getThumbnailPath } from '@/features/images/utils/imagePaths';

import { deleteMemories } from './deleteMemories';
import { getMemory } from './getMemory';
import { setEditedText } from './setEditedText';
import { setImageText } from './setImageText';
import { updateDetails } from './updateDetails';
import { updateMemory } from './updateMemory';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function applyEdits(image, edits) {
  return { ...image, edits: { ...image.edits, ...edits } };
}

describe('details', () => {
  it('keeps a change that arrived during the edit', async () => {
    const id = await addMemory(services);
    const before = await readContent(services, id);
    await updateDetails(services, id, { notes: 'From the tablet' });

    await updateMemory(services, id, before, {
      ...before,
      details: { ...before.details, title: 'Robin' },
    });

    expect(await readDetails(services, id)).toMatchObject({
      title: 'Robin',
      notes: 'From the tablet',
    });
  });

  it('advances only the timestamp of the changed field, even when the clock has gone back', async () => {
    const id = await addMemory({ ...services, getCurrentTime: () => 5000 });

    await updateDetails({ ...services, getCurrentTime: () => 1000 }, id, {
      title: 'Robin',
      notes: '',
    });

    expect((await readRecord(services, id)).fields).toMatchObject({
      title: { updatedAt: 5001 },
      notes: { updatedAt: 5000 },
    });
  });

  it('does not queue a memory that is saved unchanged', async () => {
    const id = await addMemory(services, { senders: ['Ana'] });
    await takeQueuedRecords(services);
    const content = await readContent(services, id);

    await updateMemory(services, id, content, content);

    expect((await getMemory(services, id)).syncState).toBe('synced');
  });

  it('moves links, counts and search terms to a new sender', async () => {
    const id = await addMemory(services, { senders: ['Ana'] });

    await updateDetails(services, id, { senders: ['Ben'] });

    expect(await listLabelCounts(services, 'person')).toEqual([
      ['Ana', 0],
      ['Ben', 1],
    ]);
    expect(await listTitles(services, { text: 'ana' })).toEqual([]);
    expect(await listTitles(services, { text: 'ben' })).toEqual(['Card']);
  });

  it('rejects an edit of a memory that was deleted meanwhile', async () => {
    const id = await addMemory(services);
    const content = await readContent(services, id);
    await deleteMemories(services, [id]);

    await expect(updateMemory(services, id, content, content)).rejects.toMatchObject({
      userMessage: 'This memory has been deleted, so it can’t be changed.',
    });
  });
});

describe('images', () => {
  it('adds, reorders and removes images in one update', async () => {
    const [first, removed, last, added] = await storeStubImages(services, 4);
    const id = await addMemory(services, {}, [first, removed, last]);

    await setImages(services, id, [last, added, first]);

    expect((await readContent(services, id)).images).toEqual([last, added, first]);
  });

  it('deletes only the file of a removed image', async () => {
    const [first, removed, last, added] = await storeStubImages(services, 4);
    const id = await addMemory(services, {}, [first, removed, last]);

    await setImages(services, id, [last, added, first]);

    expect(listStoredFiles(services)).toEqual([first, last, added].map(getOriginalPath).sort());
  });

  it('keeps an image that arrived during the edit', async () => {
    const [front, arrived] = await storeStubImages(services, 2);
    const id = await addMemory(services, {}, [front]);
    const before = await readContent(services, id);
    await setImages(services, id, [front, arrived]);
    const rotated = applyEdits(front, { rotation: 90 });

    await updateMemory(services, id, before, { ...before, images: [rotated] });

    expect((await readContent(services, id)).images).toEqual([rotated, arrived]);
  });

  it('deletes the copies of earlier edits and keeps the original', async () => {
    const front = await storeStubImage(services);
    const id = await addMemory(services, {}, [front]);
    await services.files.writeBytes(getThumbnailPath(front), new Uint8Array(1));

    await setImages(services, id, [applyEdits(front, { rotation: 90 })]);

    expect(listStoredFiles(services)).toEqual([getOriginalPath(front)]);
  });

  it.each([
    [{ rotation: 180 }, 'pending'],
    [{ brightness: 20 }, 'done'],
  ])('keeps the text after the edit %j, with ocrStatus %s', async (edits, ocrStatus) => {
    const front = await storeStubImage(services);
    const id = await addMemory(services, {}, [front]);
    await setImageText(services, front, 'Hello');

    await setImages(services, id, [applyEdits(front, edits)]);

    expect(await getMemory(services, id)).toMatchObject({ ocrStatus, recognizedText: 'Hello' });
  });
});

describe('recognised text', () => {
  it('joins the text of the images in role order', async () => {
    const images = await Promise.all(
      ['back', 'inside', 'front'].map((role) => storeStubImage(services, role)),
    );
    const id = await addMemory(services, {}, images);

    for (const image of images) await setImageText(services, image, image.role);

    expect((await getMemory(services, id)).recognizedText).toBe('front\n\ninside\n\nback');
  });

  it('prefers the edited text, even when it is empty', async () => {
    const front = await storeStubImage(services);
    const id = await addMemory(services, {}, [front]);

    await setEditedText(services, id, '');
    await setImageText(services, front, 'Hello');

    expect(await getMemory(services, id)).toMatchObject({ recognizedText: '', isTextEdited: true });
  });
});
