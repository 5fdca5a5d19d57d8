import type { Point } from '../../types';
import {
  fitLine,
  getAbsoluteCosine,
  getSignedDistance,
  intersectLines,
  projectOntoLine,
  type Line,
} from './lineGeometry';
import type { Side } from './sideScore';

/** Clamping a corner by at most this many pixels trims only a sliver of the paper's margin. */
const MAX_CLAMP_DISTANCE = 5;
/** Replacing a side with a border that is more than about 15 degrees off would shear the render. */
const MIN_BORDER_COSINE = 0.965;

/** Refits the line to the edge between the side's corners, without collinear clutter. */
function refitSide({ line, start, end }: Side): Line {
  'worklet';
  if (line.isImageBorder) return line;
  const from = projectOntoLine(line, start);
  const to = projectOntoLine(line, end);
  return fitLine(
    line.edgePoints.filter((point) => {
      const position = projectOntoLine(line, point);
      return position >= from && position <= to;
    }),
  );
}

function isBeyondBorder(border: Line, points: Point[]): boolean {
  'worklet';
  return points.some((point) => getSignedDistance(border, point) > MAX_CLAMP_DISTANCE);
}

/** Element i is the corner at which `lines[i]` starts. */
function intersectAdjacentLines(lines: Line[]): Point[] {
  'worklet';
  return lines.map((line, index) => intersectLines(lines[(index + 3) % 4], line));
}

/**
 * The outline's final corners, clockwise. A side that runs out of the image moves out to the
 * border, since clamping its corner would cut into the paper; null when that is not possible.
 */
export function refineCorners(sides: Side[], borders: Line[]): Point[] | null {
  'worklet';
  const fittedLines = sides.map(refitSide);
  const fittedCorners = intersectAdjacentLines(fittedLines);
  const lines = fittedLines.map((line, index) => {
    const endpoints = [fittedCorners[index], fittedCorners[(index + 1) % 4]];
    const crossedBorder = borders.find(
      (border) =>
        getAbsoluteCosine(border, line) >= MIN_BORDER_COSINE && isBeyondBorder(border, endpoints),
    );
    return crossedBorder ?? line;
  });
  const corners = intersectAdjacentLines(lines);
  return borders.some((border) => isBeyondBorder(border, corners)) ? null : corners;
}
