import { addMemory, getLabelId, listTitles, storeStubImages } from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';
import { getSampleUri } from '@test/getSampleUri';
import { loadArchiveScenario } from '@dev/sampleData/loadArchiveScenario';

import { countMemories } from './countMemories';
import { listImagesByMemory } from './listImagesByMemory';
import { listMemories } from './listMemories';
import { listMemoryIds } from './listMemoryIds';

const NOW = new Date(2024, 5, 20, 12).getTime();
const DAY_MS = 86_400_000;

let services;

/** Replaces the label names in `query` with their ids. */
async function resolveNames({ people, tags, occasions, ...query }) {
  const getIds = (kind, names = []) =>
    Promise.all(names.map((name) => getLabelId(services, kind, name)));
  return {
    ...query,
    personIds: await getIds('person', people),
    tagIds: await getIds('tag', tags),
    occasionIds: await getIds('occasion', occasions),
  };
}

describe('filters', () => {
  let robinId;
  let robinImages;

  beforeAll(async () => {
    services = await createTestServices({ getCurrentTime: () => NOW });
    const addDaysAgo = (dayCount, details, images) =>
      addMemory({ ...services, getCurrentTime: () => NOW - dayCount * DAY_MS }, details, images);
    robinImages = await storeStubImages(services, 3);

    await addDaysAgo(29, {
      title: 'Bear',
      memoryDate: '2019',
      occasion: 'Birthday',
      recipients: ['Ana'],
      tags: ['animals'],
    });
    robinId = await addDaysAgo(
      31,
      {
        title: 'Robin',
        memoryDate: '2019-03',
        occasion: 'Holiday',
        senders: ['Ana'],
        recipients: ['Ana'],
        tags: ['animals', 'snow'],
        treasured: true,
      },
      robinImages,
    );
    await addDaysAgo(2, { title: 'Cat', senders: ['Ben'] });
    await addDaysAgo(1, { title: 'Ferry', memoryDate: '1994-08-12' });
  });

  it.each([
    [{}, ['Ferry', 'Cat', 'Bear', 'Robin']],
    [{ order: 'timeline' }, ['Cat', 'Robin', 'Bear', 'Ferry']],
    [{ treasured: true }, ['Robin']],
    [{ recentlyAdded: true }, ['Ferry', 'Cat', 'Bear']],
    [{ needsDetails: true }, ['Ferry', 'Cat']],
    [{ occasions: ['Birthday', 'Holiday'] }, ['Bear', 'Robin']],
    [{ tags: ['animals'] }, ['Bear', 'Robin']],
    [{ tags: ['animals', 'snow'] }, ['Bear', 'Robin']],
    [{ tags: ['animals'], occasions: ['Holiday'] }, ['Robin']],
    [{ people: ['Ana'] }, ['Bear', 'Robin']],
    [{ people: ['Ana'], tags: ['snow'] }, ['Robin']],
    [{ people: ['Ana'], direction: 'sender' }, ['Robin']],
    [{ people: ['Ana'], recentlyAdded: true }, ['Bear']],
    [{ people: ['Ana', 'Ben'], direction: 'sender' }, ['Cat', 'Robin']],
    [{ period: '2019' }, ['Bear', 'Robin']],
    [{ period: '2019-03' }, ['Robin']],
    [{ period: '2019-00' }, ['Bear']],
    [{ period: '2024-06' }, ['Cat']],
    [{ fromYear: 2019 }, ['Bear', 'Robin']],
    [{ toYear: 1994 }, ['Ferry']],
    [{ memoryIds: [] }, []],
  ])('lists and counts %j', async (namedQuery, expectedTitles) => {
    const query = await resolveNames(namedQuery);

    expect(await listTitles(services, query)).toEqual(expectedTitles);
    expect((await countMemories(services, query)).memoryCount).toBe(expectedTitles.length);
  });

  it('counts the images of the matching memories', async () => {
    expect(await countMemories(services, { memoryIds: [robinId] })).toEqual({
      memoryCount: 1,
      imageCount: 3,
    });
  });

  it('lists the images of a memory in display order', async () => {
    expect((await listImagesByMemory(services, [robinId])).get(robinId)).toMatchObject(robinImages);
  });
});

describe('paging', () => {
  beforeAll(async () => {
    services = await createTestServices();
    await loadArchiveScenario(services, '250', getSampleUri);
  });

  it.each([
    {},
    { order: 'timeline' },
    { tags: ['handwritten'] },
    { people: ['Clara Moreno'] },
    { text: 'the' },
  ])('returns each memory of %j once, in order', async (namedQuery) => {
    const query = await resolveNames(namedQuery);
    const pages = [await listMemories(services, query, null)];
    while (pages.at(-1).nextCursor)
      pages.push(await listMemories(services, query, pages.at(-1).nextCursor));
    const ids = pages.flatMap(({ items }) => items.map(({ id }) => id));

    expect(pages.length).toBeGreaterThan(1);
    expect(ids).toEqual(await listMemoryIds(services, query));
    expect(ids).toHaveLength((await countMemories(services, query)).memoryCount);
  });
});
