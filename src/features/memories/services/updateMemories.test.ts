import { loadArchiveScenario } from '@dev/sampleData/loadArchiveScenario';
import { addMemory, listLabelCounts, listTitles, readDetails } from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';
import { getSampleUri } from '@test/getSampleUri';

import { deleteMemories } from './deleteMemories';
import { listMemoryIds } from './listMemoryIds';
import { updateDetails } from './updateDetails';
import { updateMemories } from './updateMemories';

let services;
let ids;

beforeEach(async () => {
  services = await createTestServices();
  ids = [
    await addMemory(services, { title: 'Robin', senders: ['Ana'], memoryDate: '1987' }),
    await addMemory(services, { title: 'Bear', senders: ['Ben'], occasion: 'Birthday' }),
  ];
});

function readAllDetails() {
  return Promise.all(ids.map((id) => readDetails(services, id)));
}

it('adds a sender once and keeps the existing ones', async () => {
  await updateMemories(services, ids, { senders: ['ana'] });

  expect(await readAllDetails()).toMatchObject([{ senders: ['Ana'] }, { senders: ['Ben', 'Ana'] }]);
});

it('sets the occasion, date and treasured marker', async () => {
  const change = { occasion: 'Christening', memoryDate: null, treasured: true };

  await updateMemories(services, ids, change);

  expect(await readAllDetails()).toMatchObject([change, change]);
});

it('makes an added tag searchable', async () => {
  await updateMemories(services, ids, { tags: ['attic'] });

  expect(await listTitles(services, { text: 'attic' })).toEqual(['Bear', 'Robin']);
});

it('skips a memory that was deleted after it was selected', async () => {
  await deleteMemories(services, [ids[0]]);

  await updateMemories(services, ids, { treasured: true });

  expect(await listTitles(services, { treasured: true })).toEqual(['Bear']);
});

it('restores each memory’s own values on undo', async () => {
  const expectedDetails = await readAllDetails();
  const undo = await updateMemories(services, ids, {
    senders: ['Ana'],
    occasion: 'Holiday',
    memoryDate: '2001',
  });

  await undo();

  expect(await readAllDetails()).toEqual(expectedDetails);
});

it('keeps a later change to the same field on undo', async () => {
  const undo = await updateMemories(services, ids, { memoryDate: '2001' });
  await updateDetails(services, ids[1], { memoryDate: '2002' });

  await undo();

  expect(await readAllDetails()).toMatchObject([{ memoryDate: '1987' }, { memoryDate: '2002' }]);
});

it('removes on undo a person that it created, unless another memory uses them', async () => {
  const undo = await updateMemories(services, ids, { recipients: ['Cal', 'Typo'] });
  await addMemory(services, { senders: ['Cal'] });

  await undo();

  expect(await listLabelCounts(services, 'person')).toEqual([
    ['Ana', 1],
    ['Ben', 1],
    ['Cal', 1],
  ]);
});

it('changes 1,000 memories in one transaction', async () => {
  const largeArchive = await createTestServices();
  await loadArchiveScenario(largeArchive, '1000', getSampleUri);
  const runTransaction = jest.spyOn(largeArchive.database, 'runTransaction');

  await updateMemories(largeArchive, await listMemoryIds(largeArchive, {}), { treasured: true });

  expect(runTransaction).toHaveBeenCalledTimes(1);
  expect(await listMemoryIds(largeArchive, { treasured: true })).toHaveLength(1000);
});
