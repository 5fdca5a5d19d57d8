import { sumInterval, type SupportedLine } from './lineSupport';

const MIN_SIDE_LENGTH = 30;
const MIN_CANDIDATE_COVERAGE = 0.4;
const GAP_PENALTY = 0.7;
const OVERSHOOT_PENALTY = 1.5;
const OVERSHOOT_START = 3;
const OVERSHOOT_LENGTH = 12;

/** The interval of a line between two corners. */
export type Side = {
  line: SupportedLine;
  start: number;
  end: number;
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
export function scoreSide(line: SupportedLine, start: number, end: number): Side | null {
  'worklet';
  const length = end - start;
  if (length < MIN_SIDE_LENGTH) return null;
  if (line.isImageBorder) {
    return {
      line,
      start,
      end,
      coverage: 0,
      strength: 0,
      startOvershoot: 0,
      endOvershoot: 0,
      score: 0,
    };
  }
  const edgeCount = sumInterval(line, line.countSums, start, end);
  if (edgeCount < MIN_CANDIDATE_COVERAGE * length) return null;
  const { strengthSums } = line;
  const reach = OVERSHOOT_START + OVERSHOOT_LENGTH;
  const inside = sumInterval(line, strengthSums, start, end);
  const before = sumInterval(line, strengthSums, start - reach, start - OVERSHOOT_START);
  const after = sumInterval(line, strengthSums, end + OVERSHOOT_START, end + reach);
  return {
    line,
    start,
    end,
    coverage: edgeCount / length,
    strength: inside / edgeCount,
    startOvershoot: before / OVERSHOOT_LENGTH,
    endOvershoot: after / OVERSHOOT_LENGTH,
    score: inside - GAP_PENALTY * (length - edgeCount) - OVERSHOOT_PENALTY * (before + after),
  };
}
