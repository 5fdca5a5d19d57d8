import type { Point } from '../../types';
import { getPixelIndex, type Channel } from './colorChannels';
import { applyGaussianBlur, GAUSSIAN_GAIN } from './gaussianBlur';
import { createColorModel, getPaperProbability, type ColorModel } from './histogramBackProjection';
import { suppressNonMaxima } from './nonMaximumSuppression';
import { computeSobelGradient, SOBEL_GAIN, type Gradient } from './sobel';

// Slopes are in 8-bit levels per pixel.
const MIN_EDGE_SLOPE = 1.5;
const HALF_STRENGTH_SLOPE = 4;
const GRADIENT_GAIN = GAUSSIAN_GAIN * SOBEL_GAIN;
/** How far to each side of an edge its colours are read, in pixels. */
const COLOR_SAMPLE_DISTANCE = 4;
const COLOR_WEIGHT = 0.65;
const MIN_EDGE_STRENGTH = 0.07;

/** `strength` is 0 to 1. It saturates with contrast, so a faint long edge beats a bold short one. */
export type EdgePoint = Point & { normalX: number; normalY: number; strength: number };

export type EdgeMap = {
  points: EdgePoint[];
  /** For each pixel, its index in `points`, or -1. */
  pointIndices: Int32Array;
  width: number;
  height: number;
};

/** Highest between paper and surface, lower within the paper, lowest within the surface. */
function getBoundaryWeight(firstProbability: number, secondProbability: number): number {
  'worklet';
  const difference = Math.abs(firstProbability - secondProbability);
  const maximum = Math.max(firstProbability, secondProbability);
  return (1 - COLOR_WEIGHT * (1 - difference)) * (1 - COLOR_WEIGHT * (1 - maximum));
}

function createEdgePoint(index: number, gradient: Gradient, model: ColorModel): EdgePoint {
  'worklet';
  const x = index % gradient.width;
  const y = (index - x) / gradient.width;
  const magnitude = Math.sqrt(gradient.squaredMagnitudes[index]);
  const normalX = gradient.dx[index] / magnitude;
  const normalY = gradient.dy[index] / magnitude;
  const offsetX = normalX * COLOR_SAMPLE_DISTANCE;
  const offsetY = normalY * COLOR_SAMPLE_DISTANCE;
  const weight = getBoundaryWeight(
    getPaperProbability(model, getPixelIndex(gradient, x + offsetX, y + offsetY)),
    getPaperProbability(model, getPixelIndex(gradient, x - offsetX, y - offsetY)),
  );
  const slope = magnitude / GRADIENT_GAIN;
  return { x, y, normalX, normalY, strength: (weight * slope) / (slope + HALF_STRENGTH_SLOPE) };
}

/** Canny edge detection, with a colour-weighted strength threshold instead of hysteresis. */
export function createEdgeMap(channels: Channel[]): EdgeMap {
  'worklet';
  const { width, height } = channels[0];
  const gradient = computeSobelGradient(channels.map(applyGaussianBlur));
  const maxima = suppressNonMaxima(gradient, MIN_EDGE_SLOPE * GRADIENT_GAIN);
  const model = createColorModel(channels);
  const pointIndices = new Int32Array(width * height).fill(-1);
  const points: EdgePoint[] = [];
  for (const index of maxima) {
    const point = createEdgePoint(index, gradient, model);
    if (point.strength < MIN_EDGE_STRENGTH) continue;
    pointIndices[index] = points.length;
    points.push(point);
  }
  return { points, pointIndices, width, height };
}
