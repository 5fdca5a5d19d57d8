import pLimit from 'p-limit';

export const MAX_CONCURRENCY = 4;

/**
 * Maps four items at a time. After a rejection it starts no more, and waits for the running ones
 * before it rejects, so that no work outlives its sync cycle.
 */
export async function mapConcurrently<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const errors: unknown[] = [];
  await pLimit(MAX_CONCURRENCY).map(items, async (item, index) => {
    if (errors.length > 0) return;
    try {
      results[index] = await mapItem(item);
    } catch (error) {
      errors.push(error);
    }
  });
  if (errors.length > 0) throw errors[0];
  return results;
}
