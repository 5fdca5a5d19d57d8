import { readSummaries } from '@/features/memories/tables/memoryQueries';
import type { Services } from '@/lib/services/types';

import type { TimelineWindow } from '../types';

const WINDOW_SIZE = 150;
const WINDOW_STEP = 30;

/** The window moves in steps, and reaches at least 30 memories back and 90 ahead. */
export function getWindowStartIndex(firstVisibleIndex: number): number {
  return Math.max(0, Math.floor(firstVisibleIndex / WINDOW_STEP) - 1) * WINDOW_STEP;
}

/** Reads the memories from `startIndex` on. The earlier ones are skipped in the index. */
export async function readTimelineWindow(
  services: Services,
  startIndex: number,
): Promise<TimelineWindow> {
  const rows = await services.database.query<{ rowId: number }>(
    `SELECT rowId FROM memories ORDER BY timelineDate DESC, createdAt DESC, rowId DESC
     LIMIT ${WINDOW_SIZE} OFFSET ?`,
    [startIndex],
  );
  const rowIds = rows.map(({ rowId }) => rowId);
  return { startIndex, memories: await readSummaries(services.database, rowIds) };
}
