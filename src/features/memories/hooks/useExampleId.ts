import { useArchiveQuery } from '@/lib/query/useArchiveQuery';

import { getExampleId } from '../services/getExampleId';

/** Returns null when the archive has no example, and undefined while loading. */
export function useExampleId(): string | null | undefined {
  return useArchiveQuery(['exampleId'], getExampleId).data;
}
