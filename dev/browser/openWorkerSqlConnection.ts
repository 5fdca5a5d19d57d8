import type { SqlConnection } from '@/lib/database/types';

import { callWorker } from './callWorker';

/** SQLite with FTS5, which expo-sqlite's browser build lacks. One tab can hold it at a time. */
export function openWorkerSqlConnection(): SqlConnection {
  const worker = new window.Worker('/sqlWorker.mjs', { type: 'module' });
  return {
    query: (...args) => callWorker(worker, { methodName: 'query', args }),
    executeScript: (...args) => callWorker(worker, { methodName: 'executeScript', args }),
    isInTransaction: () => callWorker(worker, { methodName: 'isInTransaction', args: [] }),
  };
}
