import type { Channel } from './colorChannels';
import { getAbsoluteCosine, getSignedDistance } from './lineGeometry';
import type { Quadrilateral } from './quadrilateralSearch';
import { hasSameColorOutside, isBrighterInside } from './sideContrast';
import type { Side } from './sideScore';
import { countTJunctions, isStrongerPastCorner } from './tJunctions';

const MIN_MEAN_COVERAGE = 0.75;
// An outline that is partly out of view has less evidence, and implies a close-up.
const MIN_PARTIAL_MEAN_COVERAGE = 0.83;
const MIN_PARTIAL_AREA_FRACTION = 0.35;
/** How far the image centre may lie outside the outline, in pixels. */
const MAX_CENTER_DISTANCE = 12;
const EXACT_ALIGNMENT_DEGREES = 0.12;
const NEAR_ALIGNMENT_DEGREES = 2;
const MIN_PRINTED_PANEL_AREA_FRACTION = 0.45;

function getMean(values: number[]): number {
  'worklet';
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function hasEnoughEvidence(visibleSides: Side[], areaFraction: number): boolean {
  'worklet';
  const meanCoverage = getMean(visibleSides.map((side) => side.coverage));
  if (visibleSides.length === 4) return meanCoverage >= MIN_MEAN_COVERAGE;
  return meanCoverage >= MIN_PARTIAL_MEAN_COVERAGE && areaFraction >= MIN_PARTIAL_AREA_FRACTION;
}

/** Angle between a side and the nearest image axis. */
function getSkewDegrees({ line }: Side): number {
  'worklet';
  return (Math.asin(Math.min(Math.abs(line.normalX), Math.abs(line.normalY))) * 180) / Math.PI;
}

/**
 * Print on an already cropped image is parallel to the image's axes. A carefully aimed photo is
 * nearly so, but then the paper is small or brighter than its surroundings.
 */
function isPrintedBorder(visibleSides: Side[], areaFraction: number, luma: Channel): boolean {
  'worklet';
  const sideCount = visibleSides.length;
  const skews = visibleSides.map(getSkewDegrees);
  const alignedCount = skews.filter((skew) => skew <= EXACT_ALIGNMENT_DEGREES).length;
  const isNearlyAligned = getMean(skews) <= NEAR_ALIGNMENT_DEGREES;
  const brighterCount = visibleSides.filter((side) => isBrighterInside(side, luma)).length;

  if (alignedCount >= 2 && isNearlyAligned) return true;
  if (sideCount === 4 && areaFraction < MIN_PRINTED_PANEL_AREA_FRACTION) return false;
  if (alignedCount >= 2) return brighterCount < sideCount;
  if (isNearlyAligned) return brighterCount <= sideCount / 2;
  if (sideCount > 2) return false;
  // Any two lines of artwork enclose a region with the image's borders, above all if they cross.
  const areOpposite = getAbsoluteCosine(visibleSides[0].line, visibleSides[1].line) > Math.SQRT1_2;
  return brighterCount < (areOpposite ? 1 : 2);
}

/** True when both the paper's colour and one of its edges continue past a side. */
function hasPrintedRule(sides: Side[], channels: Channel[]): boolean {
  'worklet';
  return sides.some(
    (side, index) =>
      !side.line.isImageBorder &&
      countTJunctions(sides, index) > 0 &&
      hasSameColorOutside(side, channels),
  );
}

/** Whether the outline is certain enough to crop to. `channels[0]` is luma. */
export function isPaperOutline({ sides, area }: Quadrilateral, channels: Channel[]): boolean {
  'worklet';
  const [luma] = channels;
  const areaFraction = area / luma.values.length;
  const center = { x: luma.width / 2, y: luma.height / 2 };
  const visibleSides = sides.filter((side) => !side.line.isImageBorder);
  return (
    sides.every((side) => getSignedDistance(side.line, center) <= MAX_CENTER_DISTANCE) &&
    hasEnoughEvidence(visibleSides, areaFraction) &&
    !visibleSides.some(isStrongerPastCorner) &&
    !isPrintedBorder(visibleSides, areaFraction, luma) &&
    !hasPrintedRule(sides, channels)
  );
}
