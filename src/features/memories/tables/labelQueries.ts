import type { SqlExecutor, SqlValue } from '@/lib/database/types';

import type { LabelKind, LabelSummary } from '../types';
import { getStoredNameKey, LABEL_TABLES } from './labelRows';
import { JSON_LIST } from './sql';

/** Reads the labels that stand for themselves and satisfy `condition`. */
export async function queryLabels(
  executor: SqlExecutor,
  kind: LabelKind,
  condition = 'true',
  parameters: SqlValue[] = [],
): Promise<LabelSummary[]> {
  const rows = await executor.query<Omit<LabelSummary, 'isExample'> & { isExample: number }>(
    `SELECT id, name, memoryCount, isExample FROM ${LABEL_TABLES[kind]}
     WHERE resolvedId = id AND ${condition}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, isExample: Boolean(row.isExample) }));
}

/** Reads the label that `id` resolves to. */
export async function readLabel(
  executor: SqlExecutor,
  kind: LabelKind,
  id: string,
): Promise<LabelSummary | null> {
  const condition = `id = (SELECT resolvedId FROM ${LABEL_TABLES[kind]} WHERE id = ?)`;
  return (await queryLabels(executor, kind, condition, [id])).at(0) ?? null;
}

/**
 * Returns the label for each of `names`, or null. Only the example finds its own labels, and it
 * shares nothing but occasions with the user's memories.
 */
export async function findLabelsByName(
  executor: SqlExecutor,
  kind: LabelKind,
  names: string[],
  isExample: boolean,
): Promise<(LabelSummary | null)[]> {
  if (names.length === 0) return [];
  const scopes = isExample && kind === 'occasion' ? [true, false] : [isExample];
  const keysByName = names.map((name) => scopes.map((scope) => getStoredNameKey(name, scope)));
  const labels = await queryLabels(executor, kind, `nameKey IN ${JSON_LIST}`, [
    JSON.stringify(keysByName.flat()),
  ]);
  const labelsByKey = new Map(
    labels.map((label) => [getStoredNameKey(label.name, label.isExample), label]),
  );
  return keysByName.map((keys) => keys.map((key) => labelsByKey.get(key)).find(Boolean) ?? null);
}
