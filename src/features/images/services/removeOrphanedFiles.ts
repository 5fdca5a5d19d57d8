import { groupBy } from 'es-toolkit/array/groupBy';

import type { Services } from '@/lib/services/types';

import type { ImageVersion } from '../types';
import { getShardName, IMAGE_DIRECTORIES, ORIGINALS_DIRECTORY } from '../utils/imagePaths';
import { deleteShardFiles, getCurrentCopyPaths } from './deleteImageFiles';
import { forEachShard } from './forEachShard';
import { getImageQueues } from './imageQueues';
import { deleteStaleTemporaryFiles } from './temporaryFiles';

function cleanShard(services: Services, shardName: string, images: ImageVersion[]): Promise<void> {
  const { committedPaths } = getImageQueues(services);
  const imageIds = new Set(images.map((image) => image.id));
  const copyPaths = getCurrentCopyPaths(images);
  return deleteShardFiles(services, IMAGE_DIRECTORIES, shardName, ({ imageId, path }) => {
    if (committedPaths.has(path)) return false;
    return path.startsWith(ORIGINALS_DIRECTORY) ? !imageIds.has(imageId) : !copyPaths.has(path);
  });
}

/**
 * Deletes the files that no row or draft refers to, and nothing if `listReferencedImages` rejects.
 * Call it at launch, before any import starts. It keeps every file that is written after the call.
 */
export async function removeOrphanedFiles(
  services: Services,
  listReferencedImages: () => Promise<ImageVersion[]>,
): Promise<void> {
  const { committedPaths, enqueueDocumentChange } = getImageQueues(services);
  committedPaths.clear();
  const imagesByShard = groupBy(await listReferencedImages(), (image) => getShardName(image.id));
  await forEachShard((shardName) =>
    enqueueDocumentChange(() => cleanShard(services, shardName, imagesByShard[shardName] ?? [])),
  );
  await deleteStaleTemporaryFiles(services);
}
