import {
  addMemory,
  getLabelId,
  listLabelCounts,
  listTitles,
  readDetails,
  readRecord,
} from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';

import { deleteLabel } from './deleteLabel';
import { getLabel } from './getLabel';
import { listLabels } from './listLabels';
import { listRecentPeople } from './listRecentPeople';
import { mergeLabels } from './mergeLabels';
import { renameLabel } from './renameLabel';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function getNames(labels) {
  return labels.map(({ name }) => name);
}

async function mergeByName(kind, sourceName, targetName) {
  const sourceId = await getLabelId(services, kind, sourceName);
  await mergeLabels(services, kind, sourceId, await getLabelId(services, kind, targetName));
}

describe('names', () => {
  it.each([
    ['Émile', ['émile', 'ÉMILE ', 'E\u0301mile']],
    ['Rose O’Dea', ["rose  o'dea", 'Rose\u00A0O’Dea', '\u202ARose O’Dea\u202C']],
  ])('finds %s under other spellings', async (name, spellings) => {
    await addMemory(services, { senders: [name] });

    const id = await addMemory(services, { senders: spellings });

    expect((await readDetails(services, id)).senders).toEqual([name]);
    expect(await listLabelCounts(services, 'person')).toEqual([[name, 2]]);
  });

  it('treats names that differ by an accent as two people', async () => {
    await addMemory(services, { senders: ['Rene', 'René'] });

    expect(getNames(await listLabels(services, 'person'))).toEqual(['Rene', 'René']);
  });

  it('sorts by locale rather than by code point', async () => {
    await addMemory(services, { senders: ['Zoë', 'Émile', 'ben', 'Fay'] });

    expect(getNames(await listLabels(services, 'person'))).toEqual(['ben', 'Émile', 'Fay', 'Zoë']);
  });

  it('filters by the start of any word', async () => {
    await addMemory(services, { senders: ['Mary-Rose', 'Rose Hill', 'Ambrose'] });

    expect(getNames(await listLabels(services, 'person', 'rose'))).toEqual([
      'Mary-Rose',
      'Rose Hill',
    ]);
  });
});

describe('people', () => {
  it('counts a memory once for a person who sent and received it', async () => {
    await addMemory(services, { senders: ['Ana'], recipients: ['Ana'] });

    expect(await listLabelCounts(services, 'person')).toEqual([['Ana', 1]]);
  });

  it('lists recent senders once each, latest first', async () => {
    await addMemory(services, { senders: ['Ana', 'Ben'] });
    await addMemory(services, { senders: ['Cal', 'Ana'], recipients: ['Dot'] });

    expect(getNames(await listRecentPeople(services, 'sender'))).toEqual(['Cal', 'Ana', 'Ben']);
  });

  it('leaves one sender link and one recipient link after a merge', async () => {
    const id = await addMemory(services, {
      senders: ['Annie', 'Ben', 'Ana'],
      recipients: ['Annie'],
    });

    await mergeByName('person', 'Annie', 'Ana');

    expect(await readDetails(services, id)).toMatchObject({
      senders: ['Ana', 'Ben'],
      recipients: ['Ana'],
    });
    expect(await listLabelCounts(services, 'person')).toEqual([
      ['Ana', 1],
      ['Ben', 1],
    ]);
  });

  it('changes nothing when a person is merged into themselves', async () => {
    await addMemory(services, { senders: ['Ana'] });
    const expectedRecord = await readRecord(services, await getLabelId(services, 'person', 'Ana'));

    await mergeByName('person', 'Ana', 'Ana');

    expect(await readRecord(services, expectedRecord.id)).toEqual(expectedRecord);
  });

  it('resolves the id of a merged person to the target', async () => {
    await addMemory(services, { senders: ['Annie', 'Ana'] });
    const sourceId = await getLabelId(services, 'person', 'Annie');

    await mergeByName('person', 'Annie', 'Ana');

    expect(await getLabel(services, 'person', sourceId)).toMatchObject({ name: 'Ana' });
  });

  it('does not bring back a merged person when the target is deleted', async () => {
    await addMemory(services, { senders: ['Annie', 'Ana'] });
    await mergeByName('person', 'Annie', 'Ana');

    await deleteLabel(services, 'person', await getLabelId(services, 'person', 'Ana'));

    expect(await listLabelCounts(services, 'person')).toEqual([]);
  });

  it('creates a new person for the name of a merged one', async () => {
    await addMemory(services, { senders: ['Annie', 'Ana'] });
    await mergeByName('person', 'Annie', 'Ana');

    await addMemory(services, { senders: ['Annie'] });

    expect(await listLabelCounts(services, 'person')).toEqual([
      ['Ana', 1],
      ['Annie', 1],
    ]);
  });
});

describe.each([
  ['person', (name) => ({ senders: name ? [name] : [] })],
  ['tag', (name) => ({ tags: name ? [name] : [] })],
  ['occasion', (name) => ({ occasion: name })],
])('a label of kind %s', (kind, createDetails) => {
  let memoryId;
  let labelId;

  // Both names are also built-in occasions.
  beforeEach(async () => {
    memoryId = await addMemory(services, { title: 'Ferry', ...createDetails('Travel') });
    await addMemory(services, { title: 'Robin', ...createDetails('Holiday') });
    labelId = await getLabelId(services, kind, 'Travel');
  });

  it('is renamed in its memories and in search', async () => {
    await renameLabel(services, kind, labelId, ' Long  voyage ');

    expect(await readDetails(services, memoryId)).toMatchObject(createDetails('Long voyage'));
    expect(await listTitles(services, { text: 'voyage' })).toEqual(['Ferry']);
    expect(await listTitles(services, { text: 'travel' })).toEqual([]);
  });

  it('can change only its case', async () => {
    await renameLabel(services, kind, labelId, 'TRAVEL');

    expect((await getLabel(services, kind, labelId)).name).toBe('TRAVEL');
  });

  it('keeps its name, and reports the other label, when the new name is in use', async () => {
    const result = await renameLabel(services, kind, labelId, 'holiday');

    expect(result).toMatchObject({ status: 'nameInUse', existingLabel: { name: 'Holiday' } });
    expect((await getLabel(services, kind, labelId)).name).toBe('Travel');
  });

  it('rejects a blank name', async () => {
    await expect(renameLabel(services, kind, labelId, '  ')).rejects.toMatchObject({
      userMessage: 'Enter a name',
    });
  });

  it('gives its memories to the target of a merge', async () => {
    await mergeByName(kind, 'Travel', 'Holiday');

    expect(await listLabelCounts(services, kind)).toContainEqual(['Holiday', 2]);
    expect(await listTitles(services, { text: 'holiday' })).toEqual(['Robin', 'Ferry']);
  });

  it('is only unlinked when deleted', async () => {
    await deleteLabel(services, kind, labelId);

    expect(await readDetails(services, memoryId)).toMatchObject(createDetails(null));
    expect(await listTitles(services, { text: 'travel' })).toEqual([]);
  });
});

it('starts with the eleven built-in occasions', async () => {
  expect(getNames(await listLabels(services, 'occasion')).join(', ')).toBe(
    'Anniversary, Birthday, Event, Graduation, Holiday, Other, School, Sympathy, Thank you, Travel, Wedding',
  );
});
