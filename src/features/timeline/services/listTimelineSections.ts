import type { Services } from '@/lib/services/types';

import type { TimelineSection } from '../types';

/** Lists the months that have memories, newest first. Year-only memories close their year. */
export function listTimelineSections(services: Services): Promise<TimelineSection[]> {
  return services.database.query<TimelineSection>(
    `SELECT substr(timelineDate, 1, 7) AS period, count(*) AS memoryCount
     FROM memories GROUP BY period ORDER BY period DESC`,
  );
}
