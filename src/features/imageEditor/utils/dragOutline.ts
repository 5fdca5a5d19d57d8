import { clamp } from 'react-native-reanimated';

import type { Corners, Point } from '@/features/images/types';
import { getBoundingCrop, getCropCorners, mapCorners } from '@/features/images/utils/cropGeometry';

import type { CropMode, Rect } from '../types';
import { isRatioMode } from './cropEdits';
import type { CropHandleDefinition } from './cropHandles';

// In points, so that the handles stay apart.
const MIN_FRAME_EDGE = 44;
const MIN_CORNER_CLEARANCE = 20;
const BISECTION_STEP_COUNT = 10;

export interface OutlineDrag {
  handle: CropHandleDefinition;
  mode: CropMode;
  /** The displayed image, which the outline cannot leave. */
  bounds: Rect;
}

/** The least distance from a corner to the line between its neighbours; positive only if convex. */
function getCornerClearance(outline: Corners): number {
  'worklet';
  const distances = outline.map((corner, index) => {
    const previous = outline[(index + 3) % 4];
    const next = outline[(index + 1) % 4];
    const diagonal = { x: next.x - previous.x, y: next.y - previous.y };
    const crossProduct =
      (corner.x - previous.x) * diagonal.y - (corner.y - previous.y) * diagonal.x;
    return crossProduct / Math.hypot(diagonal.x, diagonal.y);
  });
  return Math.min(...distances);
}

/** Moves one corner as far along `translation` as the outline stays convex. */
function moveCorner(
  outline: Corners,
  cornerIndex: number,
  translation: Point,
  bounds: Rect,
): Corners {
  'worklet';
  const minClearance = Math.min(MIN_CORNER_CLEARANCE, getCornerClearance(outline));
  let validOutline = outline;
  let validFraction = 0;
  for (let step = 0; step < BISECTION_STEP_COUNT && validFraction < 1; step++) {
    const fraction = validFraction + 1 / 2 ** step;
    const movedCorner = {
      x: clamp(outline[cornerIndex].x + fraction * translation.x, bounds.x, bounds.x + bounds.w),
      y: clamp(outline[cornerIndex].y + fraction * translation.y, bounds.y, bounds.y + bounds.h),
    };
    const candidate = mapCorners(outline, (corner, index) =>
      index === cornerIndex ? movedCorner : corner,
    );
    if (getCornerClearance(candidate) >= minClearance) {
      validOutline = candidate;
      validFraction = fraction;
    }
  }
  return validOutline;
}

function moveFrame(frame: Rect, translation: Point, bounds: Rect): Rect {
  'worklet';
  return {
    ...frame,
    x: clamp(frame.x + translation.x, bounds.x, bounds.x + bounds.w - frame.w),
    y: clamp(frame.y + translation.y, bounds.y, bounds.y + bounds.h - frame.h),
  };
}

/** How far the frame can grow along one axis, given the gaps before and after it. */
function getMaxGrowth(direction: number, gapBefore: number, totalGap: number): number {
  'worklet';
  if (direction === 0) return totalGap;
  return direction < 0 ? gapBefore : totalGap - gapBefore;
}

function getDraggedSize(
  frame: Rect,
  translation: Point,
  { handle, mode, bounds }: OutlineDrag,
): Pick<Rect, 'w' | 'h'> {
  'worklet';
  const { direction } = handle;
  const growth = { x: direction.x * translation.x, y: direction.y * translation.y };
  const maxWidth = frame.w + getMaxGrowth(direction.x, frame.x - bounds.x, bounds.w - frame.w);
  const maxHeight = frame.h + getMaxGrowth(direction.y, frame.y - bounds.y, bounds.h - frame.h);
  if (!isRatioMode(mode)) {
    return {
      w: clamp(frame.w + growth.x, Math.min(MIN_FRAME_EDGE, frame.w), maxWidth),
      h: clamp(frame.h + growth.y, Math.min(MIN_FRAME_EDGE, frame.h), maxHeight),
    };
  }
  const draggedLength = Math.abs(direction.x) * frame.w + Math.abs(direction.y) * frame.h;
  const scale = clamp(
    1 + (growth.x + growth.y) / draggedLength,
    Math.min(1, MIN_FRAME_EDGE / Math.min(frame.w, frame.h)),
    Math.min(maxWidth / frame.w, maxHeight / frame.h),
  );
  return { w: frame.w * scale, h: frame.h * scale };
}

function resizeFrame(frame: Rect, translation: Point, drag: OutlineDrag): Rect {
  'worklet';
  const { w, h } = getDraggedSize(frame, translation, drag);
  const { direction } = drag.handle;
  // The point opposite the handle stays where it is.
  const offset = {
    x: ((frame.w - w) * (1 - direction.x)) / 2,
    y: ((frame.h - h) * (1 - direction.y)) / 2,
  };
  return moveFrame({ ...frame, w, h }, offset, drag.bounds);
}

/** Returns the outline after a handle has been dragged by `translation`. */
export function dragOutline(outline: Corners, translation: Point, drag: OutlineDrag): Corners {
  'worklet';
  const { handle, mode, bounds } = drag;
  if (mode === 'edges') return moveCorner(outline, handle.cornerIndices[0], translation, bounds);
  const frame = getBoundingCrop(outline);
  return getCropCorners(
    handle.name === 'frame'
      ? moveFrame(frame, translation, bounds)
      : resizeFrame(frame, translation, drag),
  );
}
