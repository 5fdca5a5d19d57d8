import type { Services } from '@/lib/services/types';

/** Lists the years that occur in a `memoryDate`, oldest first. */
export async function listMemoryYears({ database }: Services): Promise<number[]> {
  const rows = await database.query<{ year: string }>(
    `SELECT DISTINCT substr(memoryDate, 1, 4) AS year FROM memories
     WHERE memoryDate IS NOT NULL ORDER BY year`,
  );
  return rows.map(({ year }) => Number(year));
}
