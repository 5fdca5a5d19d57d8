import { partition } from 'es-toolkit';

import {
  addMemory,
  exchangeRecords,
  getLabelId,
  listLabelCounts,
  listTitles,
  readDetails,
  readRecord,
  setImages,
  storeStubImages,
  takeQueuedRecords,
} from '@test/archiveFixtures';
import { createTestServices, listStoredFiles } from '@test/createTestServices';

import { deleteMemories } from '../services/deleteMemories';
import { getMemory } from '../services/getMemory';
import { renameLabel } from '../services/renameLabel';
import { setImageText } from '../services/setImageText';
import { updateDetails } from '../services/updateDetails';
import { applyRecords } from './applyRecords';
import { listMissingOriginals, markOriginalsPresent } from './originals';
import { archiveRecordSchema } from './schema';
import { listQueuedRecords, markRecordsSynced } from './syncQueue';

const FROM_CLOUD = { source: 'cloud' };

let phone;
let tablet;

beforeEach(async () => {
  [phone, tablet] = await Promise.all([createTestServices(), createTestServices()]);
});

async function addSharedMemory(imageCount = 1) {
  const images = await storeStubImages(phone, imageCount);
  const id = await addMemory(phone, { senders: ['Ana'], occasion: 'Birthday' }, images);
  await exchangeRecords(phone, tablet);
  return { id, images };
}

describe('arriving records', () => {
  it('keeps their timestamps and does not queue them', async () => {
    const { id } = await addSharedMemory();

    expect(archiveRecordSchema.parse(await readRecord(tablet, id))).toEqual(
      await readRecord(phone, id),
    );
    expect(await listQueuedRecords(tablet)).toEqual([]);
  });

  it('queues those from a backup', async () => {
    const id = await addMemory(phone);

    await applyRecords(tablet, await takeQueuedRecords(phone), { source: 'backup' });

    expect(await listQueuedRecords(tablet)).toMatchObject([{ id }]);
  });

  it('shows a placeholder until the original is present', async () => {
    const { id, images } = await addSharedMemory();
    expect(await listMissingOriginals(tablet)).toMatchObject([{ id: images[0].id, memoryId: id }]);

    await markOriginalsPresent(tablet, [images[0].id]);

    expect((await getMemory(tablet, id)).cover.hasOriginal).toBe(true);
  });

  it('queues a memory whose placeholder a backup fills', async () => {
    const { id, images } = await addSharedMemory();

    await applyRecords(tablet, [], { source: 'backup', presentImageIds: [images[0].id] });

    expect(await listQueuedRecords(tablet)).toMatchObject([{ id }]);
  });

  it('does not recognise an image again once its text has arrived', async () => {
    const { id, images } = await addSharedMemory();

    await setImageText(phone, images[0], 'Hello');
    await exchangeRecords(phone, tablet);

    expect(await getMemory(tablet, id)).toMatchObject({
      ocrStatus: 'done',
      recognizedText: 'Hello',
    });
  });

  it('emits no change event when they add nothing', async () => {
    const { id } = await addSharedMemory();
    const listener = jest.fn();
    tablet.archiveChanges.subscribe(listener);

    await applyRecords(tablet, [await readRecord(phone, id)], FROM_CLOUD);

    expect(listener).not.toHaveBeenCalled();
  });

  it('rolls them back when onApplied rejects', async () => {
    await addMemory(phone);
    const options = { ...FROM_CLOUD, onApplied: () => Promise.reject(new Error('ENOSPC')) };

    await expect(applyRecords(tablet, await takeQueuedRecords(phone), options)).rejects.toThrow(
      'ENOSPC',
    );

    expect(await listTitles(tablet)).toEqual([]);
  });
});

