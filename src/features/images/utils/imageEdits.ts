import type { Adjustments, ImageEdits, Rotation } from '../types';

export const NO_EDITS: ImageEdits = {
  crop: null,
  corners: null,
  rotation: 0,
  brightness: 0,
  contrast: 0,
  warmth: 0,
};

const NEXT_ROTATIONS: Record<Rotation, Rotation> = { 0: 90, 90: 180, 180: 270, 270: 0 };

export function rotateClockwise(edits: ImageEdits): ImageEdits {
  return { ...edits, rotation: NEXT_ROTATIONS[edits.rotation] };
}

export function isCropped({ crop, corners }: ImageEdits): boolean {
  return crop !== null || corners !== null;
}

export function canResetCrop(edits: ImageEdits): boolean {
  return isCropped(edits) || edits.rotation !== 0;
}

/** Restores the whole, unrotated image and keeps the colour adjustments. */
export function resetCrop(edits: ImageEdits): ImageEdits {
  return { ...edits, crop: null, corners: null, rotation: 0 };
}

export function hasAdjustments({ brightness, contrast, warmth }: Adjustments): boolean {
  return brightness !== 0 || contrast !== 0 || warmth !== 0;
}
