import SqliteDatabase from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/lib/database/types';

export function openNodeSqlConnection(filePath: string): SqlConnection {
  const database = new SqliteDatabase(filePath);
  return {
    query: async <Row>(statement: string, parameters: SqlValue[] = []) =>
      rethrowAsError(() => {
        const prepared = database.prepare<SqlValue[], Row>(statement);
        if (prepared.reader) return prepared.all(...parameters);
        prepared.run(...parameters);
        return [];
      }),
    executeScript: async (script) => void rethrowAsError(() => database.exec(script)),
    isInTransaction: async () => database.inTransaction,
  };
}

// The native addon keeps the error class of the first test file that loaded it, and Jest does not
// recognise an error from another file's realm.
function rethrowAsError<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    throw new Error((error as Error).message);
  }
}
