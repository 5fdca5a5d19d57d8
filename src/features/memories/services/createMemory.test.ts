import {
  addMemory,
  listLabelCounts,
  listTitles,
  readDetails,
  storeStubImage,
  storeStubImages,
} from '@test/archiveFixtures';
import { createTestServices, restartServices } from '@test/createTestServices';
import { getErrorMessage } from '@/shared/utils/errors';

import { EMPTY_DETAILS } from '../schema';
import { createMemory } from './createMemory';
import { deleteMemories } from './deleteMemories';
import { getMemory } from './getMemory';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function createContent() {
  return {
    details: { ...EMPTY_DETAILS, title: 'Card' },
    images: await storeStubImages(services, 1),
  };
}

it('keeps every detail after a restart', async () => {
  const details = {
    title: 'Nan’s "80th"; DROP TABLE memories',
    occasion: 'Birthday',
    memoryDate: '2019-03',
    senders: ['Zoë', 'Ana'],
    recipients: ['Cal'],
    tags: ['robin', '2019', 'null'],
    notes: '{"first": "line"}\n\nSecond line 🎂',
    treasured: true,
  };
  const id = await addMemory(services, details);

  expect(await readDetails(await restartServices(services), id)).toEqual(details);
});

it('queues the memory for recognition and sync', async () => {
  const id = await addMemory(services);

  expect(await getMemory(services, id)).toMatchObject({
    ocrStatus: 'pending',
    syncState: 'queued',
  });
});

it('emits one change event', async () => {
  const listener = jest.fn();
  services.archiveChanges.subscribe(listener);

  await addMemory(services, { senders: ['Ana'], tags: ['robin'] });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('saves one memory when called twice with one id', async () => {
  const [id, content] = [services.createId(), await createContent()];

  await Promise.all([createMemory(services, id, content), createMemory(services, id, content)]);

  expect(await listTitles(services)).toEqual(['Card']);
});

it('does not bring back a deleted memory', async () => {
  const id = await addMemory(services);
  await deleteMemories(services, [id]);

  await expect(createMemory(services, id, await createContent())).rejects.toThrow('deleted');
});

it('keeps the image order', async () => {
  const images = await Promise.all(
    ['back', 'front', 'front'].map((role) => storeStubImage(services, role)),
  );

  const memory = await getMemory(services, await addMemory(services, {}, images));

  expect(memory.images).toEqual(images.map((image) => ({ ...image, hasOriginal: true })));
});

it.each([
  ['the first front', ['back', 'front', 'front'], 1],
  ['the first image, when there is no front,', ['extra', 'inside'], 0],
])('takes %s as the cover', async (_name, roles, expectedIndex) => {
  const images = await Promise.all(roles.map((role) => storeStubImage(services, role)));

  const memory = await getMemory(services, await addMemory(services, {}, images));

  expect(memory.cover.id).toBe(images[expectedIndex].id);
});

it.each([
  [0, 'A memory needs at least one image.'],
  [21, 'A memory can hold up to 20 images.'],
])('rejects %i images', async (imageCount, userMessage) => {
  const images = await storeStubImages(services, imageCount);

  await expect(addMemory(services, {}, images)).rejects.toMatchObject({ userMessage });
});

it('rejects invalid details instead of cutting them', async () => {
  await expect(addMemory(services, { title: 'x'.repeat(121) })).rejects.toMatchObject({
    userMessage: 'A title can have up to 120 characters',
  });
});

it('leaves no memory and no person when the database runs out of space', async () => {
  await services.database.query('PRAGMA max_page_count = 1');

  const error = await addMemory(services, { senders: ['Ana'], notes: '字'.repeat(5000) }).catch(
    (reason) => reason,
  );

  expect(getErrorMessage(error)).toBe('Not enough space on this device');
  expect(await listTitles(services)).toEqual([]);
  expect(await listLabelCounts(services, 'person')).toEqual([]);
});
