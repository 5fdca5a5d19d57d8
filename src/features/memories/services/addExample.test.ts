import {
  addMemory,
  getLabelId,
  listLabelCounts,
  listTitles,
  readContent,
  readDetails,
  setImages,
  storeStubImage,
} from '@test/archiveFixtures';
import { createTestServices, listStoredFiles } from '@test/createTestServices';

import { listQueuedRecords, queueRecords } from '../records/syncQueue';
import { addExample } from './addExample';
import { deleteLabel } from './deleteLabel';
import { deleteMemories } from './deleteMemories';
import { getMemory } from './getMemory';
import { listRecentPeople } from './listRecentPeople';
import { mergeLabels } from './mergeLabels';
import { removeExample } from './removeExample';
import { updateDetails } from './updateDetails';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function listRecordIds() {
  return services.database.query('SELECT id FROM records ORDER BY id');
}

it('adds a marked memory with three images and searchable text', async () => {
  const id = await addExample(services);

  expect(await getMemory(services, id)).toMatchObject({
    isExample: true,
    imageCount: 3,
    ocrStatus: 'done',
  });
  expect(await listTitles(services, { text: 'sunshine' })).toEqual(['Garden card for my 40th']);
});

it('adds one memory and one set of files when called twice at once', async () => {
  const [firstId, secondId] = await Promise.all([addExample(services), addExample(services)]);

  expect(secondId).toBe(firstId);
  expect(await listTitles(services)).toHaveLength(1);
  expect(listStoredFiles(services)).toHaveLength(3);
});

it('leaves no file when its last image cannot be stored', async () => {
  const getExampleImageUri = (role) =>
    role === 'back' ? Promise.reject(new Error('ENOSPC')) : services.getExampleImageUri(role);

  await expect(addExample({ ...services, getExampleImageUri })).rejects.toThrow('ENOSPC');

  expect(listStoredFiles(services)).toEqual([]);
});

it('queues nothing for sync, even after an edit', async () => {
  const id = await addExample(services);

  await updateDetails(services, id, { senders: ['Ana'], tags: ['trial'], occasion: 'Picnic' });
  await queueRecords(services);

  expect(await listQueuedRecords(services)).toEqual([]);
});

it('does not offer its people as recent', async () => {
  await addExample(services);

  expect(await listRecentPeople(services, 'sender')).toEqual([]);
});

it('takes no new images', async () => {
  const id = await addExample(services);
  const images = [...(await readContent(services, id)).images, await storeStubImage(services)];

  await expect(setImages(services, id, images)).rejects.toThrow('to the example');
});

it('refuses to merge one of the user’s people into one of its own', async () => {
  await addExample(services);
  await addMemory(services, { senders: ['Ana'] });
  const sourceId = await getLabelId(services, 'person', 'Ana');
  const targetId = await getLabelId(services, 'person', 'Clara Moreno');

  await expect(mergeLabels(services, 'person', sourceId, targetId)).rejects.toThrow('example');
});

it.each([
  ['removeExample', () => removeExample(services)],
  ['deleteMemories', (id) => deleteMemories(services, [id])],
])('leaves no record, label or file after %s', async (_name, remove) => {
  await deleteLabel(services, 'occasion', await getLabelId(services, 'occasion', 'Birthday'));
  const expectedIds = await listRecordIds();

  await remove(await addExample(services));

  expect(await listRecordIds()).toEqual(expectedIds);
  expect(await listLabelCounts(services, 'person')).toEqual([]);
  expect(listStoredFiles(services)).toEqual([]);
});

it('keeps a real sender who has the name of one of its people', async () => {
  await addExample(services);
  const id = await addMemory(services, { senders: ['Margaret Hartwell'] });

  await removeExample(services);

  expect((await readDetails(services, id)).senders).toEqual(['Margaret Hartwell']);
  expect(await listLabelCounts(services, 'person')).toEqual([['Margaret Hartwell', 1]]);
});
