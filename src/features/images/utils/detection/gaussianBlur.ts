import type { Channel } from './colorChannels';

/** The kernel's sum. The result is not divided by it, so faint edges survive integer storage. */
export const GAUSSIAN_GAIN = 16;

/** Separable 3 x 3 Gaussian blur with replicated borders. */
export function applyGaussianBlur({ values, width, height }: Channel): Channel {
  'worklet';
  const blurred = new Int16Array(values.length);
  for (let y = 0; y < height; y++) {
    const up = y > 0 ? -width : 0;
    const down = y < height - 1 ? width : 0;
    const firstIndex = y * width;
    const lastIndex = firstIndex + width - 1;
    let center = values[firstIndex + up] + 2 * values[firstIndex] + values[firstIndex + down];
    let left = center;
    for (let index = firstIndex + 1; index <= lastIndex; index++) {
      const right = values[index + up] + 2 * values[index] + values[index + down];
      blurred[index - 1] = left + 2 * center + right;
      left = center;
      center = right;
    }
    blurred[lastIndex] = left + 3 * center;
  }
  return { values: blurred, width, height };
}
