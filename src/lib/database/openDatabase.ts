import pLimit from 'p-limit';

import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { runInTransaction } from './runInTransaction';
import type { Database, SqlConnection } from './types';

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  // secure_delete overwrites deleted text instead of leaving it in free pages.
  await connection.executeScript(
    'PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000; PRAGMA secure_delete = ON',
  );
  await migrateDatabase(connection, MIGRATIONS);
  // journal_mode is stored in the file, so it is set only once the version is known to be ours.
  // synchronous = FULL makes a commit survive a power loss.
  await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  // A negative size is in KiB. Bulk edits overflow expo-sqlite's default cache of 2 MB.
  await connection.executeScript('PRAGMA cache_size = -16000');

  const enqueue = pLimit(1);
  return {
    query: (statement, parameters) => enqueue(() => connection.query(statement, parameters)),
    runTransaction: (work) => enqueue(() => runInTransaction(connection, work)),
  };
}
