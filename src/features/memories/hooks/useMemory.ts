import type { UseQueryResult } from '@tanstack/react-query';

import { useArchiveQuery } from '@/lib/query/useArchiveQuery';

import { getMemory } from '../services/getMemory';
import type { Memory } from '../types';

/** `data` is null when the memory is deleted or unknown. */
export function useMemory(id: string): UseQueryResult<Memory | null> {
  return useArchiveQuery(['memory', id], (services) => getMemory(services, id));
}
