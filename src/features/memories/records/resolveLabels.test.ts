import { resolveLabels } from './resolveLabels';

/** Each label's name defaults to its id. */
function resolveIds(labelsById) {
  const labels = Object.entries(labelsById).map(([id, label]) => ({
    id,
    nameKey: id,
    mergedIntoId: null,
    ...label,
  }));
  return Object.fromEntries(resolveLabels(labels));
}

it('follows a chain of merges', () => {
  expect(resolveIds({ a: { mergedIntoId: 'b' }, b: { mergedIntoId: 'c' }, c: {} })).toEqual({
    a: 'c',
    b: 'c',
    c: 'c',
  });
});

it('stops before a target that is absent', () => {
  expect(resolveIds({ a: { mergedIntoId: 'b' }, b: { mergedIntoId: 'c' } })).toEqual({
    a: 'b',
    b: 'b',
  });
});

it('stops a cycle at its own lowest id', () => {
  const labels = { a: { mergedIntoId: 'c' }, b: { mergedIntoId: 'c' }, c: { mergedIntoId: 'b' } };

  expect(resolveIds(labels)).toEqual({ a: 'b', b: 'b', c: 'b' });
});

it('resolves equal names to the lowest id, with the labels merged into them', () => {
  const labels = { c: { nameKey: 'ana' }, b: { nameKey: 'ana' }, a: { mergedIntoId: 'c' } };

  expect(resolveIds(labels)).toEqual({ a: 'b', b: 'b', c: 'b' });
});

it('ignores the name of a merged label', () => {
  const labels = { a: { nameKey: 'ana', mergedIntoId: 'c' }, b: { nameKey: 'ana' }, c: {} };

  expect(resolveIds(labels)).toEqual({ a: 'c', b: 'b', c: 'c' });
});
