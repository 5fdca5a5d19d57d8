import type { Services } from '@/lib/services/types';

import { buildMemoryFilter } from '../tables/memoryFilter';
import type { MemoryCounts, MemoryQuery } from '../types';

export async function countMemories(services: Services, query: MemoryQuery): Promise<MemoryCounts> {
  const { sql, parameters } = buildMemoryFilter(query, services.getCurrentTime());
  const [counts] = await services.database.query<MemoryCounts>(
    `SELECT count(*) AS memoryCount, coalesce(sum(imageCount), 0) AS imageCount
     FROM memories WHERE ${sql}`,
    parameters,
  );
  return counts;
}
