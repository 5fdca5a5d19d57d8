import { addMemory, getLabelId, listTitles } from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';

import { deleteLabel } from '../services/deleteLabel';
import { mergeLabels } from '../services/mergeLabels';
import { renameLabel } from '../services/renameLabel';

let services;
const search = (text) => listTitles(services, { text });

beforeEach(async () => {
  services = await createTestServices();
});

it.each([
  ['Zoë', 'zoe'],
  ['Łucja', 'lucja'],
  ['Søren', 'soren'],
  ['Hauptstraße', 'hauptstrasse'],
  ['Zoe', ' ZOË '],
  ['祝奶奶生日快乐', '生日'],
  ['祝亲爱的奶奶生日快乐身体健康', '亲爱的奶奶生日快乐身体'],
  ['สุขสันต์วันเกิด', 'วันเกิด'],
  ['がっこう', 'がっ'],
  ['दादी', 'दादी'],
])('finds the title %s by %j', async (title, text) => {
  await addMemory(services, { title });
  await addMemory(services, { title: 'Other' });
  expect(await search(text)).toEqual([title]);
});

it.each([
  ['がっこう', 'かっこう'],
  ['दादी', 'दीदी'],
  ['祝奶奶生日快乐', '生快'],
  ['Retirement', 'tire'],
])('does not find the title %s by %s', async (title, text) => {
  await addMemory(services, { title });
  expect(await search(text)).toEqual([]);
});

it.each(["nan's", 'nan’s', 'nans', 'odea', "o'dea", 'dea'])(
  'matches %s across an apostrophe',
  async (text) => {
    await addMemory(services, { title: 'Nan’s 80th', senders: ["O'Dea"] });
    await addMemory(services, { title: 'Ticket' });
    expect(await search(text)).toEqual(['Nan’s 80th']);
  },
);

it.each(['"', '%', '_', '*', '('])('treats %s as an empty query', async (text) => {
  await addMemory(services);
  expect(await search(text)).toEqual(['Card']);
});

it.each(['AND', 'NEAR', 'title:x', '"near', 'NOT near*'])(
  'treats %s as ordinary words',
  async (text) => {
    await addMemory(services, { title: 'Xylophone' });
    await addMemory(services, { title: 'Words', notes: 'Near and not title x' });
    expect(await search(text)).toEqual(['Words']);
  },
);

it('accepts a 200-character query of 100 distinct terms', async () => {
  const text = Array.from({ length: 100 }, (_, index) => String.fromCodePoint(0x4e00 + index)).join(
    ' ',
  );
  await addMemory(services, { notes: text });
  expect(await search(text)).toEqual(['Card']);
});

it('matches the start of each part of a name', async () => {
  for (const name of ['Mary-Rose', 'Rose Hill', 'Ambrose']) {
    await addMemory(services, { title: name.slice(0, 1), senders: [name] });
  }
  expect(await search('rose')).toEqual(['R', 'M']);
});

it('ranks a title above a label, and a label above notes', async () => {
  await addMemory(services, { title: 'Robin' });
  await addMemory(services, { title: 'By tag', tags: ['robin'] });
  await addMemory(services, { title: 'By notes', notes: 'robin robin robin' });
  expect(await search('robin')).toEqual(['Robin', 'By tag', 'By notes']);
});

describe.each([
  ['person', (name) => ({ recipients: [name] })],
  ['tag', (name) => ({ tags: [name] })],
  ['occasion', (name) => ({ occasion: name })],
])('a %s', (kind, createDetails) => {
  let labelId;

  beforeEach(async () => {
    await addMemory(services, createDetails('Alpha'));
    labelId = await getLabelId(services, kind, 'Alpha');
  });

  it('is found only by its new name after a rename', async () => {
    await renameLabel(services, kind, labelId, 'Omega');
    expect([await search('alpha'), await search('omega card')]).toEqual([[], ['Card']]);
  });

  it('is found only by the name of its target after a merge', async () => {
    await addMemory(services, { title: 'Ticket', ...createDetails('Omega') });
    await mergeLabels(services, kind, labelId, await getLabelId(services, kind, 'Omega'));
    expect([await search('alpha'), await search('omega')]).toEqual([[], ['Ticket', 'Card']]);
  });

  it('is not found after its deletion', async () => {
    await deleteLabel(services, kind, labelId);
    expect([await search('alpha'), await search('card')]).toEqual([[], ['Card']]);
  });
});
