import fc from 'fast-check';

import { createTestServices } from '@test/createTestServices';
import { openNodeSqlConnection } from '@test/node/openNodeSqlConnection';

import { applyRecords } from '../records/applyRecords';
import { createFields } from '../records/updateFields';
import { getMemory } from '../services/getMemory';
import { listLabels } from '../services/listLabels';
import { listMemoryIds } from '../services/listMemoryIds';

const MEMORY_IDS = ['memory1', 'memory2'];
const KINDS = ['person', 'tag', 'occasion'];
const NAMES = ['Ana', 'Ben', 'Cal'];

const timestamps = fc.nat(9);
const generateLabelIds = (kind) => fc.nat(3).map((index) => `${kind}${index}`);
const generateIdLists = (kind) => fc.array(generateLabelIds(kind), { maxLength: 3 });

function generateVersions(kind, ids, values) {
  return fc
    .tuple(ids, timestamps, fc.record(values), fc.nat(9))
    .map(([id, time, fieldValues, deletionDraw]) => {
      if (deletionDraw === 9) return { kind, id, deletedAt: time };
      const record = { kind, id, createdAt: time, fields: createFields(fieldValues, time) };
      return kind === 'memory' ? { ...record, images: {} } : record;
    });
}

const records = fc.oneof(
  ...KINDS.map((kind) =>
    generateVersions(kind, generateLabelIds(kind), {
      name: fc.constantFrom(...NAMES),
      mergedIntoId: fc.option(generateLabelIds(kind), { freq: 2 }),
    }),
  ),
  generateVersions('memory', fc.constantFrom(...MEMORY_IDS), {
    title: fc.constant('Card'),
    occasionId: fc.option(generateLabelIds('occasion')),
    memoryDate: fc.constant('1987'),
    senderIds: generateIdLists('person'),
    recipientIds: generateIdLists('person'),
    tagIds: generateIdLists('tag'),
    notes: fc.constant(''),
    treasured: fc.constant(false),
    editedText: fc.constant(null),
  }),
);

async function applyAndReadArchive(batches) {
  const services = await createTestServices({ sqlConnection: openNodeSqlConnection(':memory:') });
  for (const batch of batches) await applyRecords(services, batch, { source: 'cloud' });
  const queries = [{ needsDetails: true }, ...NAMES.map((text) => ({ text }))];
  return Promise.all([
    ...MEMORY_IDS.map(async (id) => ({ ...(await getMemory(services, id)), syncState: null })),
    ...KINDS.map((kind) => listLabels(services, kind)),
    ...queries.map(async (query) => (await listMemoryIds(services, query)).sort()),
  ]);
}

it('derives the same links, counts and search results whether records arrive singly or together', async () => {
  const property = fc.asyncProperty(
    fc.array(records, { minLength: 30, maxLength: 40 }),
    async (versions) => {
      const expectedArchive = await applyAndReadArchive([versions]);

      expect(await applyAndReadArchive(versions.map((version) => [version]))).toEqual(
        expectedArchive,
      );
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
