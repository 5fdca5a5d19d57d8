import type { Corners, Point, Rotation } from '@/features/images/types';
import { mapCorners, reorderCorners, roundCorners } from '@/features/images/utils/cropGeometry';
import { fitSize } from '@/features/images/utils/sizes';
import type { Size } from '@/lib/services/imageCodec';
import { spacing } from '@/shared/theme/tokens';

import type { Rect } from '../types';

// Wider than the page margin, because Android takes a drag from the screen's edge as Back.
const SIDE_MARGIN = 32;
const INVERSE_ROTATIONS: Record<Rotation, Rotation> = { 0: 0, 90: 270, 180: 180, 270: 90 };
const POINT_ROTATIONS: Record<Rotation, (point: Point) => Point> = {
  0: ({ x, y }) => ({ x, y }),
  90: ({ x, y }) => ({ x: 1 - y, y: x }),
  180: ({ x, y }) => ({ x: 1 - x, y: 1 - y }),
  270: ({ x, y }) => ({ x: y, y: 1 - x }),
};

function rotateCorners(corners: Corners, rotation: Rotation): Corners {
  return mapCorners(reorderCorners(corners, rotation), POINT_ROTATIONS[rotation]);
}

/** Centres an image on the stage, leaving room for handles on its border. */
export function getImageRect(imageSize: Size, stageSize: Size): Rect {
  const { width, height } = fitSize(imageSize, {
    width: stageSize.width - 2 * SIDE_MARGIN,
    height: stageSize.height - 2 * spacing.md,
  });
  return {
    x: (stageSize.width - width) / 2,
    y: (stageSize.height - height) / 2,
    w: width,
    h: height,
  };
}

/** Converts fractions of the original to points on a stage that shows it rotated in `imageRect`. */
export function convertToStage(corners: Corners, rotation: Rotation, imageRect: Rect): Corners {
  return mapCorners(rotateCorners(corners, rotation), ({ x, y }) => ({
    x: imageRect.x + x * imageRect.w,
    y: imageRect.y + y * imageRect.h,
  }));
}

export function convertFromStage(outline: Corners, rotation: Rotation, imageRect: Rect): Corners {
  const displayedCorners = mapCorners(outline, ({ x, y }) => ({
    x: (x - imageRect.x) / imageRect.w,
    y: (y - imageRect.y) / imageRect.h,
  }));
  return roundCorners(rotateCorners(displayedCorners, INVERSE_ROTATIONS[rotation]));
}
