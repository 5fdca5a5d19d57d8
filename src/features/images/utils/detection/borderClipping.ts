import type { Point } from '../../types';
import {
  fitLine,
  getAbsoluteCosine,
  getSignedDistance,
  intersectLines,
  type Line,
} from './lineGeometry';

/** Pixels of margin that may be lost beside a corner that lies outside the image. */
const MAX_CUT_DEPTH = 6;
/** Aligning a side to a border that is more than about 15 degrees off would shear the render. */
const MIN_BORDER_COSINE = 0.965;

function isBeyondBorder(border: Line, points: Point[]): boolean {
  'worklet';
  return points.some((point) => getSignedDistance(border, point) > MAX_CUT_DEPTH);
}

function moveToDistance(point: Point, border: Line, distance: number): Point {
  'worklet';
  const shift = distance - getSignedDistance(border, point);
  return { x: point.x + shift * border.normalX, y: point.y + shift * border.normalY };
}

/** Turns a side that crosses `border` towards it, until it cuts at most MAX_CUT_DEPTH off. */
function alignToBorder(endpoints: Point[], border: Line): Line {
  'worklet';
  const distances = endpoints.map((point) => getSignedDistance(border, point));
  const overflow = Math.max(...distances);
  const inset = Math.max(0, -Math.min(...distances));
  // By similar triangles: the cut is deepest where the paper's edge meets the border.
  const maxInset = (MAX_CUT_DEPTH * (overflow + inset)) / overflow;
  return fitLine(
    endpoints.map((point, index) => {
      const distance = Math.min(0, Math.max(-maxInset, distances[index]));
      const { x, y } = moveToDistance(point, border, distance);
      return { x, y, strength: 1 };
    }),
  );
}

/** Element i is the corner at which `lines[i]` starts. */
function intersectAdjacentLines(lines: Line[]): Point[] {
  'worklet';
  return lines.map((line, index) => intersectLines(lines[(index + 3) % 4], line));
}

/**
 * The outline's final corners, clockwise. A side that runs out of the image turns towards the
 * border, since clamping its corner would cut into the paper; null when that is not possible.
 */
export function findCornersWithinBorders(fittedLines: Line[], borders: Line[]): Point[] | null {
  'worklet';
  const fittedCorners = intersectAdjacentLines(fittedLines);
  const lines = fittedLines.map((line, index) => {
    const endpoints = [fittedCorners[index], fittedCorners[(index + 1) % 4]];
    const crossedBorder = borders.find(
      (border) =>
        getAbsoluteCosine(border, line) >= MIN_BORDER_COSINE && isBeyondBorder(border, endpoints),
    );
    return crossedBorder ? alignToBorder(endpoints, crossedBorder) : line;
  });
  const corners = intersectAdjacentLines(lines);
  return borders.some((border) => isBeyondBorder(border, corners)) ? null : corners;
}
