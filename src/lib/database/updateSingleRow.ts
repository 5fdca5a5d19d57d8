import type { SqlExecutor, SqlValue } from './types';

/** Updates a table that has one row. The property names of `changes` are column names. */
export async function updateSingleRow(
  executor: SqlExecutor,
  table: string,
  changes: Record<string, SqlValue>,
): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  await executor.query(`UPDATE ${table} SET ${assignments.join(', ')}`, Object.values(changes));
}
