import {
  keepPreviousData,
  replaceEqualDeep,
  useInfiniteQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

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

const MAX_SHORT_LIST_PAGE_COUNT = 10;

function isShortList(data: unknown): boolean {
  return !data || (data as InfiniteData<unknown>).pages.length <= MAX_SHORT_LIST_PAGE_COUNT;
}

/** Reads a list a page at a time. When `key` changes, the old items stay until new ones load. */
export function usePagedArchiveQuery<Item, Cursor>(
  key: unknown[],
  readPage: (services: Services, cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
): PagedList<Item> {
  const services = useServices();
  const isFocused = useIsFocused();
  const { data, error, hasNextPage, isPlaceholderData, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [ARCHIVE_QUERY_KEY, ...key],
    queryFn: ({ pageParam }) => readPage(services, pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    placeholderData: keepPreviousData,
    // A refetch reads every loaded page, so a long list on a hidden screen waits until it shows.
    enabled: (query) => isFocused || isShortList(query.state.data),
    // Rendering the visible rows again is faster than comparing every item of a long list.
    structuralSharing: (previous, next) =>
      isShortList(next) ? replaceEqualDeep(previous, next) : next,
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
