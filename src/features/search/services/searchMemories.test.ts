import { addMemory, getLabelId } from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';

import { SEARCH_PAGE_SIZE, searchMemories } from './searchMemories';

const PHRASE = 'the card from Rose with the robin';

let services;

async function runSearch(query) {
  const [{ matchCount }, ...results] = (await searchMemories(services, query)).items;
  return { matchCount, titles: results.map(({ memory }) => memory.title) };
}

beforeEach(async () => {
  services = await createTestServices();
});

describe('partial matches', () => {
  it('lists the memory with the most terms first', async () => {
    await addMemory(services, { title: 'Robin in snow', senders: ['Rose'] });
    await addMemory(services, { title: 'Winter', notes: 'A robin on a rose' });
    await addMemory(services, { title: 'Rose garden' });

    expect(await runSearch({ text: PHRASE })).toEqual({
      matchCount: 0,
      titles: ['Robin in snow', 'Winter', 'Rose garden'],
    });
  });

  it('lists the sender’s memories when another term is stored nowhere', async () => {
    await addMemory(services, { title: 'Snow', senders: ['Rose'] });
    await addMemory(services, { title: 'The card from Ben, with love' });

    expect(await runSearch({ text: PHRASE })).toEqual({ matchCount: 0, titles: ['Snow'] });
  });

  it('matches a name that is typed as a possessive', async () => {
    await addMemory(services, { title: 'Snow', senders: ['Edith'] });
    expect((await runSearch({ text: 'edith’s robin' })).titles).toEqual(['Snow']);
  });

  it('lists none for stop words alone', async () => {
    await addMemory(services, { title: 'The ferry' });
    expect(await runSearch({ text: 'the card from' })).toEqual({ matchCount: 0, titles: [] });
  });

  it('applies the filters', async () => {
    await addMemory(services, { title: 'Robin', treasured: true });
    await addMemory(services, { title: 'Rose' });
    expect((await runSearch({ text: PHRASE, treasured: true })).titles).toEqual(['Robin']);
  });

  it('continues on the next page', async () => {
    for (let index = 0; index <= SEARCH_PAGE_SIZE; index++)
      await addMemory(services, { title: `Rose ${index}` });
    const { nextCursor } = await searchMemories(services, { text: PHRASE });

    expect(await searchMemories(services, { text: PHRASE }, nextCursor)).toMatchObject({
      items: [{ memory: { title: 'Rose 0' } }],
      nextCursor: null,
    });
  });
});

describe('filters without text', () => {
  it('combines values of one kind with OR, and kinds with AND', async () => {
    await addMemory(services, { title: 'Sent', senders: ['Ana'], tags: ['art'] });
    await addMemory(services, { title: 'Received', recipients: ['Ben'], tags: ['art'] });
    await addMemory(services, { title: 'Untagged', senders: ['Ana'] });
    const personIds = await Promise.all(
      ['Ana', 'Ben'].map((name) => getLabelId(services, 'person', name)),
    );
    const tagIds = [await getLabelId(services, 'tag', 'art')];

    expect(await runSearch({ personIds, tagIds })).toEqual({
      matchCount: 2,
      titles: ['Received', 'Sent'],
    });
  });

  it('applies the year range to memoryDate only', async () => {
    for (const memoryDate of ['1977-12-31', '1978', '2019-03', null]) {
      await addMemory(services, { title: String(memoryDate), memoryDate });
    }
    expect((await runSearch({ fromYear: 1978, toYear: 9999 })).titles).toEqual(['2019-03', '1978']);
  });
});
