import type { Quadrilateral } from './quadrilateralSearch';

const MIN_SIDE_COVERAGE = 0.55;
const MIN_MEAN_COVERAGE = 0.78;
const MAX_AXIS_ALIGNED_SINE = 0.008;

export function isPaperOutline({ sides }: Quadrilateral): boolean {
  'worklet';
  const visibleSides = sides.filter((side) => !side.line.isImageBorder);
  const meanCoverage =
    visibleSides.reduce((sum, side) => sum + side.coverage, 0) / visibleSides.length;
  if (
    meanCoverage < MIN_MEAN_COVERAGE ||
    visibleSides.some((side) => side.coverage < MIN_SIDE_COVERAGE)
  )
    return false;
  return !visibleSides.every(
    ({ line }) => Math.abs(line.normalX * line.normalY) < MAX_AXIS_ALIGNED_SINE,
  );
}
