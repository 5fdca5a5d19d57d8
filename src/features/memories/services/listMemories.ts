import type { Page } from '@/lib/query/usePagedArchiveQuery';
import type { Services } from '@/lib/services/types';

import { readSummaries } from '../tables/memoryQueries';
import { buildMemorySelection, type MemoryCursor } from '../tables/memorySelection';
import type { MemoryQuery, MemorySummary } from '../types';

// A multiple of every column count from 1 to 6, so that a page ends with a full row.
const PAGE_SIZE = 60;

/** Reads the page of matching memories that follows `cursor`. */
export async function listMemories(
  services: Services,
  query: MemoryQuery,
  cursor: MemoryCursor | null = null,
): Promise<Page<MemorySummary, MemoryCursor>> {
  const { sql, parameters } = buildMemorySelection(query, services.getCurrentTime(), cursor);
  const rows = await services.database.query<{ rowId: number; sortKey: string }>(
    `${sql} LIMIT ${PAGE_SIZE + 1}`,
    parameters,
  );
  const rowIds = rows.slice(0, PAGE_SIZE).map(({ rowId }) => rowId);
  const hasNextPage = rows.length > PAGE_SIZE;
  return {
    items: await readSummaries(services.database, rowIds),
    nextCursor: hasNextPage ? (JSON.parse(rows[PAGE_SIZE - 1].sortKey) as MemoryCursor) : null,
  };
}
