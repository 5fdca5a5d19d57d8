import sharp, { type Sharp } from 'sharp';

import type { RgbaImage } from '@/features/images/types';

/** Decodes a file or buffer with its long edge at `longEdge` pixels, after an optional `filter`. */
export async function readRgbaImage(
  input: string | Buffer,
  longEdge: number,
  filter: (pipeline: Sharp) => Sharp = (pipeline) => pipeline,
): Promise<RgbaImage> {
  const resized = sharp(input).autoOrient().resize(longEdge, longEdge, { fit: 'inside' });
  const { data, info } = await filter(resized)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data: new Uint8Array(data), width: info.width, height: info.height };
}
