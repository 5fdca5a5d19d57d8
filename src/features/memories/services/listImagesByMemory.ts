import type { Services } from '@/lib/services/types';

import { IMAGE_JSON } from '../tables/memoryQueries';
import { queryJson } from '../tables/sql';
import type { SavedImage } from '../types';

/** Maps each of `memoryIds` to its images in display order. A deleted memory has none. */
export async function listImagesByMemory(
  services: Services,
  memoryIds: string[],
): Promise<Map<string, SavedImage[]>> {
  const entries = await queryJson<[string, SavedImage[]]>(
    services.database,
    `SELECT json_array(list.value, json((
       SELECT json_group_array(${IMAGE_JSON} ORDER BY sortIndex, images.id)
       FROM images WHERE memoryId = list.value))) AS json
     FROM json_each(?) list`,
    [JSON.stringify(memoryIds)],
  );
  return new Map(entries);
}
