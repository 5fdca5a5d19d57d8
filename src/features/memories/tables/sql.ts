import type { SqlExecutor, SqlValue } from '@/lib/database/types';

/** The right side of `IN`, for a list of any length that is bound as one JSON array. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/**
 * Inserts `rows` in one statement, which ends with `clauses`. Property names are column names,
 * and an object value is stored as JSON text.
 */
export async function insertRows<Result = never>(
  transaction: SqlExecutor,
  table: string,
  rows: object[],
  clauses = '',
): Promise<Result[]> {
  if (rows.length === 0) return [];
  const columns = Object.keys(rows[0]);
  const values = columns.map((column) => `value ->> '${column}'`);
  // Materialising parses each row once, rather than once for each column.
  // Without a WHERE clause, SQLite would parse ON CONFLICT as a join constraint.
  return transaction.query<Result>(
    `WITH input AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
     INSERT INTO ${table} (${columns.join()})
     SELECT ${values.join()} FROM input WHERE true ${clauses}`,
    [JSON.stringify(rows)],
  );
}

/** Returns the clause that makes an insert update `columns` of the row with the same `id`. */
export function buildUpsertClause(columns: string[]): string {
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  return `ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`;
}

export async function deleteRows(
  transaction: SqlExecutor,
  table: string,
  column: string,
  values: SqlValue[],
): Promise<void> {
  if (values.length === 0) return;
  await transaction.query(`DELETE FROM ${table} WHERE ${column} IN ${JSON_LIST}`, [
    JSON.stringify(values),
  ]);
}

/** Runs a statement that selects one column named `json`, and parses each row. */
export async function queryJson<Item>(
  executor: SqlExecutor,
  statement: string,
  parameters?: SqlValue[],
): Promise<Item[]> {
  const rows = await executor.query<{ json: string }>(statement, parameters);
  return rows.map(({ json }) => JSON.parse(json) as Item);
}
