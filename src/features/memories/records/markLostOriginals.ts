import { delay } from 'es-toolkit/promise/delay';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { EditedImage } from '@/features/images/types';
import {
  getOriginalPath,
  getShardName,
  ORIGINALS_DIRECTORY,
} from '@/features/images/utils/imagePaths';
import type { Services } from '@/lib/services/types';

import { JSON_LIST, queryJson } from '../tables/sql';

type StoredImage = Pick<EditedImage, 'id' | 'original'>;

async function listLostImageIds(
  { files }: Services,
  shardName: string,
  images: StoredImage[],
): Promise<string[]> {
  // One call verifies an intact shard, where a check of each file would take one call an image.
  const { byteCount } = await files.getDirectoryInfo(`${ORIGINALS_DIRECTORY}/${shardName}`);
  if (byteCount === sumBy(images, ({ original }) => original.byteCount)) return [];

  const lostIds: string[] = [];
  for (const image of images) {
    const storedByteCount = await files.getByteCount(getOriginalPath(image));
    if (storedByteCount !== image.original.byteCount) lostIds.push(image.id);
  }
  return lostIds;
}

/** Turns missing or truncated originals of pushed memories into placeholders, which sync downloads. */
export async function markLostOriginals(services: Services): Promise<void> {
  const images = await queryJson<StoredImage>(
    services.database,
    "SELECT json_object('id', id, 'original', json(original)) AS json FROM images WHERE hasOriginal",
  );
  const imagesByShard = groupBy(images, ({ id }) => getShardName(id));
  const lostIds: string[] = [];
  for (const [shardName, shardImages] of Object.entries(imagesByShard)) {
    lostIds.push(...(await listLostImageIds(services, shardName, shardImages)));
    // File checks are synchronous on a phone, so this yields to the event loop between shards.
    await delay(0);
  }
  if (lostIds.length === 0) return;

  await services.database.query(
    `UPDATE images SET hasOriginal = 0
     WHERE id IN ${JSON_LIST} AND (SELECT hasCloudCopy FROM records WHERE records.id = memoryId)`,
    [JSON.stringify(lostIds)],
  );
  services.archiveChanges.emit();
}
