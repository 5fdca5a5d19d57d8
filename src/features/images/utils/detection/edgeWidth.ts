import type { Channel } from './colorChannels';
import { getNeighborOffset } from './nonMaximumSuppression';
import { SOBEL_GAIN, type Gradient } from './sobel';

const MAX_STEP_COUNT = 8;

/** Follows `offset` from `startIndex` while luma rises (`sign` 1) or falls (`sign` -1). */
function findLocalExtremum(
  { values }: Channel,
  startIndex: number,
  offset: number,
  sign: number,
): number {
  'worklet';
  let index = startIndex;
  for (let step = 0; step < MAX_STEP_COUNT; step++) {
    const nextIndex = index + offset;
    if (nextIndex < 0 || nextIndex >= values.length) break;
    if (sign * (values[nextIndex] - values[index]) <= 0) break;
    index = nextIndex;
  }
  return values[index];
}

/** Width in pixels of the edge at `index`: its contrast divided by its steepest slope. */
export function measureEdgeWidth(luma: Channel, gradient: Gradient, index: number): number {
  'worklet';
  const offset = getNeighborOffset(gradient.dx[index], gradient.dy[index], luma.width);
  const risingOffset = luma.values[index + offset] > luma.values[index - offset] ? offset : -offset;
  const contrast =
    findLocalExtremum(luma, index, risingOffset, 1) -
    findLocalExtremum(luma, index, -risingOffset, -1);
  return (contrast * SOBEL_GAIN) / Math.sqrt(gradient.squaredMagnitudes[index]);
}
