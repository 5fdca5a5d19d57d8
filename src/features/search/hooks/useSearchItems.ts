import type { MemoryQuery } from '@/features/memories/types';
import { usePagedArchiveQuery, type PagedList } from '@/lib/query/usePagedArchiveQuery';

import { searchMemories, type SearchCursor } from '../services/searchMemories';
import type { SearchItem } from '../types';

/** Each query has its own cache entry, so a slow earlier one cannot replace a later one. */
export function useSearchItems(query: MemoryQuery | null): PagedList<SearchItem> {
  return usePagedArchiveQuery<SearchItem, SearchCursor>(
    ['search', query],
    async (services, cursor) =>
      query ? searchMemories(services, query, cursor) : { items: [], nextCursor: null },
  );
}
