import type { SqlConnection } from '@/lib/database/types';

/** SQLite with FTS5, which expo-sqlite's browser build lacks. One tab can hold it at a time. */
export function openWorkerSqlConnection(): SqlConnection {
  const worker = new window.Worker('/sqlWorker.mjs', { type: 'module' });

  function callWorker<Result>(
    methodName: keyof SqlConnection,
    ...args: unknown[]
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }) => {
        port1.close();
        if ('errorMessage' in data) reject(new Error(data.errorMessage));
        else resolve(data.result);
      };
      worker.postMessage({ methodName, args }, [port2]);
    });
  }

  return {
    query: (statement, parameters) => callWorker('query', statement, parameters),
    executeScript: (script) => callWorker('executeScript', script),
    isInTransaction: () => callWorker('isInTransaction'),
  };
}
