import type { EdgeMap, EdgePoint } from './edgeMap';
import { fitLine, getAbsoluteCosine, type Line } from './lineGeometry';

const ANGLE_COUNT = 120;
const OFFSET_BIN_SIZE = 2;
/** A point votes only within this many angle bins of its own gradient. */
const VOTE_SPREAD = 4;
const MIN_VOTES = 3;
const INLIER_DISTANCE = 2;
const MAX_PEAK_COUNT = 300;
const MAX_LINE_COUNT = 26;
/** Stops wood grain or rows of text from filling the result with one direction. */
const MAX_PARALLEL_LINE_COUNT = 16;
const PARALLEL_COSINE = 0.94;

type Peak = Line & { angle: number; votes: number };

function groupPointsByAngle(points: EdgePoint[]): EdgePoint[][] {
  'worklet';
  const groups = Array.from({ length: ANGLE_COUNT }, (): EdgePoint[] => []);
  for (const point of points) {
    const angle = Math.round((Math.atan2(point.normalY, point.normalX) * ANGLE_COUNT) / Math.PI);
    for (let delta = -VOTE_SPREAD; delta <= VOTE_SPREAD; delta++) {
      groups[(angle + delta + 2 * ANGLE_COUNT) % ANGLE_COUNT].push(point);
    }
  }
  return groups;
}

/** Fills the accumulator row of one angle and returns its local maxima. */
function findPeaks(points: EdgePoint[], angle: number, maxOffset: number): Peak[] {
  'worklet';
  const normalX = Math.cos((angle * Math.PI) / ANGLE_COUNT);
  const normalY = Math.sin((angle * Math.PI) / ANGLE_COUNT);
  const binCount = Math.ceil((2 * maxOffset) / OFFSET_BIN_SIZE);
  const accumulator = new Float32Array(binCount);
  for (const { x, y, strength } of points) {
    accumulator[((x * normalX + y * normalY + maxOffset) / OFFSET_BIN_SIZE) | 0] += strength;
  }
  const peaks: Peak[] = [];
  for (let bin = 1; bin < binCount - 1; bin++) {
    const votes = accumulator[bin];
    if (votes >= MIN_VOTES && votes > accumulator[bin - 1] && votes >= accumulator[bin + 1]) {
      const offset = (bin + 0.5) * OFFSET_BIN_SIZE - maxOffset;
      peaks.push({ normalX, normalY, offset, angle, votes });
    }
  }
  return peaks;
}

/** Gradient-directed Hough transform. Each peak is refitted to the points no stronger peak took. */
export function findHoughLines({ points, width, height }: EdgeMap): Line[] {
  'worklet';
  const groups = groupPointsByAngle(points);
  const peaks = groups
    .flatMap((group, angle) => findPeaks(group, angle, Math.hypot(width, height)))
    .sort((first, second) => second.votes - first.votes)
    .slice(0, MAX_PEAK_COUNT);
  const assigned = new Uint8Array(width * height);
  const lines: Line[] = [];
  for (const peak of peaks) {
    const parallelLines = lines.filter((line) => getAbsoluteCosine(line, peak) > PARALLEL_COSINE);
    if (parallelLines.length >= MAX_PARALLEL_LINE_COUNT) continue;
    const { normalX, normalY, offset } = peak;
    const inliers = groups[peak.angle].filter(
      ({ x, y }) =>
        assigned[y * width + x] === 0 &&
        Math.abs(x * normalX + y * normalY - offset) <= INLIER_DISTANCE,
    );
    const votes = inliers.reduce((sum, point) => sum + point.strength, 0);
    if (votes < Math.max(MIN_VOTES, peak.votes / 2)) continue;
    for (const { x, y } of inliers) assigned[y * width + x] = 1;
    lines.push(fitLine(inliers));
    if (lines.length === MAX_LINE_COUNT) break;
  }
  return lines;
}
