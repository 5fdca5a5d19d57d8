import type { Services } from '@/lib/services/types';

import { buildMemorySelection } from '../tables/memorySelection';
import type { MemoryQuery } from '../types';

/** Lists the ids of all matching memories, in display order. */
export async function listMemoryIds(services: Services, query: MemoryQuery): Promise<string[]> {
  const { sql, parameters } = buildMemorySelection(query, services.getCurrentTime(), null);
  const [{ ids }] = await services.database.query<{ ids: string }>(
    `SELECT json_group_array(id) AS ids FROM (${sql})`,
    parameters,
  );
  return JSON.parse(ids) as string[];
}
