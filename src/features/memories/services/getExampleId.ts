import type { SqlExecutor } from '@/lib/database/types';

/** Returns null when the archive has no example. */
export async function getExampleId({
  database,
}: {
  database: SqlExecutor;
}): Promise<string | null> {
  const rows = await database.query<{ id: string }>(
    "SELECT id FROM records WHERE isExample AND kind = 'memory'",
  );
  return rows.at(0)?.id ?? null;
}
