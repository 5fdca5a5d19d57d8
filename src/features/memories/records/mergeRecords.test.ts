import fc from 'fast-check';
import { cloneDeep, mapValues } from 'es-toolkit';

import { NO_EDITS } from '@/features/images/utils/imageEdits';

import { mergeFields, mergeRecords } from './mergeRecords';

const OPTIONS = { seed: 1, numRuns: 300 };
const ORIGINAL = { extension: 'jpg', byteCount: 1, md5: '0'.repeat(32), width: 3, height: 4 };

// Few distinct timestamps and values, so that ties are common.
const timestamps = fc.integer({ min: 0, max: 2 });

function generateObjects(model) {
  return fc.record(model, { noNullPrototype: true });
}

function generateFields(valuesByName) {
  return generateObjects(
    mapValues(valuesByName, (values) =>
      generateObjects({ value: fc.constantFrom(...values), updatedAt: timestamps }),
    ),
  );
}

function generateVersions(identity, content) {
  const constants = mapValues(identity, fc.constant);
  return fc.oneof(
    { weight: 5, arbitrary: generateObjects({ ...constants, createdAt: timestamps, ...content }) },
    { weight: 1, arbitrary: generateObjects({ ...constants, deletedAt: timestamps }) },
  );
}

const images = generateVersions(
  {},
  {
    original: fc.constantFrom(ORIGINAL, { ...ORIGINAL, width: 5 }),
    fields: generateFields({
      role: ['front', 'back'],
      sortIndex: [2, 10],
      edits: [NO_EDITS, { warmth: 0, ...NO_EDITS }, { ...NO_EDITS, rotation: 90 }],
      recognizedText: [null, '', 'Hello'],
    }),
  },
);

const memories = generateVersions(
  { kind: 'memory', id: 'memory' },
  {
    fields: generateFields({
      title: ['Bear', 'Robin'],
      memoryDate: [null, '1987'],
      senderIds: [[], ['a'], ['b', 'a']],
      treasured: [false, true],
    }),
    images: fc.dictionary(fc.constantFrom('first', 'second'), images, { noNullPrototype: true }),
  },
);

const labels = generateVersions(
  { kind: 'person', id: 'person' },
  {
    fields: generateFields({ name: ['Ana', 'Annie'], mergedIntoId: [null, 'a', 'b'] }),
  },
);

describe.each([
  ['memories', memories],
  ['labels', labels],
])('merging %s', (_name, versions) => {
  const assertProperty = (check) =>
    fc.assert(fc.property(versions, versions, versions, check), OPTIONS);

  it('is commutative', () => {
    assertProperty((first, second) => {
      expect(mergeRecords(first, second)).toEqual(mergeRecords(second, first));
    });
  });

  it('is associative', () => {
    assertProperty((first, second, third) => {
      expect(mergeRecords(mergeRecords(first, second), third)).toEqual(
        mergeRecords(first, mergeRecords(second, third)),
      );
    });
  });

  it('is idempotent', () => {
    assertProperty((first, second) => {
      const merged = mergeRecords(first, second);
      expect(mergeRecords(first, cloneDeep(first))).toBe(first);
      expect(mergeRecords(merged, second)).toBe(merged);
    });
  });

  it('lets a tombstone win over any later edit', () => {
    assertProperty((version) => {
      const tombstone = { kind: version.kind, id: version.id, deletedAt: 0 };
      expect(mergeRecords(version, tombstone)).toEqual(tombstone);
    });
  });
});

it('keeps the later version of each field', () => {
  const first = { title: { value: 'Bear', updatedAt: 2 }, notes: { value: 'Old', updatedAt: 1 } };
  const second = { title: { value: 'Robin', updatedAt: 1 }, notes: { value: 'New', updatedAt: 3 } };

  expect(mergeFields(first, second)).toEqual({ title: first.title, notes: second.notes });
});

it('breaks a tie by the greater serialised value', () => {
  const first = { title: { value: 'Bear', updatedAt: 1 } };
  const second = { title: { value: 'Robin', updatedAt: 1 } };

  expect(mergeFields(first, second)).toEqual(second);
});

it('rejects versions of different kinds', () => {
  const tombstone = { kind: 'tag', id: 'a', deletedAt: 0 };

  expect(() => mergeRecords({ ...tombstone, kind: 'memory' }, tombstone)).toThrow(
    'expected memory',
  );
});
