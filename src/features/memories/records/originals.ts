import type { OriginalFile } from '@/features/images/types';
import type { SqlExecutor } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';

import { JSON_LIST } from '../tables/sql';

export interface MissingOriginal {
  id: string;
  memoryId: string;
  memoryTitle: string;
  original: OriginalFile;
}

/** Lists the images whose original has not arrived: covers first, then the newest memories. */
export async function listMissingOriginals(services: Services): Promise<MissingOriginal[]> {
  const rows = await services.database.query<Record<keyof MissingOriginal, string>>(
    `SELECT images.id, memoryId, title AS memoryTitle, original
     FROM images INDEXED BY imagesWithoutOriginal CROSS JOIN memories ON memories.id = memoryId
     WHERE NOT hasOriginal
     ORDER BY images.id = coverImageId DESC, memories.createdAt DESC, sortIndex`,
  );
  return rows.map((row) => ({ ...row, original: JSON.parse(row.original) as OriginalFile }));
}

/** Returns true when one of the images was a placeholder. */
export async function setOriginalsPresent(
  executor: SqlExecutor,
  imageIds: string[],
): Promise<boolean> {
  if (imageIds.length === 0) return false;
  const rows = await executor.query(
    `UPDATE images SET hasOriginal = 1 WHERE id IN ${JSON_LIST} AND hasOriginal = 0 RETURNING id`,
    [JSON.stringify(imageIds)],
  );
  return rows.length > 0;
}

/** Records that the originals of `imageIds` are now stored on this device. */
export async function markOriginalsPresent(services: Services, imageIds: string[]): Promise<void> {
  if (await setOriginalsPresent(services.database, imageIds)) services.archiveChanges.emit();
}
