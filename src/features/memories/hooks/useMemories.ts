import { usePagedArchiveQuery, type PagedList } from '@/lib/query/usePagedArchiveQuery';

import { listMemories } from '../services/listMemories';
import type { MemoryCursor } from '../tables/memorySelection';
import type { MemoryQuery, MemorySummary } from '../types';

export function useMemories(query: MemoryQuery): PagedList<MemorySummary> {
  return usePagedArchiveQuery<MemorySummary, MemoryCursor>(
    ['memories', query],
    (services, cursor) => listMemories(services, query, cursor),
  );
}
