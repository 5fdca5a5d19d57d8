import type { SqlExecutor } from '@/lib/database/types';

import type { MemorySummary } from '../types';
import { queryJson } from './sql';

// SQLite builds nested results as JSON, so that one statement reads a memory with its labels.

export function buildJsonBoolean(column: string): string {
  return `json(iif(${column}, 'true', 'false'))`;
}

/** A `SavedImage`, from a row of `images`. */
export const IMAGE_JSON = `json_object(
  'id', images.id, 'role', role, 'original', json(original), 'edits', json(edits),
  'hasOriginal', ${buildJsonBoolean('hasOriginal')})`;

/** The `json_object` arguments of a `MemorySummary`, from a row of `memories`. */
export const SUMMARY_PROPERTIES = `
  'id', memories.id, 'title', title, 'memoryDate', memoryDate,
  'createdAt', memories.createdAt, 'imageCount', imageCount,
  'treasured', ${buildJsonBoolean('treasured')},
  'isExample', ${buildJsonBoolean('memories.isExample')},
  'occasion', json((
    SELECT json_object('id', occasions.id, 'name', name) FROM occasions
    WHERE occasions.id = occasionId)),
  'cover', json((SELECT ${IMAGE_JSON} FROM images WHERE images.id = coverImageId))`;

/** Reads the summaries of `rowIds`, in that order. A deleted memory is left out. */
export function readSummaries(executor: SqlExecutor, rowIds: number[]): Promise<MemorySummary[]> {
  return queryJson<MemorySummary>(
    executor,
    `SELECT json_object(${SUMMARY_PROPERTIES}) AS json
     FROM json_each(?) list CROSS JOIN memories ON memories.rowId = list.value ORDER BY list.key`,
    [JSON.stringify(rowIds)],
  );
}
