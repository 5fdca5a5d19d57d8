import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/lib/database/types';

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('archive.db', {
    // On Android, a shared connection closes when either JavaScript wrapper is collected.
    useNewConnection: true,
    // The default also finalises FTS5's internal statements, which is a use-after-free.
    finalizeUnusedStatementsBeforeClosing: false,
  });
  return {
    query: (statement, parameters = []) => database.getAllAsync(statement, parameters),
    executeScript: (script) => database.execAsync(script),
    isInTransaction: () => database.isInTransactionAsync(),
  };
}
