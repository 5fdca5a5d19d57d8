import { sortBy } from 'es-toolkit/array/sortBy';

import { listMemoryRowIds } from '@/features/memories/services/listMemories';
import { readMemories } from '@/features/memories/tables/memoryQueries';
import type { Memory } from '@/features/memories/types';
import type { Page } from '@/lib/query/usePagedArchiveQuery';
import type { Services } from '@/lib/services/types';

const PAGE_SIZE = 20;

/** Reads the memories of `memoryIds` from `offset` on, in that order. Deleted ones are left out. */
export async function listReviewMemories(
  services: Services,
  memoryIds: string[],
  offset: number,
): Promise<Page<Memory, number>> {
  const nextOffset = offset + PAGE_SIZE;
  const pageIds = memoryIds.slice(offset, nextOffset);
  const { items: rowIds } = await listMemoryRowIds(
    services,
    { memoryIds: pageIds },
    null,
    PAGE_SIZE,
  );
  const memories = await readMemories(services.database, rowIds);
  return {
    items: sortBy(memories, [({ id }) => pageIds.indexOf(id)]),
    nextCursor: nextOffset < memoryIds.length ? nextOffset : null,
  };
}
