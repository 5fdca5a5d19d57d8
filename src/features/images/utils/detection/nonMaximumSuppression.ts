import type { Gradient } from './sobel';

const TAN_67_5_DEGREES = Math.SQRT2 + 1;

/** Index offset of the 8-connected neighbour that lies along the gradient (dx, dy). */
export function getNeighborOffset(dx: number, dy: number, width: number): number {
  'worklet';
  const slope = dy / dx;
  const steepness = slope < 0 ? -slope : slope;
  if (steepness > TAN_67_5_DEGREES) return width;
  if (steepness * TAN_67_5_DEGREES < 1) return 1;
  return slope > 0 ? width + 1 : width - 1;
}

/** Canny's thinning step. Returns the indices of pixels at which the gradient magnitude peaks. */
export function suppressNonMaxima(gradient: Gradient, minMagnitude: number): number[] {
  'worklet';
  const { dx, dy, squaredMagnitudes, width, height } = gradient;
  const threshold = minMagnitude * minMagnitude;
  const endIndex = width * (height - 1);
  const indices: number[] = [];
  for (let index = width; index < endIndex; index++) {
    const value = squaredMagnitudes[index];
    if (value < threshold) continue;
    const offset = getNeighborOffset(dx[index], dy[index], width);
    if (value > squaredMagnitudes[index - offset] && value >= squaredMagnitudes[index + offset]) {
      indices.push(index);
    }
  }
  return indices;
}
