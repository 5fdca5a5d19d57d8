import { matchesNameFilter } from './matchesNameFilter';

it('matches the start of any word of a name', () => {
  const names = ['Mary-Rose', 'Rose Hill', 'Ambrose'];
  expect(names.filter((name) => matchesNameFilter(name, 'rose'))).toEqual([
    'Mary-Rose',
    'Rose Hill',
  ]);
});

it('requires every term, in any order', () => {
  expect(matchesNameFilter('Zoë Moreno', 'mor zoe')).toBe(true);
  expect(matchesNameFilter('Zoë Moreno', 'zoe hart')).toBe(false);
});

it('matches every name when filterText has no terms', () => {
  expect(matchesNameFilter('Rose', ' - ')).toBe(true);
});
