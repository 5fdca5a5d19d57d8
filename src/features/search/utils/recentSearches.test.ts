import { addRecentSearch } from './recentSearches';

function recordQueries(queries) {
  return queries
    .reduce((searches, query, index) => addRecentSearch(searches, query, index), [])
    .map(({ query }) => query);
}

it('keeps the last 10 queries, newest first', () => {
  expect(recordQueries([...'abcdefghijkl'])).toEqual([...'lkjihgfedc']);
});

it('moves a repeated query to the front in its latest spelling', () => {
  expect(recordQueries(['zoe', 'robin', ' Zoë '])).toEqual(['Zoë', 'robin']);
});

it('ignores a query without terms', () => {
  expect(recordQueries(['', ' ', '*'])).toEqual([]);
});
