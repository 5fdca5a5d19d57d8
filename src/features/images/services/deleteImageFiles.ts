import { delay } from 'es-toolkit/promise/delay';
import { uniq } from 'es-toolkit/array/uniq';

import type { StoredPath } from '@/lib/services/fileStorage';
import type { Services } from '@/lib/services/types';

import type { ImageVersion } from '../types';
import {
  COPY_DIRECTORIES,
  getRenderedPath,
  getShardName,
  getThumbnailPath,
  IMAGE_DIRECTORIES,
} from '../utils/imagePaths';

const MAX_UNINTERRUPTED_IMAGE_COUNT = 100;

interface ImageFile {
  imageId: string;
  path: StoredPath;
}

/** Previews are left out, because they are needed only while an image is being edited. */
export function getCurrentCopyPaths(images: ImageVersion[]): Set<StoredPath> {
  return new Set([...images.map(getRenderedPath), ...images.map(getThumbnailPath)]);
}

/** Deletes the files that `shouldDelete` selects from one shard of each of `directories`. */
export async function deleteShardFiles(
  { files }: Services,
  directories: StoredPath[],
  shardName: string,
  shouldDelete: (file: ImageFile) => boolean,
): Promise<void> {
  for (const directory of directories) {
    const { fileNames } = await files.getDirectoryInfo(`${directory}/${shardName}`);
    for (const name of fileNames) {
      const [imageId] = name.split('.');
      const path: StoredPath = `${directory}/${shardName}/${name}`;
      if (shouldDelete({ imageId, path })) await files.deleteFile(path);
    }
  }
}

/** Deletes the originals of `imageIds` and every copy made from them. */
export async function deleteImageFiles(services: Services, imageIds: string[]): Promise<void> {
  const deletedIds = new Set(imageIds);
  for (const shardName of uniq(imageIds.map(getShardName))) {
    await deleteShardFiles(services, IMAGE_DIRECTORIES, shardName, ({ imageId }) =>
      deletedIds.has(imageId),
    );
    // Deleting is synchronous on a phone, so a bulk deletion yields to touches and rendering.
    if (imageIds.length > MAX_UNINTERRUPTED_IMAGE_COUNT) await delay(0);
  }
}

/**
 * Deletes the previews of `images`, and their copies that show other edits. List an image twice to
 * keep the copies of both its saved and its draft edits.
 */
export async function deleteOutdatedCopies(
  services: Services,
  images: ImageVersion[],
): Promise<void> {
  const imageIds = new Set(images.map((image) => image.id));
  const currentPaths = getCurrentCopyPaths(images);
  const isOutdated = ({ imageId, path }: ImageFile): boolean =>
    imageIds.has(imageId) && !currentPaths.has(path);

  for (const shardName of uniq([...imageIds].map(getShardName))) {
    await deleteShardFiles(services, Object.values(COPY_DIRECTORIES), shardName, isOutdated);
  }
}
