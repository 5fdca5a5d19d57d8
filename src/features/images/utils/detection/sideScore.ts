import type { Point } from '../../types';
import { projectOntoLine } from './lineGeometry';
import { sumInterval, type SupportedLine } from './lineSupport';

// Lengths are in pixels, and penalties are per pixel.
const MIN_SIDE_LENGTH = 24;
const MIN_SIDE_COVERAGE = 0.45;
const GAP_PENALTY = 0.4;
const OVERSHOOT_PENALTY = 1.5;
const OVERSHOOT_START = 3;
const OVERSHOOT_END = 15;

/** The interval of a line between two corners. */
export type Side = {
  line: SupportedLine;
  start: Point;
  end: Point;
  /** Fraction of the length that has an edge. */
  coverage: number;
  /** Mean strength of that edge. */
  strength: number;
  /** Mean edge strength just past each corner. The edge of a sheet stops at its corners. */
  startOvershoot: number;
  endOvershoot: number;
  score: number;
};

/** Scores the interval as a side of the paper; null when it is too short or has too little edge. */
export function scoreSide(line: SupportedLine, start: Point, end: Point): Side | null {
  'worklet';
  const from = projectOntoLine(line, start);
  const to = projectOntoLine(line, end);
  const length = to - from;
  if (length < MIN_SIDE_LENGTH) return null;
  // An image border has no gaps and no strength, so it scores zero.
  const edgeCount = line.isImageBorder ? length : sumInterval(line.countSums, from, to);
  if (edgeCount < MIN_SIDE_COVERAGE * length) return null;

  const inside = sumInterval(line.strengthSums, from, to);
  const before = sumInterval(line.strengthSums, from - OVERSHOOT_END, from - OVERSHOOT_START);
  const after = sumInterval(line.strengthSums, to + OVERSHOOT_START, to + OVERSHOOT_END);
  return {
    line,
    start,
    end,
    coverage: edgeCount / length,
    strength: inside / edgeCount,
    startOvershoot: before / (OVERSHOOT_END - OVERSHOOT_START),
    endOvershoot: after / (OVERSHOOT_END - OVERSHOOT_START),
    score: inside - GAP_PENALTY * (length - edgeCount) - OVERSHOOT_PENALTY * (before + after),
  };
}
