import { clamp } from 'es-toolkit/math/clamp';

import type { Size } from '@/lib/services/imageCodec';

import type { Corners, Point } from '../types';
import { mapCorners } from './cropGeometry';

// Focal lengths are in image diagonals. A phone's main camera has about 0.65.
const TYPICAL_FOCAL_LENGTH = 0.65;
const MIN_FOCAL_LENGTH = 0.3;
const MAX_FOCAL_LENGTH = 2.5;
// Variance of the measured corner angle's cosine, divided by that of the squared focal length.
const FOCAL_LENGTH_PRIOR_WEIGHT = 0.0006;

/** Heckbert's mapping from the unit square to a quadrilateral, as a row-major 3×3 matrix. */
function createSquareToQuadMatrix([p0, p1, p2, p3]: Corners): number[] {
  const skew = { x: p0.x - p1.x + p2.x - p3.x, y: p0.y - p1.y + p2.y - p3.y };
  const right = { x: p1.x - p2.x, y: p1.y - p2.y };
  const bottom = { x: p3.x - p2.x, y: p3.y - p2.y };
  const determinant = right.x * bottom.y - right.y * bottom.x;
  const g = (skew.x * bottom.y - skew.y * bottom.x) / determinant;
  const h = (right.x * skew.y - right.y * skew.x) / determinant;
  return [
    [p1.x - p0.x + g * p1.x, p3.x - p0.x + h * p3.x, p0.x],
    [p1.y - p0.y + g * p1.y, p3.y - p0.y + h * p3.y, p0.y],
    [g, h, 1],
  ].flat();
}

function invertMatrix([a, b, c, d, e, f, g, h, i]: number[]): number[] {
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  return adjugate.map((value) => value / determinant);
}

/** Returns the row-major 3×3 matrix that maps convex `corners` onto the unit square. */
export function createHomography(corners: Corners): number[] {
  return invertMatrix(createSquareToQuadMatrix(corners));
}

/**
 * Returns width / height of the rectangle that a pinhole camera projects onto `corners`, which are
 * relative to the optical centre (Zhang and He, "Whiteboard scanning and image enhancement").
 */
function estimateAspectRatio(corners: Corners): number {
  const [widthX, heightX, , widthY, heightY, , widthZ, heightZ] = createSquareToQuadMatrix(corners);
  const lengthProduct = Math.hypot(widthX, widthY) * Math.hypot(heightX, heightY);
  const planarProduct = (widthX * heightX + widthY * heightY) / lengthProduct;
  const depthProduct = (widthZ * heightZ) / lengthProduct;
  // The sides are perpendicular when planarProduct + depthProduct * focalLength² = 0. That is
  // ill-conditioned when two sides are nearly parallel, so it is solved as a ridge regression.
  const squaredFocalLength =
    (FOCAL_LENGTH_PRIOR_WEIGHT * TYPICAL_FOCAL_LENGTH ** 2 - planarProduct * depthProduct) /
    (FOCAL_LENGTH_PRIOR_WEIGHT + depthProduct ** 2);
  const focalLength = Math.sqrt(
    clamp(squaredFocalLength, MIN_FOCAL_LENGTH ** 2, MAX_FOCAL_LENGTH ** 2),
  );
  return (
    Math.hypot(widthX, widthY, focalLength * widthZ) /
    Math.hypot(heightX, heightY, focalLength * heightZ)
  );
}

function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the size of the straightened paper: its true proportions, at the photo's resolution. */
export function getStraightenedSize(corners: Corners, { width, height }: Size): Size {
  const diagonal = Math.hypot(width, height);
  const centeredCorners = mapCorners(corners, ({ x, y }) => ({
    x: ((x - 0.5) * width) / diagonal,
    y: ((y - 0.5) * height) / diagonal,
  }));
  const [top, right, bottom, left] = centeredCorners.map(
    (corner, index) => diagonal * getDistance(corner, centeredCorners[(index + 1) % 4]),
  );
  const pixelCount = Math.max(top, bottom) * Math.max(left, right);
  const aspectRatio = estimateAspectRatio(centeredCorners);
  return {
    width: Math.sqrt(pixelCount * aspectRatio),
    height: Math.sqrt(pixelCount / aspectRatio),
  };
}
