import type { SqlExecutor } from '@/lib/database/types';

import type { MemoryRecord } from '../records/types';
import { deleteRows, JSON_LIST } from './sql';

/** Replaces the stored label ids of the given memories with those of their records. */
export async function writeLabelReferences(
  transaction: SqlExecutor,
  memories: { rowId: number; record: MemoryRecord }[],
): Promise<void> {
  if (memories.length === 0) return;
  const references = memories.map(({ rowId, record: { fields } }) => [
    rowId,
    {
      sender: fields.senderIds.value,
      recipient: fields.recipientIds.value,
      tag: fields.tagIds.value,
      occasion: fields.occasionId.value ? [fields.occasionId.value] : [],
    },
  ]);
  const rowIds = memories.map(({ rowId }) => rowId);
  await deleteRows(transaction, 'labelReferences', 'memoryRowId', rowIds);
  await transaction.query(
    `WITH memory AS MATERIALIZED (SELECT value ->> 0 AS rowId, value -> 1 AS ids FROM json_each(?))
     INSERT INTO labelReferences (memoryRowId, relation, sortIndex, labelId)
     SELECT memory.rowId, relation.key, label.key, label.value
     FROM memory, json_each(memory.ids) relation, json_each(relation.value) label`,
    [JSON.stringify(references)],
  );
}

/** Returns the row ids of the memories whose records hold one of `labelIds`. */
export async function listReferringRowIds(
  transaction: SqlExecutor,
  labelIds: string[],
): Promise<number[]> {
  if (labelIds.length === 0) return [];
  const [{ rowIds }] = await transaction.query<{ rowIds: string }>(
    `SELECT json_group_array(DISTINCT memoryRowId) AS rowIds
     FROM labelReferences WHERE labelId IN ${JSON_LIST}`,
    [JSON.stringify(labelIds)],
  );
  return JSON.parse(rowIds) as number[];
}

/** Rebuilds the people, tags and occasion of the given memories from their label references. */
export async function rebuildLinks(transaction: SqlExecutor, rowIds: number[]): Promise<void> {
  if (rowIds.length === 0) return;
  const parameters = [JSON.stringify(rowIds)];
  await deleteRows(transaction, 'memoryPeople', 'memoryRowId', rowIds);
  await deleteRows(transaction, 'memoryTags', 'memoryRowId', rowIds);
  // OR IGNORE keeps the first of several references that resolve to one label.
  await transaction.query(
    `INSERT OR IGNORE INTO memoryPeople (memoryRowId, personId, direction, sortIndex, createdAt)
     SELECT memoryRowId, resolvedId, relation, sortIndex, memories.createdAt
     FROM memories CROSS JOIN labelReferences ON memoryRowId = memories.rowId
     CROSS JOIN people ON people.id = labelId
     WHERE memories.rowId IN ${JSON_LIST} AND relation IN ('sender', 'recipient')`,
    parameters,
  );
  await transaction.query(
    `INSERT OR IGNORE INTO memoryTags (memoryRowId, tagId, sortIndex, createdAt)
     SELECT memoryRowId, resolvedId, sortIndex, memories.createdAt
     FROM memories CROSS JOIN labelReferences ON memoryRowId = memories.rowId
     CROSS JOIN tags ON tags.id = labelId
     WHERE memories.rowId IN ${JSON_LIST} AND relation = 'tag'`,
    parameters,
  );
  await transaction.query(
    `UPDATE memories SET
       hasPeople = EXISTS (SELECT 1 FROM memoryPeople WHERE memoryRowId = memories.rowId),
       occasionId = (
         SELECT resolvedId FROM labelReferences JOIN occasions ON occasions.id = labelId
         WHERE memoryRowId = memories.rowId AND relation = 'occasion')
     WHERE rowId IN ${JSON_LIST}`,
    parameters,
  );
}

/** Reads the names of each memory's people, tags and occasion, by row id. */
export async function readLabelNames(
  transaction: SqlExecutor,
  rowIds: number[],
): Promise<Record<number, string[]>> {
  if (rowIds.length === 0) return {};
  const [{ namesByRowId }] = await transaction.query<{ namesByRowId: string }>(
    `SELECT json_group_object(rowId, json((
       SELECT json_group_array(name) FROM (
         SELECT name FROM memoryPeople JOIN people ON people.id = personId
         WHERE memoryRowId = memories.rowId
         UNION ALL
         SELECT name FROM memoryTags JOIN tags ON tags.id = tagId WHERE memoryRowId = memories.rowId
         UNION ALL
         SELECT name FROM occasions WHERE occasions.id = occasionId)
     ))) AS namesByRowId
     FROM memories WHERE rowId IN ${JSON_LIST}`,
    [JSON.stringify(rowIds)],
  );
  return JSON.parse(namesByRowId) as Record<number, string[]>;
}
