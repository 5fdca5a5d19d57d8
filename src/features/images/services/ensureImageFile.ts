import type { StoredPath } from '@/lib/services/fileStorage';
import type { Services } from '@/lib/services/types';

import type { EditedImage, ImageResolution } from '../types';
import { getCopyPath, getOriginalPath } from '../utils/imagePaths';
import { getImageQueues } from './imageQueues';
import { renderImage } from './renderImage';
import { commitFile, withTemporaryFile } from './temporaryFiles';

export const MAX_EDGES: Record<ImageResolution, number> = {
  thumbnail: 512,
  preview: 2048,
  rendered: 4096,
};

async function hasFile({ files }: Services, path: StoredPath): Promise<boolean> {
  // A power loss just after a move can leave an empty file.
  return Boolean(await files.getByteCount(path));
}

async function createCopy(
  services: Services,
  image: EditedImage,
  resolution: ImageResolution,
): Promise<void> {
  const path = getCopyPath(image, resolution);
  await withTemporaryFile(services, async (temporaryPath) => {
    await renderImage(services, image, MAX_EDGES[resolution], temporaryPath);
    await commitFile(services, temporaryPath, path);
  });
  const isDeletedMeanwhile = !(await hasFile(services, getOriginalPath(image)));
  if (isDeletedMeanwhile) await services.files.deleteFile(path);
}

/**
 * Returns the path of a copy of the edited image, rendering it from the original if it is missing.
 * `signal` drops a request that is still queued, such as that of a tile which has scrolled away.
 */
export async function ensureImageFile(
  services: Services,
  image: EditedImage,
  resolution: ImageResolution,
  signal?: AbortSignal,
): Promise<StoredPath> {
  const path = getCopyPath(image, resolution);
  if (await hasFile(services, path)) return path;

  await getImageQueues(services).enqueueCopy[resolution](async () => {
    if (signal?.aborted) throw new Error(`The request for ${path} was aborted`);
    // An earlier request in this queue may have rendered the same file.
    if (!(await hasFile(services, path))) await createCopy(services, image, resolution);
  });
  return path;
}

export function ensureRenderedCopy(services: Services, image: EditedImage): Promise<StoredPath> {
  return ensureImageFile(services, image, 'rendered');
}

export function ensureThumbnail(services: Services, image: EditedImage): Promise<StoredPath> {
  return ensureImageFile(services, image, 'thumbnail');
}
