import { minBy, sumBy } from 'es-toolkit';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp, { type Sharp } from 'sharp';

import { importImage } from '@/features/images/services/importImage';
import type { EditedImage, ImageEdits, RgbaImage } from '@/features/images/types';
import {
  getOriginalPath,
  getRenderedPath,
  getThumbnailPath,
} from '@/features/images/utils/imagePaths';
import type { StoredPath } from '@/lib/services/fileStorage';
import type { PickedPhoto } from '@/lib/services/photoLibrary';
import type { Services } from '@/lib/services/types';

import { createPickedPhoto } from './fakePhotoLibrary';
import { createTemporaryDirectory } from './node/createTemporaryDirectory';

const COLORS = {
  red: [255, 0, 0],
  green: [0, 128, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

export function drawSvg(width: number, height: number, elements: string): Sharp {
  return sharp(Buffer.from(`<svg width="${width}" height="${height}">${elements}</svg>`));
}

/** Red and green above blue and yellow. */
export function drawQuadrants(width = 400, height = 200): Sharp {
  const quadrants = ['red', 'green', 'blue', 'yellow'].map(
    (color, index) =>
      `<rect x="${50 * (index % 2)}%" y="${index < 2 ? 0 : 50}%" width="50%" height="50%" fill="${color}"/>`,
  );
  return drawSvg(width, height, quadrants.join(''));
}

export function drawSolid(width: number, height: number, background = 'gray'): Sharp {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function writePhoto(bytes: Uint8Array | string, fileName = 'photo.jpg'): PickedPhoto {
  const path = join(createTemporaryDirectory(), fileName);
  writeFileSync(path, bytes);
  return createPickedPhoto(pathToFileURL(path).href);
}

export async function importFixture(
  services: Services,
  source: Sharp,
  edits: Partial<ImageEdits> = {},
): Promise<EditedImage> {
  const image = await importImage(services, writePhoto(await source.toBuffer()));
  return { ...image, edits: { ...image.edits, ...edits } };
}

/** Decodes a stored file as it is, without applying EXIF orientation. */
export async function readPixels({ files }: Services, path: StoredPath): Promise<RgbaImage> {
  const pipeline = sharp(Buffer.from(await files.readBytes(path)));
  const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** `x` and `y` are fractions of the image. */
export function getRgb({ data, width, height }: RgbaImage, x: number, y: number): number[] {
  const offset = 4 * (Math.floor(y * height) * width + Math.floor(x * width));
  return [...data.subarray(offset, offset + 3)];
}

/** Names the colours just inside the top left, top right, bottom left and bottom right corners. */
export function getCornerColors(image: RgbaImage): string[] {
  return [0.03, 0.97].flatMap((y) =>
    [0.03, 0.97].map((x) =>
      minBy(Object.keys(COLORS), (name) =>
        sumBy(getRgb(image, x, y), (value, channel) => Math.abs(value - COLORS[name][channel])),
      ),
    ),
  );
}

/** Lists, sorted, the original, rendered copy and thumbnail of each image. */
export function listImagePaths(images: EditedImage[]): string[] {
  return images
    .flatMap((image) => [getOriginalPath(image), getRenderedPath(image), getThumbnailPath(image)])
    .sort();
}
