import initializeSqlite from './vendor/sqlite/sqlite3.mjs';

const sqlitePromise = initializeSqlite();
const databasePromise = sqlitePromise
  .then((sqlite) => sqlite.installOpfsSAHPoolVfs({}))
  .then((pool) => new pool.OpfsSAHPoolDb('/archive.db'));

const methods = {
  query: (database, statement, parameters) =>
    database.selectObjects(statement, parameters?.length ? parameters : undefined),
  executeScript: (database, script) => void database.exec(script),
  isInTransaction: async (database) =>
    (await sqlitePromise).capi.sqlite3_get_autocommit(database) === 0,
};

self.onmessage = async ({ data: { methodName, args }, ports: [replyPort] }) => {
  try {
    replyPort.postMessage({ result: await methods[methodName](await databasePromise, ...args) });
  } catch (error) {
    replyPort.postMessage({ errorMessage: error.message });
  }
};