describe('concurrent changes', () => {
  it('keeps both when they touch different fields', async () => {
    const { id } = await addSharedMemory();
    await updateDetails(phone, id, { treasured: true });
    await updateDetails(tablet, id, { notes: 'Typed' });

    await exchangeRecords(phone, tablet);

    expect(await readDetails(phone, id)).toMatchObject({ treasured: true, notes: 'Typed' });
    expect(await readRecord(tablet, id)).toEqual(await readRecord(phone, id));
  });

  it('lets a deletion win over a later edit, and purges the files', async () => {
    const { id } = await addSharedMemory();
    await deleteMemories(tablet, [id]);
    await updateDetails(phone, id, { notes: 'Typed' });

    await exchangeRecords(phone, tablet);

    expect(await getMemory(phone, id)).toBeNull();
    expect(listStoredFiles(phone)).toEqual([]);
  });

  it('keeps a record queued when it changed during its push', async () => {
    const id = await addMemory(phone);
    const pushed = await listQueuedRecords(phone);
    await updateDetails(phone, id, { notes: 'Typed' });

    await markRecordsSynced(phone, pushed);

    expect(await listQueuedRecords(phone)).toMatchObject([{ id }]);
  });

  it('keeps 21 images, and reports a conflict from the push until the user removes one', async () => {
    const { id, images } = await addSharedMemory(19);
    await setImages(phone, id, [...images, ...(await storeStubImages(phone, 1))]);
    await setImages(tablet, id, [...images, ...(await storeStubImages(tablet, 1))]);

    await exchangeRecords(phone, tablet);
    expect(await getMemory(phone, id)).toMatchObject({ imageCount: 21, syncState: 'queued' });
    await exchangeRecords(phone, tablet);
    expect(await getMemory(tablet, id)).toMatchObject({ syncState: 'conflict' });

    await setImages(phone, id, images);
    await exchangeRecords(phone, tablet);
    expect(await getMemory(tablet, id)).toMatchObject({ syncState: 'synced' });
  });

  it('keeps the details when no image is left', async () => {
    const { id, images } = await addSharedMemory(2);
    await setImages(phone, id, [images[0]]);
    await setImages(tablet, id, [images[1]]);

    await exchangeRecords(phone, tablet);
    await takeQueuedRecords(phone);

    expect(await getMemory(phone, id)).toMatchObject({
      title: 'Card',
      cover: null,
      syncState: 'conflict',
    });
  });
});

describe('labels', () => {
  it('links a sender who arrives after the memory’s senders were edited', async () => {
    const id = await addMemory(phone, { senders: ['Ana'] });
    const [memories, people] = partition(
      await takeQueuedRecords(phone),
      ({ kind }) => kind === 'memory',
    );
    await applyRecords(tablet, memories, FROM_CLOUD);
    await updateDetails(tablet, id, { senders: ['Ben'] });

    await applyRecords(tablet, people, FROM_CLOUD);

    expect((await readDetails(tablet, id)).senders).toEqual(['Ben', 'Ana']);
    expect(await listTitles(tablet, { text: 'ana' })).toEqual(['Card']);
  });

  it('treats a name that was created on both devices as one person, also after a rename', async () => {
    await addMemory(phone, { senders: ['Ana'] });
    await addMemory(tablet, { senders: ['Ana'] });
    await exchangeRecords(phone, tablet);
    expect(await listLabelCounts(tablet, 'person')).toEqual([['Ana', 2]]);

    await renameLabel(phone, 'person', await getLabelId(phone, 'person', 'Ana'), 'Anna');
    await exchangeRecords(phone, tablet);

    expect(await listLabelCounts(tablet, 'person')).toEqual([['Anna', 2]]);
  });

  it('applies a renamed built-in occasion to the same record on another device', async () => {
    const id = await getLabelId(tablet, 'occasion', 'Holiday');

    await renameLabel(phone, 'occasion', id, 'Christmas');
    await exchangeRecords(phone, tablet);

    expect(await getLabelId(tablet, 'occasion', 'Christmas')).toBe(id);
    expect(await listLabelCounts(tablet, 'occasion')).toHaveLength(11);
  });
});
