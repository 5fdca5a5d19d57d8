import type { Size } from '@/lib/services/imageCodec';

import type { Point } from '../../types';
import { getNormalCosine, getSignedArea, intersectLines, type Line } from './lineGeometry';
import type { SupportedLine } from './lineSupport';
import { scoreSide, type Side } from './sideScore';

/** Perspective keeps a corner within about 35 degrees of a right angle. */
const MIN_CORNER_SINE = 0.82;
const MAX_OPPOSITE_NORMAL_COSINE = -0.85;
/** How far a corner may lie outside the image, in pixels. */
const MAX_CORNER_OVERFLOW = 30;
const MIN_AREA_FRACTION = 0.05;
const MAX_BORDER_SIDE_COUNT = 2;

/** `sides` run clockwise. */
export type Quadrilateral = { sides: Side[]; area: number; score: number };

/** A line, with the corner that it forms with each line that can follow it clockwise. */
type LineNode = {
  index: number;
  line: SupportedLine;
  corners: (Point | null)[];
  successors: LineNode[];
};

function findCorner(first: Line, second: Line, { width, height }: Size): Point | null {
  'worklet';
  const sine = first.normalX * second.normalY - first.normalY * second.normalX;
  if (sine < MIN_CORNER_SINE) return null;
  const corner = intersectLines(first, second);
  const overflow = Math.max(-corner.x, -corner.y, corner.x - width, corner.y - height);
  return overflow > MAX_CORNER_OVERFLOW ? null : corner;
}

function createLineGraph(lines: SupportedLine[], size: Size): LineNode[] {
  'worklet';
  const nodes = lines.map((line, index): LineNode => {
    const corners = lines.map((nextLine) => findCorner(line, nextLine, size));
    return { index, line, corners, successors: [] };
  });
  nodes.forEach((node) => {
    node.successors = nodes.filter(({ index }) => node.corners[index] !== null);
  });
  return nodes;
}

/** The side on `node` between two opposite lines. */
function findSide(previous: LineNode, node: LineNode, next: LineNode): Side | null {
  'worklet';
  const start = previous.corners[node.index];
  const end = node.corners[next.index];
  const cosine = getNormalCosine(previous.line, next.line);
  return start && end && cosine <= MAX_OPPOSITE_NORMAL_COSINE
    ? scoreSide(node.line, start, end)
    : null;
}

/** Appends the 4-cycles that begin with `first` and `second` and whose lowest index is `first`. */
function collectCycles(first: LineNode, second: LineNode, cycles: Side[][]): void {
  'worklet';
  for (const third of second.successors) {
    const secondSide = third.index > first.index && findSide(first, second, third);
    if (!secondSide) continue;
    for (const fourth of third.successors) {
      const fourthSide = fourth.index > first.index && findSide(third, fourth, first);
      if (!fourthSide) continue;
      const firstSide = findSide(fourth, first, second);
      const thirdSide = findSide(second, third, fourth);
      if (firstSide && thirdSide) cycles.push([firstSide, secondSide, thirdSide, fourthSide]);
    }
  }
}

/**
 * Every plausible quadrilateral that four of the lines enclose, highest score first.
 * The normals of `lines` must point away from the paper.
 */
export function findQuadrilaterals(lines: SupportedLine[], size: Size): Quadrilateral[] {
  'worklet';
  const cycles: Side[][] = [];
  for (const first of createLineGraph(lines, size)) {
    for (const second of first.successors) {
      if (second.index > first.index) collectCycles(first, second, cycles);
    }
  }
  const quadrilaterals: Quadrilateral[] = [];
  for (const sides of cycles) {
    const score = sides.reduce((sum, side) => sum + side.score, 0);
    const borderSideCount = sides.filter((side) => side.line.isImageBorder).length;
    if (score <= 0 || borderSideCount > MAX_BORDER_SIDE_COUNT) continue;
    const area = getSignedArea(sides.map((side) => side.start));
    if (area >= MIN_AREA_FRACTION * size.width * size.height)
      quadrilaterals.push({ sides, area, score });
  }
  return quadrilaterals.sort((first, second) => second.score - first.score);
}
