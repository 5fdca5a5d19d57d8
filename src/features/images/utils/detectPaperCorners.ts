import type { Corners, Point, RgbaImage } from '../types';
import { findCornersWithinBorders } from './detection/borderClipping';
import { convertToOpponentColors } from './detection/colorChannels';
import { createEdgeMap } from './detection/edgeMap';
import { findHoughLines } from './detection/houghTransform';
import { getWeightedCentroid, orientAwayFrom } from './detection/lineGeometry';
import { createBorderLines, measureLineSupport } from './detection/lineSupport';
import { selectOutline } from './detection/outlineSelection';
import { isPaperOutline } from './detection/outlineValidation';
import { findQuadrilaterals } from './detection/quadrilateralSearch';
import { refitSide } from './detection/sideRefinement';

/** The long edge, in pixels, of the image that `detectPaperCorners` expects. */
export const DETECTION_IMAGE_SIZE = 256;

function normalizeCorners(clockwisePoints: Point[], { width, height }: RgbaImage): Corners {
  'worklet';
  const coordinateSums = clockwisePoints.map(({ x, y }) => x + y);
  const topLeftIndex = coordinateSums.indexOf(Math.min(...coordinateSums));
  const getCorner = (index: number): Point => {
    const { x, y } = clockwisePoints[(topLeftIndex + index) % 4];
    // Integer coordinates are pixel centres.
    return {
      x: Math.min(1, Math.max(0, (x + 0.5) / width)),
      y: Math.min(1, Math.max(0, (y + 0.5) / height)),
    };
  };
  return [getCorner(0), getCorner(1), getCorner(2), getCorner(3)];
}

/**
 * Returns the paper's corners, normalised and clockwise from the top left, or null when the
 * outline is uncertain or the image is already cropped. See docs/edge-detection.md.
 */
export function detectPaperCorners(image: RgbaImage): Corners | null {
  'worklet';
  const channels = convertToOpponentColors(image);
  const edgeMap = createEdgeMap(channels);
  const paperCenter = getWeightedCentroid(edgeMap.points);
  const lines = findHoughLines(edgeMap).map((line) =>
    measureLineSupport(edgeMap, orientAwayFrom(line, paperCenter)),
  );
  const borders = createBorderLines(image);
  const candidates = findQuadrilaterals(lines.concat(borders), image);
  const outline = selectOutline(candidates);
  if (!outline || !isPaperOutline(outline, channels)) return null;
  const fittedLines = outline.sides.map((side) => refitSide(side, edgeMap.points, channels[0]));
  const corners = findCornersWithinBorders(fittedLines, borders);
  return corners && normalizeCorners(corners, image);
}
