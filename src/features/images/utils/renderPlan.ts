import type { ImageTransform, PixelRect, Size } from '@/lib/services/imageCodec';

import type { Corners, EditedImage, ImageEdits } from '../types';
import {
  getBoundingCrop,
  getPixelRect,
  isConvex,
  mapCorners,
  reorderCorners,
} from './cropGeometry';
import { getEditedSize } from './getEditedSize';
import { createHomography } from './perspective';
import { getLongEdge, getPixelCount, rotateSize, scaleSize } from './sizes';

// A bitmap of 200 MB. A 50-megapixel photo fits; a larger one is downsampled while decoding.
const MAX_DECODED_PIXEL_COUNT = 8192 * 6144;

export interface RenderSizes {
  /** The size at which the whole original must be decoded. It grows as the crop shrinks. */
  decodeSize: Size;
  outputSize: Size;
}

interface RenderGeometry {
  /** The codec's part. */
  transform: Pick<ImageTransform, 'cropRect' | 'rotation' | 'outputSize'>;
  /** Skia's part: maps the codec's output to the final image, both taken as unit squares. */
  homography: number[] | null;
}

export function getRenderSizes(image: EditedImage, maxEdge: number): RenderSizes {
  const editedSize = getEditedSize(image);
  const maxDecodeScale = Math.sqrt(MAX_DECODED_PIXEL_COUNT / getPixelCount(image.original));
  const scale = Math.min(1, maxEdge / getLongEdge(editedSize), maxDecodeScale);
  return { decodeSize: scaleSize(image.original, scale), outputSize: scaleSize(editedSize, scale) };
}

function isSameSize(first: Size, second: Size): boolean {
  return first.width === second.width && first.height === second.height;
}

function getCornersInRect(corners: Corners, bitmapSize: Size, rect: PixelRect): Corners {
  return mapCorners(corners, ({ x, y }) => ({
    x: (x * bitmapSize.width - rect.originX) / rect.width,
    y: (y * bitmapSize.height - rect.originY) / rect.height,
  }));
}

/** `bitmapSize` is what the codec decoded, which can exceed `decodeSize`. */
export function getRenderGeometry(
  { crop, corners, rotation }: ImageEdits,
  bitmapSize: Size,
  { decodeSize, outputSize }: RenderSizes,
): RenderGeometry {
  if (corners && isConvex(corners)) {
    const cropRect = getPixelRect(getBoundingCrop(corners), bitmapSize);
    // Skia's bilinear sampling aliases when it shrinks an image, so the codec does the shrinking.
    const scale = getLongEdge(decodeSize) / getLongEdge(bitmapSize);
    const paperCorners = getCornersInRect(corners, bitmapSize, cropRect);
    return {
      transform: {
        cropRect,
        rotation: 0,
        outputSize: scale < 1 ? scaleSize(cropRect, scale) : null,
      },
      homography: createHomography(reorderCorners(paperCorners, rotation)),
    };
  }

  const cropRect = crop && getPixelRect(crop, bitmapSize);
  const needsResize = !isSameSize(rotateSize(cropRect ?? bitmapSize, rotation), outputSize);
  return {
    transform: { cropRect, rotation, outputSize: needsResize ? outputSize : null },
    homography: null,
  };
}
