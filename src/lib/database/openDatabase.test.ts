import { openNodeSqlConnection } from '@test/node/openNodeSqlConnection';

import { migrateDatabase } from './migrateDatabase';
import { openDatabase } from './openDatabase';

const listTableNames = async (connection) =>
  (await connection.query('SELECT name FROM sqlite_schema')).map(({ name }) => name);

describe('migrateDatabase', () => {
  it('runs only the migrations after the stored version', async () => {
    const connection = openNodeSqlConnection(':memory:');
    await migrateDatabase(connection, ['CREATE TABLE first (value)']);

    await migrateDatabase(connection, [
      'CREATE TABLE first (value)',
      'CREATE TABLE second (value)',
    ]);

    expect(await listTableNames(connection)).toEqual(['first', 'second']);
  });

  it('leaves the database unchanged when a later migration fails', async () => {
    const connection = openNodeSqlConnection(':memory:');

    const migration = migrateDatabase(connection, ['CREATE TABLE first (value)', 'INVALID']);

    await expect(migration).rejects.toThrow('syntax error');
    expect(await listTableNames(connection)).toEqual([]);
  });

  it('rejects a database from a newer version', async () => {
    const connection = openNodeSqlConnection(':memory:');
    await connection.executeScript('PRAGMA user_version = 2');

    await expect(migrateDatabase(connection, [''])).rejects.toMatchObject({
      userMessage: expect.stringContaining('Update the app'),
    });
  });
});

describe('runTransaction', () => {
  let database;

  beforeEach(async () => {
    database = await openDatabase(openNodeSqlConnection(':memory:'));
    await database.query('CREATE TABLE items (value)');
  });

  it('keeps a concurrent statement out of a transaction that rolls back', async () => {
    await Promise.allSettled([
      database.runTransaction(async (transaction) => {
        await transaction.query("INSERT INTO items VALUES ('inside')");
        throw new Error('Injected failure');
      }),
      database.query("INSERT INTO items VALUES ('outside')"),
    ]);

    expect(await database.query('SELECT value FROM items')).toEqual([{ value: 'outside' }]);
  });

  it('reports a full disk instead of the failed rollback', async () => {
    await database.query('PRAGMA max_page_count = 1');

    const write = database.runTransaction((transaction) =>
      transaction.query('INSERT INTO items VALUES (zeroblob(1000000))'),
    );

    await expect(write).rejects.toThrow('database or disk is full');
  });
});
