import type { SqlExecutor } from '@/lib/database/types';

import type { Memory, MemorySummary } from '../types';
import { queryJson } from './sql';

// SQLite builds nested results as JSON, so that one statement reads a memory with its labels.

function buildJsonBoolean(column: string): string {
  return `json(iif(${column}, 'true', 'false'))`;
}

/** A `SavedImage`, from a row of `images`. */
export const IMAGE_JSON = `json_object(
  'id', images.id, 'role', role, 'original', json(original), 'edits', json(edits),
  'hasOriginal', ${buildJsonBoolean('hasOriginal')})`;

/** The `json_object` arguments of a `MemorySummary`, from a row of `memories`. */
const SUMMARY_PROPERTIES = `
  'id', memories.id, 'title', title, 'memoryDate', memoryDate,
  'createdAt', memories.createdAt, 'imageCount', imageCount,
  'treasured', ${buildJsonBoolean('treasured')},
  'isExample', ${buildJsonBoolean('memories.isExample')},
  'occasion', json((
    SELECT json_object('id', occasions.id, 'name', name) FROM occasions
    WHERE occasions.id = occasionId)),
  'cover', json((SELECT ${IMAGE_JSON} FROM images WHERE images.id = coverImageId))`;

function buildLabelList(source: string): string {
  return `json((
    SELECT json_group_array(json_object('id', label.id, 'name', name) ORDER BY sortIndex)
    FROM ${source} WHERE memoryRowId = memories.rowId))`;
}

const PEOPLE = 'memoryPeople JOIN people label ON label.id = personId';

/** The `json_object` arguments of a `Memory`, from a row of `memories`. */
export const MEMORY_PROPERTIES = `
  ${SUMMARY_PROPERTIES},
  'senders', ${buildLabelList(`${PEOPLE} AND direction = 'sender'`)},
  'recipients', ${buildLabelList(`${PEOPLE} AND direction = 'recipient'`)},
  'tags', ${buildLabelList('memoryTags JOIN tags label ON label.id = tagId')},
  'images', json((
    SELECT json_group_array(${IMAGE_JSON} ORDER BY sortIndex, images.id)
    FROM images WHERE memoryId = memories.id)),
  'ocrStatus', (
    SELECT CASE
      WHEN count(*) = 0 THEN 'none'
      WHEN sum(ocrStatus = 'pending') THEN 'pending'
      WHEN sum(ocrStatus = 'failed') THEN 'failed'
      ELSE 'done' END
    FROM images WHERE memoryId = memories.id),
  'syncState', (SELECT syncState FROM records WHERE records.id = memories.id),
  'notes', notes,
  'recognizedText', recognizedText,
  'isTextEdited', ${buildJsonBoolean('isTextEdited')}`;

function readInOrder<Item>(
  executor: SqlExecutor,
  properties: string,
  rowIds: number[],
): Promise<Item[]> {
  return queryJson<Item>(
    executor,
    `SELECT json_object(${properties}) AS json
     FROM json_each(?) list CROSS JOIN memories ON memories.rowId = list.value ORDER BY list.key`,
    [JSON.stringify(rowIds)],
  );
}

/** Reads the summaries of `rowIds`, in that order. A deleted memory is left out. */
export function readSummaries(executor: SqlExecutor, rowIds: number[]): Promise<MemorySummary[]> {
  return readInOrder(executor, SUMMARY_PROPERTIES, rowIds);
}

/** Like `readSummaries`, with every property of each memory. */
export function readMemories(executor: SqlExecutor, rowIds: number[]): Promise<Memory[]> {
  return readInOrder(executor, MEMORY_PROPERTIES, rowIds);
}
