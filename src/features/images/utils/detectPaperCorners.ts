import type { Corners, Point, RgbaImage } from '../types';
import { convertToOpponentColors } from './detection/colorChannels';
import { createEdgeMap } from './detection/edgeMap';
import { findHoughLines } from './detection/houghTransform';
import { getSignedArea } from './detection/lineGeometry';
import { createBorderLines, measureLineSupport } from './detection/lineSupport';
import { selectOutline } from './detection/outlineSelection';
import { isPaperOutline } from './detection/outlineValidation';
import { findQuadrilaterals } from './detection/quadrilateralSearch';

/** The long edge, in pixels, of the image that `detectPaperCorners` expects. */
export const DETECTION_IMAGE_SIZE = 320;

function normalizeCorners(points: Point[], { width, height }: RgbaImage): Corners {
  'worklet';
  const clockwise = getSignedArea(points) > 0 ? points : points.slice().reverse();
  const coordinateSums = clockwise.map(({ x, y }) => x + y);
  const topLeftIndex = coordinateSums.indexOf(Math.min(...coordinateSums));
  const getCorner = (index: number): Point => {
    const { x, y } = clockwise[(topLeftIndex + index) % 4];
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
  const lines = findHoughLines(edgeMap).map((line) => measureLineSupport(edgeMap, line));
  const candidates = findQuadrilaterals(lines.concat(createBorderLines(edgeMap)), edgeMap);
  const outline = selectOutline(candidates);
  if (!outline || !isPaperOutline(outline)) return null;
  return normalizeCorners(outline.corners, image);
}
