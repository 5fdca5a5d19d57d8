import type { Corners, Point } from '@/features/images/types';
import { getBoundingCrop } from '@/features/images/utils/cropGeometry';
import type { imageEditorStrings } from '@/shared/strings/imageEditor';
import { sizes } from '@/shared/theme/tokens';

import type { Rect } from '../types';

export interface CropHandleDefinition {
  name: keyof typeof imageEditorStrings.crop.handles;
  /** From the centre of the outline towards the handle. */
  direction: Point;
  cornerIndices: number[];
}

export const CORNER_HANDLES: CropHandleDefinition[] = [
  { name: 'topLeft', direction: { x: -1, y: -1 }, cornerIndices: [0] },
  { name: 'topRight', direction: { x: 1, y: -1 }, cornerIndices: [1] },
  { name: 'bottomRight', direction: { x: 1, y: 1 }, cornerIndices: [2] },
  { name: 'bottomLeft', direction: { x: -1, y: 1 }, cornerIndices: [3] },
];

/** In stacking order: where touch targets overlap, a corner wins over an edge. */
export const FRAME_HANDLES: CropHandleDefinition[] = [
  { name: 'frame', direction: { x: 0, y: 0 }, cornerIndices: [0, 1, 2, 3] },
  { name: 'top', direction: { x: 0, y: -1 }, cornerIndices: [0, 1] },
  { name: 'right', direction: { x: 1, y: 0 }, cornerIndices: [1, 2] },
  { name: 'bottom', direction: { x: 0, y: 1 }, cornerIndices: [2, 3] },
  { name: 'left', direction: { x: -1, y: 0 }, cornerIndices: [3, 0] },
  ...CORNER_HANDLES,
];

export function getHandleCenter(outline: Corners, { cornerIndices }: CropHandleDefinition): Point {
  'worklet';
  return {
    x: cornerIndices.reduce((sum, index) => sum + outline[index].x, 0) / cornerIndices.length,
    y: cornerIndices.reduce((sum, index) => sum + outline[index].y, 0) / cornerIndices.length,
  };
}

/** An edge can be dragged along its whole length, and the frame anywhere inside it. */
export function getTouchRect(outline: Corners, handle: CropHandleDefinition): Rect {
  const frame = getBoundingCrop(outline);
  const center = getHandleCenter(outline, handle);
  const w = handle.direction.x === 0 ? frame.w : sizes.touchTarget;
  const h = handle.direction.y === 0 ? frame.h : sizes.touchTarget;
  return { x: center.x - w / 2, y: center.y - h / 2, w, h };
}
