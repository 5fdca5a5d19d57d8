import type { Size } from '@/lib/services/imageCodec';

import type { Rotation } from '../types';

export function getLongEdge({ width, height }: Size): number {
  return Math.max(width, height);
}

export function getPixelCount({ width, height }: Size): number {
  return width * height;
}

/** Rounds to whole pixels, and never to zero. */
export function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Returns the largest size with the proportions of `size` that fits in `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  return scaleSize(size, Math.min(bounds.width / size.width, bounds.height / size.height));
}

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}
