import type { Point } from '../../types';

/** Hesse normal form: x * normalX + y * normalY = offset, with a unit normal. */
export type Line = { normalX: number; normalY: number; offset: number };

type WeightedPoint = Point & { strength: number };

export function getSignedDistance(line: Line, point: Point): number {
  'worklet';
  return point.x * line.normalX + point.y * line.normalY - line.offset;
}

/** Coordinate of `point` along the line's direction, (-normalY, normalX). */
export function projectOntoLine(line: Line, point: Point): number {
  'worklet';
  return point.y * line.normalX - point.x * line.normalY;
}

/** 1 when the normals agree, -1 when they are opposite. */
export function getNormalCosine(first: Line, second: Line): number {
  'worklet';
  return first.normalX * second.normalX + first.normalY * second.normalY;
}

/** 1 for parallel lines, 0 for perpendicular lines. */
export function getAbsoluteCosine(first: Omit<Line, 'offset'>, second: Line): number {
  'worklet';
  return Math.abs(first.normalX * second.normalX + first.normalY * second.normalY);
}

/** The lines must not be parallel. */
export function intersectLines(first: Line, second: Line): Point {
  'worklet';
  const determinant = first.normalX * second.normalY - first.normalY * second.normalX;
  return {
    x: (first.offset * second.normalY - second.offset * first.normalY) / determinant,
    y: (second.offset * first.normalX - first.offset * second.normalX) / determinant,
  };
}

export function getWeightedCentroid(points: WeightedPoint[]): Point {
  'worklet';
  let sumX = 0;
  let sumY = 0;
  let totalStrength = 0;
  for (const { x, y, strength } of points) {
    sumX += x * strength;
    sumY += y * strength;
    totalStrength += strength;
  }
  return { x: sumX / totalStrength, y: sumY / totalStrength };
}

/** Weighted total least squares fit. */
export function fitLine(points: WeightedPoint[]): Line {
  'worklet';
  const centroid = getWeightedCentroid(points);
  let covariance = 0;
  let varianceDifference = 0;
  for (const point of points) {
    const x = point.x - centroid.x;
    const y = point.y - centroid.y;
    covariance += point.strength * x * y;
    varianceDifference += point.strength * (x * x - y * y);
  }
  const direction = Math.atan2(2 * covariance, varianceDifference) / 2;
  const normalX = -Math.sin(direction);
  const normalY = Math.cos(direction);
  return { normalX, normalY, offset: centroid.x * normalX + centroid.y * normalY };
}

/** Shoelace formula; positive when the vertices run clockwise on screen. */
export function getSignedArea(polygon: Point[]): number {
  'worklet';
  return polygon.reduce((area, point, index) => {
    const next = polygon[(index + 1) % polygon.length];
    return area + (point.x * next.y - next.x * point.y) / 2;
  }, 0);
}

/** The same line, with its normal pointing away from `point`. */
export function orientAwayFrom(line: Line, point: Point): Line {
  'worklet';
  if (getSignedDistance(line, point) <= 0) return line;
  return { normalX: -line.normalX, normalY: -line.normalY, offset: -line.offset };
}

export function findPointsNearLine<Item extends Point>(
  { normalX, normalY, offset }: Line,
  points: Item[],
  maxDistance: number,
): Item[] {
  'worklet';
  const nearPoints: Item[] = [];
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const distance = point.x * normalX + point.y * normalY - offset;
    if (distance >= -maxDistance && distance <= maxDistance) nearPoints.push(point);
  }
  return nearPoints;
}
