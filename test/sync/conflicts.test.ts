import { deleteMemories } from '@/features/memories/services/deleteMemories';
import { getMemory } from '@/features/memories/services/getMemory';
import { listLabels } from '@/features/memories/services/listLabels';
import { mergeLabels } from '@/features/memories/services/mergeLabels';
import { updateDetails } from '@/features/memories/services/updateDetails';

import { readContent, setImages, TILTED_CORNERS } from '../archiveFixtures';
import { restartServices } from '../createTestServices';
import {
  addImage,
  addSyncableMemory,
  getSortedIds,
  listIntactImageIds,
  removeImage,
} from './archiveActions';
import { listCloudPaths } from './cloudContents';
import { createDevicePair, createFakeCloudDevice, runCycles } from './devices';

const YEAR_MS = 365 * 24 * 60 * 60_000;

let cloud, phone, tablet, card;

/** Syncs both ways, checks that the devices agree, and returns their version of the memory. */
async function syncMemory(memoryId = card.id) {
  expect(await runCycles(phone, tablet, phone)).toBe('Up to date');
  const memory = await getMemory(phone, memoryId);
  expect(await getMemory(tablet, memoryId)).toEqual(memory);
  return memory;
}

beforeEach(async () => {
  ({ cloud, phone, tablet } = await createDevicePair());
  card = await addSyncableMemory(phone, { senders: ['Ana'], recipients: ['Annie'] }, 2);
  await runCycles(phone, tablet);
});

it('keeps the later edit of a field, even when it is pushed first', async () => {
  await updateDetails(tablet, card.id, { title: 'Written earlier' });
  phone.advanceClock(60_000);
  await updateDetails(phone, card.id, { title: 'Later' });

  expect((await syncMemory()).title).toBe('Later');
});

it('merges image sets by id', async () => {
  const addedImages = [await addImage(phone, card.id), await addImage(tablet, card.id)];

  await syncMemory();

  const expectedIds = getSortedIds([...card.images, ...addedImages]);
  expect(await listIntactImageIds(phone, card.id)).toEqual(expectedIds);
  expect(await listIntactImageIds(tablet, card.id)).toEqual(expectedIds);
});

it('lets a deletion win over a later edit', async () => {
  await deleteMemories(tablet, [card.id]);
  phone.advanceClock(60_000);
  await updateDetails(phone, card.id, { title: 'Edited' });

  expect(await syncMemory()).toBeNull();
});

it('keeps edits to different fields', async () => {
  await updateDetails(phone, card.id, { notes: 'From the seaside' });
  await updateDetails(tablet, card.id, { treasured: true });

  expect(await syncMemory()).toMatchObject({ notes: 'From the seaside', treasured: true });
});

it('keeps a deleted image deleted when the other device edits its memory', async () => {
  await removeImage(phone, card.id, card.images[0].id);
  await updateDetails(tablet, card.id, { title: 'Edited' });

  expect(getSortedIds((await syncMemory()).images)).toEqual([card.images[1].id]);
  expect(listCloudPaths(cloud, 'images')).toEqual([expect.stringContaining(card.images[1].id)]);
});

it('syncs an added image when nothing else has changed', async () => {
  const image = await addImage(phone, card.id);

  await runCycles(phone, tablet);

  expect(await listIntactImageIds(tablet, card.id)).toContain(image.id);
});

it('keeps the details as a conflict when merged deletions leave no image', async () => {
  await removeImage(phone, card.id, card.images[0].id);
  await removeImage(tablet, card.id, card.images[1].id);

  expect(await syncMemory()).toMatchObject({
    title: card.title,
    images: [],
    syncState: 'conflict',
  });
});

it('keeps every image as a conflict when a merge leaves more than 20', async () => {
  const { id } = await addSyncableMemory(phone, {}, 19);
  await runCycles(phone, tablet);
  await addImage(phone, id);
  await addImage(tablet, id);

  expect(await syncMemory(id)).toMatchObject({ imageCount: 21, syncState: 'conflict' });
});

it('shows one tag for the same name created on two devices', async () => {
  await addSyncableMemory(phone, { tags: ['Seaside'] });
  await addSyncableMemory(tablet, { tags: ['seaside'] });

  await runCycles(phone, tablet, phone);

  expect(await listLabels(phone, 'tag')).toMatchObject([{ memoryCount: 2 }]);
  expect(await listLabels(tablet, 'tag')).toEqual(await listLabels(phone, 'tag'));
});

it('keeps one person and both links after opposite merges', async () => {
  const [anaId, annieId] = [card.senders[0].id, card.recipients[0].id];
  await mergeLabels(phone, 'person', anaId, annieId);
  await mergeLabels(tablet, 'person', annieId, anaId);

  const memory = await syncMemory();

  const expectedPeople = [{ id: [anaId, annieId].sort()[0] }];
  expect(await listLabels(tablet, 'person')).toMatchObject(expectedPeople);
  expect(memory).toMatchObject({ senders: expectedPeople, recipients: expectedPeople });
});

it.each([
  ['ahead', YEAR_MS],
  ['behind', -YEAR_MS],
])('keeps each successive edit when a clock is a year %s', async (_direction, offsetMs) => {
  phone.advanceClock(offsetMs);

  for (const [index, device] of [phone, tablet, phone].entries()) {
    await updateDetails(device, card.id, { title: `Edit ${index}` });
    expect((await syncMemory()).title).toBe(`Edit ${index}`);
  }
});

it('brings a device restored from an old copy up to date without undoing anything', async () => {
  const deletedMemory = await addSyncableMemory(phone);
  const restoredPhone = await createFakeCloudDevice(cloud, await restartServices(phone));
  await updateDetails(phone, card.id, { title: 'Edited since' });
  await deleteMemories(phone, [deletedMemory.id]);
  const newMemory = await addSyncableMemory(phone);
  await runCycles(phone);
  phone = restoredPhone;

  expect((await syncMemory()).title).toBe('Edited since');
  expect(await syncMemory(deletedMemory.id)).toBeNull();
  expect(await listIntactImageIds(phone, newMemory.id)).toEqual(getSortedIds(newMemory.images));
});

it('syncs the montage speed and no other setting', async () => {
  await phone.settings.saveState({
    montageSeconds: 7,
    montageSecondsUpdatedAt: 5,
    appearance: 'dark',
  });

  await runCycles(phone, tablet);

  expect(tablet.settings.getState()).toMatchObject({ montageSeconds: 7, appearance: 'system' });
});

it('syncs the corners of a straightened image', async () => {
  const [image, otherImage] = (await readContent(phone, card.id)).images;
  const edits = { ...image.edits, corners: TILTED_CORNERS };

  await setImages(phone, card.id, [{ ...image, edits }, otherImage]);

  expect((await syncMemory()).images[0].edits).toEqual(edits);
});
