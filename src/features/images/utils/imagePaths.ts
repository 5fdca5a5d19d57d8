import hashString from '@emotion/hash';

import type { StoredPath } from '@/lib/services/fileStorage';

import type { EditedImage, ImageResolution, ImageVersion } from '../types';

export const ORIGINALS_DIRECTORY = 'documents/originals';
export const RENDERED_DIRECTORY = 'documents/rendered';
export const THUMBNAILS_DIRECTORY = 'cache/thumbnails';

export const COPY_DIRECTORIES: Record<ImageResolution, StoredPath> = {
  rendered: RENDERED_DIRECTORY,
  preview: 'cache/previews',
  thumbnail: THUMBNAILS_DIRECTORY,
};

/** Originals come first: a render that ends after its original is deleted removes its own output. */
export const IMAGE_DIRECTORIES: StoredPath[] = [
  ORIGINALS_DIRECTORY,
  ...Object.values(COPY_DIRECTORIES),
];

/** Listing a directory blocks the JavaScript thread, so files are spread over 256 subdirectories. */
export function getShardName(imageId: string): string {
  return imageId.slice(0, 2);
}

export function getOriginalPath({
  id,
  original,
}: Pick<EditedImage, 'id' | 'original'>): StoredPath {
  return `${ORIGINALS_DIRECTORY}/${getShardName(id)}/${id}.${original.extension}`;
}

/** The name changes with the edits, so that no cache can show an outdated copy. */
export function getCopyPath({ id, edits }: ImageVersion, resolution: ImageResolution): StoredPath {
  const { crop, corners, rotation, brightness, contrast, warmth } = edits;
  const cropValues = crop && [crop.x, crop.y, crop.w, crop.h];
  const cornerValues = corners?.map(({ x, y }) => [x, y]);
  const values = [cropValues, cornerValues, rotation, brightness, contrast, warmth];
  const editsHash = hashString(JSON.stringify(values));
  return `${COPY_DIRECTORIES[resolution]}/${getShardName(id)}/${id}.${editsHash}.jpg`;
}

export function getRenderedPath(image: ImageVersion): StoredPath {
  return getCopyPath(image, 'rendered');
}

export function getThumbnailPath(image: ImageVersion): StoredPath {
  return getCopyPath(image, 'thumbnail');
}
