import { useQueryClient } from '@tanstack/react-query';

import { ARCHIVE_QUERY_KEY } from '@/lib/query/refreshOnArchiveChange';

/** Returns a function that reads every mounted archive query again, and resolves when they have. */
export function useRefetchArchive(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [ARCHIVE_QUERY_KEY] });
}
