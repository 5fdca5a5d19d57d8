import type { RgbaImage } from '../types';
import { convertToGrayscale, type Channel } from './detection/colorChannels';
import { measureEdgeWidth } from './detection/edgeWidth';
import { suppressNonMaxima } from './detection/nonMaximumSuppression';
import { computeSobelGradient, SOBEL_GAIN, type Gradient } from './detection/sobel';

/** The long edge, in pixels, of the image that `detectBlur` expects. */
export const BLUR_IMAGE_SIZE = 640;

/** In 8-bit levels per pixel. Gentler slopes are shading, paper grain or noise. */
const MIN_BLUR_EDGE_SLOPE = 3;
const DIRECTION_COUNT = 8;
const MIN_SAMPLE_COUNT = 30;
const MAX_SAMPLE_COUNT = 100;
/** A blank page with a fold or a shadow has edges in fewer directions than this. */
const MIN_DIRECTION_COUNT = 5;
/** In pixels. A perfectly sharp edge measures 2. */
const MAX_SHARP_EDGE_WIDTH = 3.6;

function groupEdgesByDirection(gradient: Gradient): number[][] {
  'worklet';
  const groups = Array.from({ length: DIRECTION_COUNT }, (): number[] => []);
  for (const index of suppressNonMaxima(gradient, MIN_BLUR_EDGE_SLOPE * SOBEL_GAIN)) {
    const halfTurns = 1 + Math.atan2(gradient.dy[index], gradient.dx[index]) / Math.PI;
    groups[Math.round(halfTurns * DIRECTION_COUNT) % DIRECTION_COUNT].push(index);
  }
  return groups;
}

/** Mean width of the steepest edges, so that soft artwork beside crisp detail counts as sharp. */
function measureSteepestEdges(indices: number[], luma: Channel, gradient: Gradient): number {
  'worklet';
  const { squaredMagnitudes } = gradient;
  const sortedMagnitudes = new Uint32Array(indices.map((index) => squaredMagnitudes[index])).sort();
  const threshold = sortedMagnitudes[Math.max(0, indices.length - MAX_SAMPLE_COUNT)];
  let weightedSum = 0;
  let totalWeight = 0;
  for (const index of indices) {
    const weight = squaredMagnitudes[index];
    if (weight < threshold) continue;
    weightedSum += weight * measureEdgeWidth(luma, gradient, index);
    totalWeight += weight;
  }
  return weightedSum / totalWeight;
}

/**
 * True when the image is out of focus (wide edges in every direction) or shaken (in some).
 * An image with too few edges to judge, such as a blank page, is not blurred.
 */
export function detectBlur(image: RgbaImage): boolean {
  'worklet';
  const luma = convertToGrayscale(image);
  const gradient = computeSobelGradient([luma]);
  const widths = groupEdgesByDirection(gradient)
    .filter((indices) => indices.length >= MIN_SAMPLE_COUNT)
    .map((indices) => measureSteepestEdges(indices, luma, gradient));
  return widths.length >= MIN_DIRECTION_COUNT && Math.max(...widths) > MAX_SHARP_EDGE_WIDTH;
}
