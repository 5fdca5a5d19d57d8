import type { EdgeMap, EdgePoint } from './edgeMap';
import { getAbsoluteCosine, type Line } from './lineGeometry';

/** Tolerance in pixels for curled and creased paper. */
const SEARCH_RADIUS = 2;
const MIN_ALIGNMENT_COSINE = 0.95;
const DISTANCE_FALLOFF = 0.1;

/** A line with prefix sums of the edges along it, so that any interval is measured in O(1). */
export type SupportedLine = Line & {
  /** True for a border of the image, which stands in for a side that is out of view. */
  isImageBorder: boolean;
  /** Array index of position 0 on the line. */
  originIndex: number;
  edgePoints: EdgePoint[];
  countSums: Float32Array;
  strengthSums: Float32Array;
};

function findNearestEdgePoint(edgeMap: EdgeMap, line: Line, position: number): EdgePoint | null {
  'worklet';
  const { points, pointIndices, width, height } = edgeMap;
  const { normalX, normalY, offset } = line;
  // Visits the distances 0, 1, -1, 2, -2 and so on.
  for (
    let distance = 0;
    distance <= SEARCH_RADIUS;
    distance = distance > 0 ? -distance : 1 - distance
  ) {
    const x = Math.round((offset + distance) * normalX - position * normalY);
    const y = Math.round((offset + distance) * normalY + position * normalX);
    if (x < 0 || y < 0 || x >= width || y >= height) return null;
    const pointIndex = pointIndices[y * width + x];
    if (pointIndex >= 0 && getAbsoluteCosine(points[pointIndex], line) >= MIN_ALIGNMENT_COSINE) {
      return points[pointIndex];
    }
  }
  return null;
}

export function measureLineSupport(edgeMap: EdgeMap, line: Line): SupportedLine {
  'worklet';
  const originIndex = Math.ceil(Math.hypot(edgeMap.width, edgeMap.height));
  const countSums = new Float32Array(2 * originIndex);
  const strengthSums = new Float32Array(2 * originIndex);
  const edgePoints: EdgePoint[] = [];
  let strengthSum = 0;
  for (let index = 0; index < 2 * originIndex; index++) {
    const point = findNearestEdgePoint(edgeMap, line, index - originIndex);
    if (point) {
      edgePoints.push(point);
      strengthSum +=
        point.strength *
        (1 -
          DISTANCE_FALLOFF *
            Math.abs(point.x * line.normalX + point.y * line.normalY - line.offset));
    }
    countSums[index] = edgePoints.length;
    strengthSums[index] = strengthSum;
  }
  const { normalX, normalY, offset } = line;
  return {
    normalX,
    normalY,
    offset,
    isImageBorder: false,
    originIndex,
    edgePoints,
    countSums,
    strengthSums,
  };
}

export function createBorderLines({ width, height }: EdgeMap): SupportedLine[] {
  'worklet';
  return [
    [1, 0, -0.5],
    [1, 0, width - 0.5],
    [0, 1, -0.5],
    [0, 1, height - 0.5],
  ].map(([normalX, normalY, offset]) => ({
    normalX,
    normalY,
    offset,
    isImageBorder: true,
    originIndex: 0,
    edgePoints: [],
    countSums: new Float32Array(1),
    strengthSums: new Float32Array(1),
  }));
}

/** Total of `sums`, one of the line's prefix sums, between two positions on the line. */
export function sumInterval(
  line: SupportedLine,
  sums: Float32Array,
  start: number,
  end: number,
): number {
  'worklet';
  const lastIndex = sums.length - 1;
  const startIndex = Math.max(0, Math.min(lastIndex, Math.round(start) + line.originIndex));
  const endIndex = Math.max(0, Math.min(lastIndex, Math.round(end) + line.originIndex));
  return sums[endIndex] - sums[startIndex];
}
