import { buildPartialMatch } from '@/features/memories/search/textMatch';
import { listMemoryRowIds } from '@/features/memories/services/listMemories';
import { buildMemoryFilter } from '@/features/memories/tables/memoryFilter';
import { readMemories } from '@/features/memories/tables/memoryQueries';
import type { MemoryCursor } from '@/features/memories/tables/memorySelection';
import type { MemoryQuery } from '@/features/memories/types';
import type { Page } from '@/lib/query/usePagedArchiveQuery';
import type { Services } from '@/lib/services/types';
import { getQueryTerms } from '@/shared/utils/tokenizeText';

import type { SearchItem } from '../types';
import { getSignificantTerms } from '../utils/getSignificantTerms';
import { countMatches } from './countMatches';

/** Fills a tablet's screen. Each keystroke reads a page, so it is no larger. */
export const SEARCH_PAGE_SIZE = 12;

export type SearchCursor = { matchCursor: MemoryCursor } | { partialMatchOffset: number };
type SearchPage = Page<SearchItem, SearchCursor>;

async function readResults(
  services: Services,
  rowIds: number[],
  queryTerms: string[],
): Promise<SearchItem[]> {
  const memories = await readMemories(services.database, rowIds);
  return memories.map((memory) => ({ type: 'result', memory, queryTerms }));
}

async function listMatches(
  services: Services,
  query: MemoryQuery,
  cursor: MemoryCursor | null,
): Promise<SearchPage> {
  const { items: rowIds, nextCursor } = await listMemoryRowIds(
    services,
    query,
    cursor,
    SEARCH_PAGE_SIZE,
  );
  return {
    items: await readResults(services, rowIds, getQueryTerms(query.text ?? '')),
    nextCursor: nextCursor && { matchCursor: nextCursor },
  };
}

async function listPartialMatches(
  services: Services,
  { text = '', ...filters }: MemoryQuery,
  offset: number,
): Promise<SearchPage> {
  const terms = getSignificantTerms(text);
  if (terms.length === 0) return { items: [], nextCursor: null };

  const { tables, score } = buildPartialMatch(terms);
  const filter = buildMemoryFilter(filters, services.getCurrentTime());
  const rows = await services.database.query<{ rowId: number }>(
    `SELECT rankingKeys.rowId AS rowId FROM ${tables.sql} WHERE ${filter.sql}
     ORDER BY ${score.sql} DESC, rankingKeys.createdAt DESC, rankingKeys.rowId DESC
     LIMIT ${SEARCH_PAGE_SIZE + 1} OFFSET ?`,
    [...tables.parameters, ...filter.parameters, ...score.parameters, offset],
  );
  const rowIds = rows.slice(0, SEARCH_PAGE_SIZE).map(({ rowId }) => rowId);
  return {
    items: await readResults(services, rowIds, terms),
    nextCursor: rows.length > rowIds.length ? { partialMatchOffset: offset + rowIds.length } : null,
  };
}

/** Reads a page of the memories that match `query`, or of partial matches when there are none. */
export async function searchMemories(
  services: Services,
  query: MemoryQuery,
  cursor: SearchCursor | null = null,
): Promise<SearchPage> {
  if (cursor && 'matchCursor' in cursor) return listMatches(services, query, cursor.matchCursor);
  if (cursor) return listPartialMatches(services, query, cursor.partialMatchOffset);

  const matches = await listMatches(services, query, null);
  const matchCount = matches.nextCursor
    ? await countMatches(services, query)
    : matches.items.length;
  const { items, nextCursor } =
    matchCount > 0 ? matches : await listPartialMatches(services, query, 0);
  return { items: [{ type: 'summary', matchCount }, ...items], nextCursor };
}
