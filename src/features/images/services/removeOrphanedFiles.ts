import { delay, groupBy, uniq } from 'es-toolkit';

import type { Services } from '@/lib/services/types';

import type { ImageVersion } from '../types';
import { getShardName, IMAGE_DIRECTORIES } from '../utils/imagePaths';
import { deleteOutdatedCopies, deleteShardFiles } from './deleteImageFiles';
import { getImageQueues } from './imageQueues';
import { deleteStaleTemporaryFiles } from './temporaryFiles';

const SHARD_NAME_PATTERN = /^[0-9a-f]{2}$/;

async function listShardNames({ files }: Services): Promise<string[]> {
  const names = await Promise.all(IMAGE_DIRECTORIES.map((path) => files.listEntryNames(path)));
  return uniq(names.flat()).filter((name) => SHARD_NAME_PATTERN.test(name));
}

async function cleanShard(
  services: Services,
  shardName: string,
  images: ImageVersion[],
): Promise<void> {
  const referencedIds = new Set(images.map((image) => image.id));
  await deleteShardFiles(
    services,
    IMAGE_DIRECTORIES,
    shardName,
    ({ imageId }) => !referencedIds.has(imageId),
  );
  await deleteOutdatedCopies(services, images);
}

/**
 * Deletes the files that no row or draft refers to, and nothing if `listReferencedImages` rejects.
 * Call it at launch, before any import starts: new files wait outside `documents/` until it ends.
 */
export function removeOrphanedFiles(
  services: Services,
  listReferencedImages: () => Promise<ImageVersion[]>,
): Promise<void> {
  return getImageQueues(services).enqueueDocumentChange(async () => {
    const imagesByShard = groupBy(await listReferencedImages(), (image) => getShardName(image.id));
    for (const shardName of await listShardNames(services)) {
      await cleanShard(services, shardName, imagesByShard[shardName] ?? []);
      // Listing is synchronous on a phone, so this yields to the event loop between shards.
      await delay(0);
    }
    await deleteStaleTemporaryFiles(services);
  });
}
