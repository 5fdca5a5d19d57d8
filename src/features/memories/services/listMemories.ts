import type { Page } from '@/lib/query/usePagedArchiveQuery';
import type { Services } from '@/lib/services/types';

import { readSummaries } from '../tables/memoryQueries';
import { buildMemorySelection, type MemoryCursor } from '../tables/memorySelection';
import type { MemoryQuery, MemorySummary } from '../types';

// A multiple of every column count from 1 to 6, so that a page ends with a full row.
const PAGE_SIZE = 60;

/** Selects the `rowId` of up to `pageSize` matching memories that follow `cursor`. */
export async function listMemoryRowIds(
  services: Services,
  query: MemoryQuery,
  cursor: MemoryCursor | null,
  pageSize: number,
): Promise<Page<number, MemoryCursor>> {
  const { sql, parameters } = buildMemorySelection(query, services.getCurrentTime(), cursor);
  const rows = await services.database.query<{ rowId: number; sortKey: string }>(
    `${sql} LIMIT ${pageSize + 1}`,
    parameters,
  );
  const hasNextPage = rows.length > pageSize;
  return {
    items: rows.slice(0, pageSize).map(({ rowId }) => rowId),
    nextCursor: hasNextPage ? (JSON.parse(rows[pageSize - 1].sortKey) as MemoryCursor) : null,
  };
}

/** Reads the page of matching memories that follows `cursor`. */
export async function listMemories(
  services: Services,
  query: MemoryQuery,
  cursor: MemoryCursor | null = null,
): Promise<Page<MemorySummary, MemoryCursor>> {
  const { items: rowIds, nextCursor } = await listMemoryRowIds(services, query, cursor, PAGE_SIZE);
  return { items: await readSummaries(services.database, rowIds), nextCursor };
}
