import { orderBy, sum, uniq } from 'es-toolkit';
import fc from 'fast-check';

import { listMemoryIds } from '@/features/memories/services/listMemoryIds';
import { setImageText } from '@/features/memories/services/setImageText';
import { addMemory, storeStubImage } from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';

import { searchMemories } from './searchMemories';

const MEMORY_COUNT = 90;
const WORDS = [
  'Rose',
  'rosé',
  'robin',
  'Robert',
  'rob',
  'Zoë',
  'zoo',
  'LOVE',
  'lovely',
  'snow',
  '80th',
  '8',
];

const word = fc.constantFrom(...WORDS);
const words = (minLength, maxLength) => fc.array(word, { minLength, maxLength });
const memoryArbitrary = fc.record({
  title: words(1, 3),
  occasion: words(0, 1),
  senders: words(0, 1),
  recipients: words(0, 1),
  tags: words(0, 1),
  notes: words(0, 4),
  recognizedText: words(0, 4),
  createdAt: fc.noBias(fc.integer({ min: 1e12, max: 2e12 })),
});
const queryArbitrary = fc.array(
  fc.tuple(word, fc.integer({ min: 1, max: 6 })).map(([text, length]) => text.slice(0, length)),
  { minLength: 1, maxLength: 4 },
);

const normalize = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

function getTermScore(memory, term) {
  const hasTerm = (...fields) => fields.flat().some((text) => normalize(text).startsWith(term));
  if (hasTerm(memory.title)) return 3;
  if (hasTerm(memory.occasion, memory.senders, memory.recipients, memory.tags)) return 2;
  return hasTerm(memory.notes, memory.recognizedText) ? 1 : 0;
}

function rankByReference(memories, queryWords) {
  const terms = uniq(queryWords.map(normalize));
  const getScores = (memory) => terms.map((term) => getTermScore(memory, term));
  const matches = memories.filter((memory) => !getScores(memory).includes(0));
  return orderBy(matches, [(memory) => sum(getScores(memory)), 'createdAt'], ['desc', 'desc']).map(
    ({ id }) => id,
  );
}

async function storeMemory(
  services,
  { createdAt, recognizedText, title, notes, occasion, ...labels },
) {
  const image = await storeStubImage(services);
  const details = {
    ...labels,
    title: title.join(' '),
    notes: notes.join(', '),
    occasion: occasion[0] ?? null,
  };
  const id = await addMemory({ ...services, getCurrentTime: () => createdAt }, details, [image]);
  await setImageText(services, image, recognizedText.join('\n'));
  return id;
}

async function readAllItems(services, query, cursor = null) {
  const { items, nextCursor } = await searchMemories(services, query, cursor);
  return nextCursor ? [...items, ...(await readAllItems(services, query, nextCursor))] : items;
}

it('ranks results, their count and their montage like a plain reference implementation', async () => {
  const services = await createTestServices();
  const memories = [];
  for (const memory of fc.sample(memoryArbitrary, { seed: 1, numRuns: MEMORY_COUNT })) {
    memories.push({ ...memory, id: await storeMemory(services, memory) });
  }

  await fc.assert(
    fc.asyncProperty(queryArbitrary, async (queryWords) => {
      const query = { text: queryWords.join(' ') };
      const expectedIds = rankByReference(memories, queryWords);
      const [{ matchCount }, ...results] = await readAllItems(services, query);

      expect(matchCount).toBe(expectedIds.length);
      expect(matchCount > 0 ? results.map(({ memory }) => memory.id) : []).toEqual(expectedIds);
      expect(await listMemoryIds(services, query)).toEqual(expectedIds);
    }),
    { seed: 1, numRuns: 300 },
  );
});
