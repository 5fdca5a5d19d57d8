import { buildTextMatch } from '@/features/memories/search/textMatch';
import { buildMemoryFilter } from '@/features/memories/tables/memoryFilter';
import type { MemoryQuery } from '@/features/memories/types';
import type { Services } from '@/lib/services/types';

/** Unlike `countMemories`, counts no images, so text without filters reads only the index. */
export async function countMatches(
  services: Services,
  { text, ...filters }: MemoryQuery,
): Promise<number> {
  const tables = buildTextMatch(text)?.tables ?? { sql: 'memories', parameters: [] };
  const filter = buildMemoryFilter(filters, services.getCurrentTime());
  // SQLite omits an unused join only outside an aggregate. LIMIT keeps the subquery separate.
  const [{ matchCount }] = await services.database.query<{ matchCount: number }>(
    `SELECT count(*) AS matchCount FROM (SELECT 1 FROM ${tables.sql} WHERE ${filter.sql} LIMIT -1)`,
    [...tables.parameters, ...filter.parameters],
  );
  return matchCount;
}
