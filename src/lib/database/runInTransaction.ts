import type { SqlConnection } from './types';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  work: (transaction: SqlConnection) => Promise<Result>,
): Promise<Result> {
  try {
    await connection.executeScript('BEGIN IMMEDIATE');
    const result = await work(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLITE_FULL can roll back by itself, and a failing ROLLBACK would replace that error.
    if (await connection.isInTransaction()) await connection.executeScript('ROLLBACK');
    throw error;
  }
}
