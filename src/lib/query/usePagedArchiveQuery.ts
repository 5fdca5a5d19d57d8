import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useServices } from '@/lib/services/ServicesContext';
import type { Services } from '@/lib/services/types';

import { ARCHIVE_QUERY_KEY } from './refreshOnArchiveChange';

export interface Page<Item, Cursor> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

export interface PagedList<Item> {
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  error: Error | null;
  hasNextPage: boolean;
  /** True while `items` still belong to the previous key. */
  isPlaceholderData: boolean;
  loadNextPage: () => void;
  retry: () => void;
}

/** Reads a list a page at a time. When `key` changes, the old items stay until new ones load. */
export function usePagedArchiveQuery<Item, Cursor>(
  key: unknown[],
  readPage: (services: Services, cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
): PagedList<Item> {
  const services = useServices();
  const { data, error, hasNextPage, isPlaceholderData, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [ARCHIVE_QUERY_KEY, ...key],
    queryFn: ({ pageParam }) => readPage(services, pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    placeholderData: keepPreviousData,
  });

  async function loadNextPage(): Promise<void> {
    if (!hasNextPage) return;
    // During a refetch, fetchNextPage only joins it. Cancelling it would leave stale pages.
    const result = await fetchNextPage({ cancelRefetch: false });
    const hasJoinedRefetch = result.isSuccess && result.data.pages.length === data?.pages.length;
    if (hasJoinedRefetch) await fetchNextPage({ cancelRefetch: false });
  }

  return {
    items: data?.pages.flatMap((page) => page.items),
    error,
    hasNextPage,
    isPlaceholderData,
    loadNextPage: () => void loadNextPage(),
    retry: () => void refetch(),
  };
}
