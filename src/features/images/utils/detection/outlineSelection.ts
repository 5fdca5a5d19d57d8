import { getNormalCosine, getSignedDistance } from './lineGeometry';
import type { Quadrilateral } from './quadrilateralSearch';
import type { Side } from './sideScore';
import { countTJunctions, hasOvershoot } from './tJunctions';

/** In pixels. */
const ENCLOSURE_TOLERANCE = 3;
const MIN_ENCLOSING_AREA_RATIO = 1.04;
const MIN_ENCLOSING_SCORE_RATIO = 0.5;
const MIN_RESOLVING_SCORE_RATIO = 0.9;

/** A narrower surround is the paper's shadow. */
const MIN_SHEET_AREA_RATIO = 1.1;
const MIN_SHEET_STRENGTH = 0.15;
const MIN_SHEET_COVERAGE = 0.8;
const MAX_COVERAGE_LOSS = 0.08;
const MIN_PARALLEL_COSINE = 0.998;

function hasInteriorSide({ sides }: Quadrilateral): boolean {
  'worklet';
  return sides.some((_, index) => countTJunctions(sides, index) === 2);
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

/**
 * Whether `side` can belong to a sheet on which `inner` is printed: it either extends one of
 * `inner`'s edges, or is a parallel edge that, unlike wood grain or a plank, ends at its corners.
 */
function isSheetSide(side: Side, inner: Quadrilateral): boolean {
  'worklet';
  const sharedSide = inner.sides.find(({ line }) => line === side.line);
  if (sharedSide) return side.coverage >= sharedSide.coverage - MAX_COVERAGE_LOSS;
  return (
    side.coverage >= MIN_SHEET_COVERAGE &&
    side.strength >= MIN_SHEET_STRENGTH &&
    !hasOvershoot(side) &&
    inner.sides.some(({ line }) => getNormalCosine(line, side.line) >= MIN_PARALLEL_COSINE)
  );
}

function isBetterOutline(outer: Quadrilateral, inner: Quadrilateral): boolean {
  'worklet';
  if (!isEnclosing(outer, inner) || hasInteriorSide(outer)) return false;
  if (hasInteriorSide(inner)) return true;
  const resolvesTJunction = inner.sides.some(hasOvershoot) && !outer.sides.some(hasOvershoot);
  if (resolvesTJunction && outer.score >= MIN_RESOLVING_SCORE_RATIO * inner.score) return true;
  return (
    outer.area >= MIN_SHEET_AREA_RATIO * inner.area &&
    outer.sides.every((side) => isSheetSide(side, inner))
  );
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
