import type { Services } from '@/lib/services/types';

import type { TimelineSection } from '../types';

/** Lists the months that have memories, newest first. Year-only memories close their year. */
export function listTimelineSections(services: Services): Promise<TimelineSection[]> {
  return services.database.query<TimelineSection>(
    'SELECT period, memoryCount FROM timelineSections WHERE memoryCount > 0 ORDER BY period DESC',
  );
}
