import type { Point } from '../../types';
import type { Channel } from './colorChannels';
import { linkEdges } from './edgeLinking';
import { applyGaussianBlur, GAUSSIAN_GAIN } from './gaussianBlur';
import { suppressNonMaxima } from './nonMaximumSuppression';
import { computeSobelGradient, SOBEL_GAIN } from './sobel';

// Slopes are in 8-bit levels per pixel.
const MIN_EDGE_SLOPE = 1;
const HALF_STRENGTH_SLOPE = 4;

/** `strength` saturates towards 1, so a faint long edge outweighs a bold short one. */
export type EdgePoint = Point & { normalX: number; normalY: number; strength: number };

export type EdgeMap = {
  points: EdgePoint[];
  /** For each pixel, its index in `points`, or -1. */
  pointIndices: Int32Array;
  width: number;
  height: number;
};

/** Canny edge detection, with orientation-based edge linking instead of hysteresis. */
export function createEdgeMap(channels: Channel[]): EdgeMap {
  'worklet';
  const gain = GAUSSIAN_GAIN * SOBEL_GAIN;
  const gradient = computeSobelGradient(channels.map(applyGaussianBlur));
  const { dx, dy, squaredMagnitudes, width, height } = gradient;
  const chains = linkEdges(suppressNonMaxima(gradient, MIN_EDGE_SLOPE * gain), gradient);
  const pointIndices = new Int32Array(width * height).fill(-1);
  const points: EdgePoint[] = [];
  for (const index of chains.flat()) {
    const magnitude = Math.sqrt(squaredMagnitudes[index]);
    pointIndices[index] = points.length;
    points.push({
      x: index % width,
      y: Math.floor(index / width),
      normalX: dx[index] / magnitude,
      normalY: dy[index] / magnitude,
      strength: magnitude / (magnitude + HALF_STRENGTH_SLOPE * gain),
    });
  }
  return { points, pointIndices, width, height };
}
