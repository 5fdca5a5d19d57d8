import type { QueryClient } from '@tanstack/react-query';

import type { Emitter } from '@/shared/utils/createEmitter';

export const ARCHIVE_QUERY_KEY = 'archive';

/**
 * Refetches archive queries after each change, and returns a function that stops doing so.
 * Changes during a refetch share one more refetch, so a burst of writes cannot starve the screen.
 */
export function refreshOnArchiveChange(
  queryClient: QueryClient,
  archiveChanges: Emitter,
): () => void {
  const filter = { queryKey: [ARCHIVE_QUERY_KEY] };
  let isRefreshing = false;
  let isStale = false;

  async function refreshQueries(): Promise<void> {
    isRefreshing = true;
    while (isStale) {
      // A fetch that is already in flight may have read its rows before the change.
      isStale = queryClient.isFetching(filter) > 0;
      await queryClient.invalidateQueries(filter, { cancelRefetch: false });
    }
    isRefreshing = false;
  }

  return archiveChanges.subscribe(() => {
    isStale = true;
    if (!isRefreshing) void refreshQueries();
  });
}
