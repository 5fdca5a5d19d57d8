import { getPixelIndex, type Channel } from './colorChannels';
import { getSignedDistance } from './lineGeometry';
import type { Quadrilateral } from './quadrilateralSearch';
import type { Side } from './sideScore';

const MIN_MEAN_COVERAGE = 0.7;
/** Each side that is out of view raises the coverage required of the others. */
const BORDER_SIDE_COVERAGE_INCREMENT = 0.07;
/** How far the image centre may lie outside the outline, in pixels. */
const MAX_CENTER_DISTANCE = 12;
const EXACT_ALIGNMENT_DEGREES = 0.25;
const NEAR_ALIGNMENT_DEGREES = 3;
const LUMA_SAMPLE_COUNT = 32;
/** In pixels. With two distances, a thin printed rule is not mistaken for the paper. */
const LUMA_SAMPLE_DISTANCES = [3, 6];
const MIN_LUMA_RATIO = 1.15;
const MIN_PRINTED_PANEL_AREA_FRACTION = 0.45;

function hasEnoughCoverage(visibleSides: Side[]): boolean {
  'worklet';
  const coverages = visibleSides.map((side) => side.coverage);
  const meanCoverage = coverages.reduce((sum, coverage) => sum + coverage, 0) / coverages.length;
  const minMeanCoverage =
    MIN_MEAN_COVERAGE + (4 - coverages.length) * BORDER_SIDE_COVERAGE_INCREMENT;
  return meanCoverage >= minMeanCoverage;
}

/** Angle between a side and the nearest image axis. */
function getSkewDegrees({ line }: Side): number {
  'worklet';
  return (Math.asin(Math.min(Math.abs(line.normalX), Math.abs(line.normalY))) * 180) / Math.PI;
}

/** Sum of luma parallel to a side; a positive `distance` is outside the outline. */
function sumLuma({ line, start, end }: Side, luma: Channel, distance: number): number {
  'worklet';
  let sum = 0;
  for (let index = 0; index < LUMA_SAMPLE_COUNT; index++) {
    const fraction = (index + 0.5) / LUMA_SAMPLE_COUNT;
    const x = start.x + fraction * (end.x - start.x) + distance * line.normalX;
    const y = start.y + fraction * (end.y - start.y) + distance * line.normalY;
    sum += luma.values[getPixelIndex(luma, x, y)];
  }
  return sum;
}

function isBrighterInside(side: Side, luma: Channel): boolean {
  'worklet';
  return LUMA_SAMPLE_DISTANCES.every(
    (distance) => sumLuma(side, luma, -distance) > MIN_LUMA_RATIO * sumLuma(side, luma, distance),
  );
}

/**
 * Print on an already cropped image is parallel to the image's axes. A carefully aimed photo is
 * nearly so, but then the paper is small or brighter than its surroundings.
 */
function isPrintedBorder(visibleSides: Side[], area: number, luma: Channel): boolean {
  'worklet';
  const maxSkew = Math.max(...visibleSides.map(getSkewDegrees));
  if (maxSkew <= EXACT_ALIGNMENT_DEGREES) return true;
  const isFullyVisible = visibleSides.length === 4;
  if (maxSkew > NEAR_ALIGNMENT_DEGREES && visibleSides.length > 2) return false;
  if (isFullyVisible && area < MIN_PRINTED_PANEL_AREA_FRACTION * luma.values.length) return false;
  return !visibleSides.every((side) => isBrighterInside(side, luma));
}

/** Whether the outline is certain enough to crop to. */
export function isPaperOutline({ sides, area }: Quadrilateral, luma: Channel): boolean {
  'worklet';
  const center = { x: luma.width / 2, y: luma.height / 2 };
  const visibleSides = sides.filter((side) => !side.line.isImageBorder);
  return (
    sides.every((side) => getSignedDistance(side.line, center) <= MAX_CENTER_DISTANCE) &&
    hasEnoughCoverage(visibleSides) &&
    !isPrintedBorder(visibleSides, area, luma)
  );
}
