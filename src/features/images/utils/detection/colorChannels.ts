import type { Size } from '@/lib/services/imageCodec';

import type { RgbaImage } from '../../types';

/** One value per pixel, in row-major order. */
export type Channel = Size & { values: Int16Array };

/** Rec. 601 luma, 0 to 255. */
export function convertToGrayscale({ data, width, height }: RgbaImage): Channel {
  'worklet';
  const pixelCount = width * height;
  const values = new Int16Array(pixelCount);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    values[index] = (77 * data[offset] + 150 * data[offset + 1] + 29 * data[offset + 2]) >> 8;
  }
  return { values, width, height };
}

/** Luma, red-green and blue-yellow. Paper on a pale surface often differs from it only in tint. */
export function convertToOpponentColors(image: RgbaImage): Channel[] {
  'worklet';
  const { data, width, height } = image;
  const pixelCount = width * height;
  const redGreen = new Int16Array(pixelCount);
  const blueYellow = new Int16Array(pixelCount);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    const red = data[offset];
    const green = data[offset + 1];
    redGreen[index] = red - green;
    blueYellow[index] = data[offset + 2] - ((red + green) >> 1);
  }
  return [
    convertToGrayscale(image),
    { values: redGreen, width, height },
    { values: blueYellow, width, height },
  ];
}

/** Index of the pixel nearest to (x, y), clamped to the image. */
export function getPixelIndex({ width, height }: Size, x: number, y: number): number {
  'worklet';
  const column = x < 0 ? 0 : x > width - 1 ? width - 1 : (x + 0.5) | 0;
  const row = y < 0 ? 0 : y > height - 1 ? height - 1 : (y + 0.5) | 0;
  return row * width + column;
}
