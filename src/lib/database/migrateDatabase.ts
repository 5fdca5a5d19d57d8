import { startupStrings } from '@/shared/strings/startup';
import { UserFacingError } from '@/shared/utils/errors';

import { runInTransaction } from './runInTransaction';
import type { SqlConnection } from './types';

/** Runs every pending migration in one transaction, so a failure leaves the database unchanged. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: string[],
): Promise<void> {
  const [{ user_version: storedVersion }] = await connection.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion === migrations.length) return;
  if (storedVersion > migrations.length) {
    throw new UserFacingError(
      `user_version is ${storedVersion}; expected at most ${migrations.length}`,
      startupStrings.newerVersion,
    );
  }

  await runInTransaction(connection, async () => {
    for (const script of migrations.slice(storedVersion)) await connection.executeScript(script);
    await connection.executeScript(`PRAGMA user_version = ${migrations.length}`);
  });
}
