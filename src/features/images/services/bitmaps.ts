import type { StoredPath } from '@/lib/services/fileStorage';
import type { DecodedImage, Size } from '@/lib/services/imageCodec';
import type { Services } from '@/lib/services/types';
import { UserFacingError } from '@/shared/utils/errors';

import { getPixelCount } from '../utils/sizes';
import { getImageQueues } from './imageQueues';

const MAX_SMALL_BITMAP_PIXEL_COUNT = 2048 * 2048;

/** Runs `work`, which holds a bitmap of `size`, once no other bitmap of its size class is held. */
export function enqueueBitmapWork<Result>(
  services: Services,
  size: Size,
  work: () => Promise<Result>,
): Promise<Result> {
  const { enqueueLargeBitmap, enqueueSmallBitmap } = getImageQueues(services);
  const isLarge = getPixelCount(size) > MAX_SMALL_BITMAP_PIXEL_COUNT;
  return isLarge ? enqueueLargeBitmap(work) : enqueueSmallBitmap(work);
}

export interface DecodeRequest {
  path: StoredPath;
  maxEdge: number;
  /** What the user reads when the file does not decode. */
  failureMessage: string;
}

/** Decodes a file for `work`, and releases the bitmap afterwards. */
export async function withBitmap<Result>(
  { files, imageCodec }: Services,
  { path, maxEdge, failureMessage }: DecodeRequest,
  work: (bitmap: DecodedImage) => Result | Promise<Result>,
): Promise<Result> {
  const uri = await files.getUri(path);
  const bitmap = await imageCodec.decodeImage(uri, maxEdge).catch((cause: unknown) => {
    throw new UserFacingError(`${path} cannot be decoded`, failureMessage, { cause });
  });
  try {
    return await work(bitmap);
  } finally {
    await bitmap.release();
  }
}
