import type { Size } from '@/lib/services/imageCodec';

import type { EdgeMap, EdgePoint } from './edgeMap';
import { getAbsoluteCosine, getSignedDistance, type Line } from './lineGeometry';

/** Pixels searched on each side of a line, nearest first. Paper curls and creases. */
const SEARCH_DISTANCES = [0, 1, -1, 2, -2, 3, -3];
const MIN_ALIGNMENT_COSINE = 0.95;
/** Fraction of an edge point's strength lost per pixel of distance from the line. */
const DISTANCE_FALLOFF = 0.15;

/** A line with prefix sums of the edges along it. The middle element is position 0. */
export type SupportedLine = Line & {
  /** True for a border of the image, which replaces a side that is out of view. */
  isImageBorder: boolean;
  countSums: Float32Array;
  strengthSums: Float32Array;
};

function createUnsupportedLine(
  { normalX, normalY, offset }: Line,
  maxPosition: number,
  isImageBorder: boolean,
): SupportedLine {
  'worklet';
  const countSums = new Float32Array(2 * maxPosition + 1);
  const strengthSums = new Float32Array(2 * maxPosition + 1);
  return { normalX, normalY, offset, isImageBorder, countSums, strengthSums };
}

function findNearestEdgePoint(edgeMap: EdgeMap, line: Line, position: number): EdgePoint | null {
  'worklet';
  const { points, pointIndices, width, height } = edgeMap;
  const { normalX, normalY, offset } = line;
  // Adding 0.5 turns the truncation below into rounding.
  const originX = offset * normalX - position * normalY + 0.5;
  const originY = offset * normalY + position * normalX + 0.5;
  for (let index = 0; index < SEARCH_DISTANCES.length; index++) {
    const distance = SEARCH_DISTANCES[index];
    const x = originX + distance * normalX;
    const y = originY + distance * normalY;
    if (x < 0 || y < 0 || x >= width || y >= height) return null;
    const pointIndex = pointIndices[(y | 0) * width + (x | 0)];
    if (pointIndex >= 0 && getAbsoluteCosine(points[pointIndex], line) >= MIN_ALIGNMENT_COSINE) {
      return points[pointIndex];
    }
  }
  return null;
}

export function measureLineSupport(edgeMap: EdgeMap, line: Line): SupportedLine {
  'worklet';
  const maxPosition = Math.ceil(Math.hypot(edgeMap.width, edgeMap.height));
  const supportedLine = createUnsupportedLine(line, maxPosition, false);
  const { countSums, strengthSums } = supportedLine;
  let edgeCount = 0;
  let strengthSum = 0;
  for (let index = 0; index <= 2 * maxPosition; index++) {
    const point = findNearestEdgePoint(edgeMap, line, index - maxPosition);
    if (point) {
      const distance = Math.abs(getSignedDistance(line, point));
      strengthSum += point.strength * (1 - DISTANCE_FALLOFF * distance);
      edgeCount++;
    }
    countSums[index] = edgeCount;
    strengthSums[index] = strengthSum;
  }
  return supportedLine;
}

/** The image's borders, with outward normals. Integer coordinates are pixel centres. */
export function createBorderLines({ width, height }: Size): SupportedLine[] {
  'worklet';
  return [
    { normalX: 0, normalY: -1, offset: 0.5 },
    { normalX: 1, normalY: 0, offset: width - 0.5 },
    { normalX: 0, normalY: 1, offset: height - 0.5 },
    { normalX: -1, normalY: 0, offset: 0.5 },
  ].map((line) => createUnsupportedLine(line, 0, true));
}

function getPrefixSum(sums: Float32Array, position: number): number {
  'worklet';
  const length = sums.length;
  const index = position + length / 2;
  return sums[index < 0 ? 0 : index >= length ? length - 1 : index | 0];
}

/** Total of one of a line's prefix sums between two positions on the line. */
export function sumInterval(sums: Float32Array, from: number, to: number): number {
  'worklet';
  return getPrefixSum(sums, to) - getPrefixSum(sums, from);
}
