import { getPixelIndex, type Channel } from './colorChannels';
import type { EdgePoint } from './edgeMap';
import {
  findPointsNearLine,
  fitLine,
  getAbsoluteCosine,
  getSignedDistance,
  projectOntoLine,
  type Line,
} from './lineGeometry';
import type { Side } from './sideScore';

/** In pixels. */
const REFIT_DISTANCE = 5;
const MIN_REFIT_COSINE = 0.95;
/** For each iteration, the distance in pixels at which a point's weight is halved. */
const RESIDUAL_SCALES = [4, 2, 1, 1];
/** An edge that is darker on its inner side is often a shadow's outline or a printed panel's. */
const DARKER_INSIDE_WEIGHT = 0.4;

function findSidePoints({ line, start, end }: Side, points: EdgePoint[]): EdgePoint[] {
  'worklet';
  const from = projectOntoLine(line, start);
  const to = projectOntoLine(line, end);
  return findPointsNearLine(line, points, REFIT_DISTANCE).filter((point) => {
    const position = projectOntoLine(line, point);
    return position >= from && position <= to && getAbsoluteCosine(point, line) >= MIN_REFIT_COSINE;
  });
}

function getPointWeight({ x, y, strength }: EdgePoint, line: Line, luma: Channel): number {
  'worklet';
  const inside = luma.values[getPixelIndex(luma, x - line.normalX, y - line.normalY)];
  const outside = luma.values[getPixelIndex(luma, x + line.normalX, y + line.normalY)];
  return strength * strength * (inside < outside ? DARKER_INSIDE_WEIGHT : 1);
}

/** Iteratively reweighted least squares, which separates the edge from its shadow and the grain. */
export function refitSide(side: Side, points: EdgePoint[], luma: Channel): Line {
  'worklet';
  if (side.line.isImageBorder) return side.line;
  const sidePoints = findSidePoints(side, points);
  const weights = sidePoints.map((point) => getPointWeight(point, side.line, luma));
  return RESIDUAL_SCALES.reduce((line: Line, scale) => {
    const weightedPoints = sidePoints.map((point, index) => {
      const residual = getSignedDistance(line, point) / scale;
      return { x: point.x, y: point.y, strength: weights[index] / (1 + residual * residual) };
    });
    return fitLine(weightedPoints);
  }, side.line);
}
