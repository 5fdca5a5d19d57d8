import { queryJson } from '@/features/memories/tables/sql';
import type { Services } from '@/lib/services/types';

import type { TimelineSection } from '../types';

/** Lists the months that have memories, newest first. Year-only memories close their year. */
export async function listTimelineSections(services: Services): Promise<TimelineSection[]> {
  const [sections] = await queryJson<TimelineSection[]>(
    services.database,
    `SELECT json_group_array(json_object('period', period, 'memoryCount', memoryCount)) AS json
     FROM (SELECT * FROM timelineSections WHERE memoryCount > 0 ORDER BY period DESC)`,
  );
  return sections;
}
