import type { ImageEdits } from '@/features/images/types';

import type { CROP_RATIOS } from './utils/cropEdits';

export type EditorTool = 'crop' | 'adjust' | 'role';
export type Orientation = 'portrait' | 'landscape';
export type RatioName = keyof typeof CROP_RATIOS;

/** `edges` edits `corners`. The others edit `crop`. */
export type CropMode = 'edges' | 'free' | RatioName;

/** Applies `getEdits` to the selected image's latest edits. */
export type UpdateEdits = (getEdits: (edits: ImageEdits) => ImageEdits) => void;

/** A rectangle on the stage, in points. */
export interface Rect {
  x: number;
  y: number;
  w: number;
  h: number;
}
