import { Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { Corners } from '@/features/images/types';
import { getCropCorners } from '@/features/images/utils/cropGeometry';

import type { Rect } from '../types';
import { createOutlinePath } from '../utils/outlinePaths';
import { overlayColors } from './overlayColors';

interface CropOutlineProps {
  outline: SharedValue<Corners>;
  imageRect: Rect;
  strokeWidth: number;
}

/** Draws the outline on a Skia canvas and dims the image outside it. */
export function CropOutline({ outline, imageRect, strokeWidth }: CropOutlineProps): ReactNode {
  const imagePath = createOutlinePath(getCropCorners(imageRect));
  const outlinePath = useDerivedValue(() => createOutlinePath(outline.get()));
  const scrimPath = useDerivedValue(() => imagePath + createOutlinePath(outline.get()));

  return (
    <>
      <Path path={scrimPath} fillType="evenOdd" color={overlayColors.scrim} />
      <Path
        path={outlinePath}
        style="stroke"
        strokeWidth={strokeWidth}
        color={overlayColors.line}
      />
    </>
  );
}
