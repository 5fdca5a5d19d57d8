import { getSignedDistance } from './lineGeometry';
import type { Quadrilateral } from './quadrilateralSearch';
import type { Side } from './sideScore';

const ENCLOSURE_TOLERANCE = 3;
const MIN_ENCLOSING_AREA_RATIO = 1.04;
const MIN_ENCLOSING_SCORE_RATIO = 0.5;
const MIN_RESOLVING_SCORE_RATIO = 0.9;
const MIN_ENCLOSING_STRENGTH = 0.15;
const MIN_ENCLOSING_COVERAGE = 0.8;
/** Overshoot, relative to the side's own strength, at which its edge counts as continuing. */
const MIN_JUNCTION_OVERSHOOT = 0.25;

function continuesBeforeStart(side: Side): boolean {
  'worklet';
  return side.startOvershoot > MIN_JUNCTION_OVERSHOOT * side.strength;
}

function continuesAfterEnd(side: Side): boolean {
  'worklet';
  return side.endOvershoot > MIN_JUNCTION_OVERSHOOT * side.strength;
}

function hasTJunction(side: Side): boolean {
  'worklet';
  return continuesBeforeStart(side) || continuesAfterEnd(side);
}

/** True when the edges at both ends of a side run past it, as they do at a fold or printed rule. */
function hasInteriorSide({ sides }: Quadrilateral): boolean {
  'worklet';
  return sides.some(
    (side, index) => continuesAfterEnd(side) && continuesBeforeStart(sides[(index + 2) % 4]),
  );
}

function isEnclosing(outer: Quadrilateral, inner: Quadrilateral): boolean {
  'worklet';
  return (
    outer.area >= MIN_ENCLOSING_AREA_RATIO * inner.area &&
    outer.sides.every(
      ({ line }) =>
        line.isImageBorder ||
        inner.sides.every(({ start }) => getSignedDistance(line, start) <= ENCLOSURE_TOLERANCE),
    )
  );
}

/** Wood grain is too faint for this, and planks and tiles run on past the corners. */
function isDistinctEdge(side: Side): boolean {
  'worklet';
  return (
    side.coverage >= MIN_ENCLOSING_COVERAGE &&
    side.strength >= MIN_ENCLOSING_STRENGTH &&
    !hasTJunction(side)
  );
}

function isBetterOutline(outer: Quadrilateral, inner: Quadrilateral): boolean {
  'worklet';
  if (!isEnclosing(outer, inner) || hasInteriorSide(outer)) return false;
  if (hasInteriorSide(inner)) return true;
  const resolvesTJunction = inner.sides.some(hasTJunction) && !outer.sides.some(hasTJunction);
  if (resolvesTJunction && outer.score >= MIN_RESOLVING_SCORE_RATIO * inner.score) return true;
  const addedSides = outer.sides.filter((side) =>
    inner.sides.every(({ line }) => line !== side.line),
  );
  return addedSides.every(isDistinctEdge);
}

/**
 * Starts at the best of the sorted candidates and moves outwards, because a printed panel or one
 * half of an open card often has bolder edges than the paper itself.
 */
export function selectOutline(candidates: Quadrilateral[]): Quadrilateral | null {
  'worklet';
  if (candidates.length === 0) return null;
  let outline = candidates[0];
  for (const candidate of candidates) {
    if (candidate.score < MIN_ENCLOSING_SCORE_RATIO * candidates[0].score) break;
    if (isBetterOutline(candidate, outline)) outline = candidate;
  }
  return hasInteriorSide(outline) ? null : outline;
}
