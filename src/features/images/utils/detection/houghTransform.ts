import type { EdgeMap, EdgePoint } from './edgeMap';
import { findPointsNearLine, fitLine, getAbsoluteCosine, type Line } from './lineGeometry';

const ANGLE_COUNT = 120;
const OFFSET_BIN_SIZE = 2;
/** A point votes only within this many angle bins of its own gradient. */
const VOTE_SPREAD = 4;
const MIN_VOTES = 3;
const INLIER_DISTANCE = 2;
const MAX_PEAK_COUNT = 200;
const MAX_LINE_COUNT = 26;
/** Stops wood grain or rows of text from filling the result with one direction. */
const MAX_PARALLEL_LINE_COUNT = 12;
const PARALLEL_COSINE = 0.94;

type Peak = Line & { angle: number; votes: number };

/** For each angle bin, the points that vote in it. */
function groupPointsByAngle(points: EdgePoint[]): EdgePoint[][] {
  'worklet';
  const bins = Array.from({ length: ANGLE_COUNT }, (): EdgePoint[] => []);
  for (const point of points) {
    const halfTurns = 1 + Math.atan2(point.normalY, point.normalX) / Math.PI;
    bins[Math.round(halfTurns * ANGLE_COUNT) % ANGLE_COUNT].push(point);
  }
  const wrappedBins = bins.slice(-VOTE_SPREAD).concat(bins, bins.slice(0, VOTE_SPREAD));
  const noPoints: EdgePoint[] = [];
  return bins.map((_, angle) =>
    noPoints.concat(...wrappedBins.slice(angle, angle + 2 * VOTE_SPREAD + 1)),
  );
}

/** Fills `accumulator`, the row of one angle, and returns its local maxima. */
function findPeaks(points: EdgePoint[], angle: number, accumulator: Float64Array): Peak[] {
  'worklet';
  const normalX = Math.cos((angle * Math.PI) / ANGLE_COUNT);
  const normalY = Math.sin((angle * Math.PI) / ANGLE_COUNT);
  const binCount = accumulator.length;
  const originBin = binCount / 2;
  accumulator.fill(0);
  for (let index = 0; index < points.length; index++) {
    const { x, y, strength } = points[index];
    accumulator[((x * normalX + y * normalY) / OFFSET_BIN_SIZE + originBin) | 0] += strength;
  }
  const peaks: Peak[] = [];
  for (let bin = 1; bin < binCount - 1; bin++) {
    const votes = accumulator[bin];
    if (votes >= MIN_VOTES && votes > accumulator[bin - 1] && votes >= accumulator[bin + 1]) {
      const offset = (bin + 0.5 - originBin) * OFFSET_BIN_SIZE;
      peaks.push({ normalX, normalY, offset, angle, votes });
    }
  }
  return peaks;
}

function selectHighestPeaks(peaks: Peak[]): Peak[] {
  'worklet';
  // A typed array sorts without calling a comparator, which is several times faster.
  const sortedVotes = new Float64Array(peaks.map((peak) => peak.votes)).sort();
  const minVotes = sortedVotes[Math.max(0, peaks.length - MAX_PEAK_COUNT)];
  return peaks
    .filter((peak) => peak.votes >= minVotes)
    .sort((first, second) => second.votes - first.votes);
}

/** Gradient-directed Hough transform. Each peak is refitted to the points no higher peak took. */
export function findHoughLines({ points, width, height }: EdgeMap): Line[] {
  'worklet';
  const groups = groupPointsByAngle(points);
  const accumulator = new Float64Array(2 * Math.ceil(Math.hypot(width, height) / OFFSET_BIN_SIZE));
  const peaks = groups.flatMap((group, angle) => findPeaks(group, angle, accumulator));
  const assigned = new Uint8Array(width * height);
  const lines: Line[] = [];
  for (const peak of selectHighestPeaks(peaks)) {
    const parallelLines = lines.filter((line) => getAbsoluteCosine(line, peak) > PARALLEL_COSINE);
    if (parallelLines.length >= MAX_PARALLEL_LINE_COUNT) continue;
    const inliers = findPointsNearLine(peak, groups[peak.angle], INLIER_DISTANCE).filter(
      ({ x, y }) => assigned[y * width + x] === 0,
    );
    const votes = inliers.reduce((sum, point) => sum + point.strength, 0);
    if (votes < Math.max(MIN_VOTES, peak.votes / 2)) continue;
    for (const { x, y } of inliers) assigned[y * width + x] = 1;
    lines.push(fitLine(inliers));
    if (lines.length === MAX_LINE_COUNT) break;
  }
  return lines;
}
