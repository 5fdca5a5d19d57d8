import type { UseQueryResult } from '@tanstack/react-query';

import { useArchiveQuery } from '@/lib/query/useArchiveQuery';

import { countMemories } from '../services/countMemories';
import type { MemoryCounts, MemoryQuery } from '../types';

export function useMemoryCount(query: MemoryQuery): UseQueryResult<MemoryCounts> {
  return useArchiveQuery(['memoryCount', query], (services) => countMemories(services, query));
}
