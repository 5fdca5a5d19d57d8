import { clamp } from 'es-toolkit/math/clamp';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { mapValues } from 'es-toolkit/object/mapValues';

import type { Corners, EditedImage, ImageEdits } from '@/features/images/types';
import {
  FULL_CROP,
  getBoundingCrop,
  getCropCorners,
  isConvex,
  roundFraction,
} from '@/features/images/utils/cropGeometry';

import type { CropMode, Orientation, RatioName } from '../types';

/** Long edge divided by short edge. */
export const CROP_RATIOS = { '1:1': 1, '4:3': 4 / 3, '3:2': 3 / 2, '5:7': 7 / 5, A4: Math.SQRT2 };

export const FULL_CORNERS = getCropCorners(FULL_CROP);

export function isRatioMode(mode: CropMode): mode is RatioName {
  'worklet';
  return mode !== 'edges' && mode !== 'free';
}

/** Returns the outline of the part of the original that is kept. */
export function getKeptCorners({ crop, corners }: ImageEdits): Corners {
  return corners && isConvex(corners) ? corners : getCropCorners(crop ?? FULL_CROP);
}

/** Stores an outline as `corners` or as `crop`, whichever `mode` edits, and clears the other. */
export function setKeptCorners(edits: ImageEdits, corners: Corners, mode: CropMode): ImageEdits {
  if (mode === 'edges') {
    return { ...edits, crop: null, corners: isEqual(corners, FULL_CORNERS) ? null : corners };
  }
  const crop = mapValues(getBoundingCrop(corners), roundFraction);
  return { ...edits, crop: isEqual(crop, FULL_CROP) ? null : crop, corners: null };
}

/** Gives the crop a ratio, keeping its centre and as much of its area as the image allows. */
export function applyRatio(
  { original, edits }: Pick<EditedImage, 'original' | 'edits'>,
  ratioName: RatioName,
  orientation: Orientation,
): ImageEdits {
  const isWideBeforeRotation = (orientation === 'landscape') === (edits.rotation % 180 === 0);
  const pixelRatio = isWideBeforeRotation ? CROP_RATIOS[ratioName] : 1 / CROP_RATIOS[ratioName];
  const fractionRatio = (pixelRatio * original.height) / original.width;

  const current = getBoundingCrop(getKeptCorners(edits));
  const w = Math.min(Math.sqrt(current.w * current.h * fractionRatio), 1, fractionRatio);
  const h = w / fractionRatio;
  const x = clamp(current.x + (current.w - w) / 2, 0, 1 - w);
  const y = clamp(current.y + (current.h - h) / 2, 0, 1 - h);
  return setKeptCorners(edits, getCropCorners({ x, y, w, h }), ratioName);
}
