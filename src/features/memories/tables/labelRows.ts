import type { SqlExecutor } from '@/lib/database/types';

import { isTombstone } from '../records/isTombstone';
import { resolveLabels, type ResolvableLabel } from '../records/resolveLabels';
import type { LabelRecord, RecordChange, Tombstone } from '../records/types';
import type { LabelKind } from '../types';
import { getNameKey } from '../utils/labelNames';
import { buildUpsertClause, deleteRows, insertRows, JSON_LIST } from './sql';

export const LABEL_TABLES: Record<LabelKind, string> = {
  person: 'people',
  tag: 'tags',
  occasion: 'occasions',
};

/** The example's labels never resolve to the user's: no name key holds an upper-case letter. */
export function getStoredNameKey(name: string, isExample: boolean): string {
  return isExample ? `EXAMPLE ${getNameKey(name)}` : getNameKey(name);
}

/** Resolves the labels connected to `changedIds` again, and returns those whose result changed. */
async function updateResolvedIds(
  transaction: SqlExecutor,
  table: string,
  changedIds: string[],
): Promise<string[]> {
  const labels = await transaction.query<ResolvableLabel>(
    `WITH RECURSIVE connected (id) AS (
       SELECT value FROM json_each(?)
       UNION
       SELECT other.id FROM connected JOIN ${table} label USING (id)
       JOIN ${table} other ON other.nameKey = label.nameKey OR other.id = label.mergedIntoId
       UNION
       SELECT other.id FROM connected
       JOIN ${table} other ON other.mergedIntoId = connected.id OR other.resolvedId = connected.id
     )
     SELECT id, nameKey, mergedIntoId FROM ${table} WHERE id IN connected`,
    [JSON.stringify(changedIds)],
  );
  const rows = await transaction.query<{ id: string }>(
    `UPDATE ${table} SET resolvedId = value ->> 1 FROM json_each(?)
     WHERE ${table}.id = value ->> 0 AND resolvedId IS NOT value ->> 1
     RETURNING id`,
    [JSON.stringify([...resolveLabels(labels)])],
  );
  return rows.map(({ id }) => id);
}

/** Stores labels of one kind. Returns the ids that now resolve differently, deleted ones included. */
export async function writeLabelRows(
  transaction: SqlExecutor,
  kind: LabelKind,
  changes: RecordChange<LabelRecord | Tombstone>[],
): Promise<string[]> {
  const table = LABEL_TABLES[kind];
  const deletedIds: string[] = [];
  const rows: object[] = [];
  for (const { record, isExample } of changes) {
    if (isTombstone(record)) {
      deletedIds.push(record.id);
      continue;
    }
    const { name, mergedIntoId } = record.fields;
    rows.push({
      id: record.id,
      name: name.value,
      nameKey: getStoredNameKey(name.value, isExample),
      mergedIntoId: mergedIntoId.value,
      isExample,
      createdAt: record.createdAt,
    });
  }
  await deleteRows(transaction, table, 'id', deletedIds);
  await insertRows(
    transaction,
    table,
    rows,
    buildUpsertClause(['name', 'nameKey', 'mergedIntoId']),
  );
  const changedIds = changes.map(({ record }) => record.id);
  return [...deletedIds, ...(await updateResolvedIds(transaction, table, changedIds))];
}

/** Returns the id of every label that resolves to one of `labelIds`. */
export async function listAliasIds(
  executor: SqlExecutor,
  kind: LabelKind,
  labelIds: string[],
): Promise<string[]> {
  const rows = await executor.query<{ id: string }>(
    `SELECT id FROM ${LABEL_TABLES[kind]} WHERE resolvedId IN ${JSON_LIST}`,
    [JSON.stringify(labelIds)],
  );
  return rows.map(({ id }) => id);
}
