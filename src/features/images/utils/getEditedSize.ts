import type { Size } from '@/lib/services/imageCodec';

import type { EditedImage } from '../types';
import { FULL_CROP, getPixelRect, isConvex } from './cropGeometry';
import { getStraightenedSize } from './perspective';
import { rotateSize, scaleSize } from './sizes';

/** Returns the size of the edited image at the original's resolution. */
export function getEditedSize({ original, edits }: Pick<EditedImage, 'original' | 'edits'>): Size {
  const croppedSize =
    edits.corners && isConvex(edits.corners)
      ? scaleSize(getStraightenedSize(edits.corners, original), 1)
      : getPixelRect(edits.crop ?? FULL_CROP, original);
  return rotateSize(croppedSize, edits.rotation);
}
