import type { Point } from '../../types';
import type { EdgeMap } from './edgeMap';
import {
  getAbsoluteCosine,
  getSignedArea,
  intersectLines,
  projectOntoLine,
  type Line,
} from './lineGeometry';
import type { SupportedLine } from './lineSupport';
import { scoreSide, type Side } from './sideScore';

/** Perspective keeps a corner within about 35 degrees of a right angle. */
const MAX_CORNER_COSINE = 0.57;
const MIN_OPPOSITE_SIDE_COSINE = 0.85;
/** How far, in pixels, a corner may lie outside the image. */
const MAX_CORNER_OVERFLOW = 16;
const MIN_AREA_FRACTION = 0.05;
const MAX_BORDER_SIDE_COUNT = 2;

/** `corners[i]` joins `sides[i]` to the next side. */
export type Quadrilateral = { sides: Side[]; corners: Point[]; area: number; score: number };

function findCorner(first: Line, second: Line, { width, height }: EdgeMap): Point | null {
  'worklet';
  if (getAbsoluteCosine(first, second) > MAX_CORNER_COSINE) return null;
  const corner = intersectLines(first, second);
  const overflow = Math.max(-corner.x, -corner.y, corner.x - width, corner.y - height);
  return overflow > MAX_CORNER_OVERFLOW ? null : corner;
}

/** The sides that join two lines, given where each of the two crosses every line. */
function findConnectingSides(
  lines: SupportedLine[],
  firstPositions: (number | null)[],
  secondPositions: (number | null)[],
  startIndex: number,
): { lineIndex: number; side: Side }[] {
  'worklet';
  const connections = [];
  for (let lineIndex = startIndex; lineIndex < lines.length; lineIndex++) {
    const first = firstPositions[lineIndex];
    const second = secondPositions[lineIndex];
    if (first === null || second === null) continue;
    const side = scoreSide(lines[lineIndex], Math.min(first, second), Math.max(first, second));
    if (side) connections.push({ lineIndex, side });
  }
  return connections;
}

function createQuadrilateral(sides: Side[], minArea: number): Quadrilateral | null {
  'worklet';
  const score = sides[0].score + sides[1].score + sides[2].score + sides[3].score;
  if (score <= 0) return null;
  if (sides.filter((side) => side.line.isImageBorder).length > MAX_BORDER_SIDE_COUNT) return null;
  const corners = sides.map((side, index) =>
    intersectLines(side.line, sides[(index + 1) % 4].line),
  );
  const area = Math.abs(getSignedArea(corners));
  return area < minArea ? null : { sides, corners, area, score };
}

/** Every plausible quadrilateral that four of the lines enclose, highest score first. */
export function findQuadrilaterals(lines: SupportedLine[], edgeMap: EdgeMap): Quadrilateral[] {
  'worklet';
  const minArea = MIN_AREA_FRACTION * edgeMap.width * edgeMap.height;
  const positions = lines.map((crossing) =>
    lines.map((line) => {
      const corner = findCorner(crossing, line, edgeMap);
      return corner && projectOntoLine(line, corner);
    }),
  );
  const quadrilaterals: Quadrilateral[] = [];
  for (let a = 0; a < lines.length; a++) {
    for (let c = a + 1; c < lines.length; c++) {
      if (getAbsoluteCosine(lines[a], lines[c]) < MIN_OPPOSITE_SIDE_COSINE) continue;
      const connections = findConnectingSides(lines, positions[a], positions[c], a + 1);
      for (let i = 0; i < connections.length; i++)
        for (let j = i + 1; j < connections.length; j++) {
          const b = connections[i],
            d = connections[j];
          if (getAbsoluteCosine(b.side.line, d.side.line) < MIN_OPPOSITE_SIDE_COSINE) continue;
          const [sideA, sideC] = [a, c].map((k) => {
            const p = positions[b.lineIndex][k] ?? 0,
              q = positions[d.lineIndex][k] ?? 0;
            return scoreSide(lines[k], Math.min(p, q), Math.max(p, q));
          });
          const quadrilateral =
            sideA && sideC && createQuadrilateral([sideA, b.side, sideC, d.side], minArea);
          if (quadrilateral) quadrilaterals.push(quadrilateral);
        }
    }
  }
  return quadrilaterals.sort((first, second) => second.score - first.score);
}
