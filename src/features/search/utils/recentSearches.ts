import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Settings } from '@/lib/settings/settingsStore';
import { getQueryTerms } from '@/shared/utils/tokenizeText';

type RecentSearches = Settings['recentSearches'];

const MAX_RECENT_SEARCH_COUNT = 10;

/** Puts `queryText` first, in place of an earlier search with the same terms. */
export function addRecentSearch(
  recentSearches: RecentSearches,
  queryText: string,
  searchedAt: number,
): RecentSearches {
  if (getQueryTerms(queryText).length === 0) return recentSearches;
  const searches = [{ query: queryText.trim(), searchedAt }, ...recentSearches];
  const distinctSearches = uniqBy(searches, ({ query }) => getQueryTerms(query).join(' '));
  return distinctSearches.slice(0, MAX_RECENT_SEARCH_COUNT);
}
