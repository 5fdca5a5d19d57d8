import { Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { Corners } from '@/features/images/types';

import { createGripsPath, createKnobsPath, createThirdsPath } from '../utils/outlinePaths';
import { overlayColors } from './overlayColors';

interface CropGripsProps {
  outline: SharedValue<Corners>;
  isRectangle: boolean;
}

/** Draws the visible part of the crop handles on a Skia canvas. */
export function CropGrips({ outline, isRectangle }: CropGripsProps): ReactNode {
  const thirdsPath = useDerivedValue(() => createThirdsPath(outline.get()));
  const gripsPath = useDerivedValue(() =>
    isRectangle ? createGripsPath(outline.get()) : createKnobsPath(outline.get()),
  );
  const strokeWidth = isRectangle ? 4 : 2;
  const stroke = {
    path: gripsPath,
    style: 'stroke',
    strokeCap: 'round',
    strokeJoin: 'round',
  } as const;

  return (
    <>
      {isRectangle && (
        <Path path={thirdsPath} style="stroke" strokeWidth={0.75} color={overlayColors.guide} />
      )}
      {!isRectangle && <Path path={gripsPath} color={overlayColors.knob} />}
      <Path {...stroke} strokeWidth={strokeWidth + 1.5} color={overlayColors.lineShadow} />
      <Path {...stroke} strokeWidth={strokeWidth} color={overlayColors.line} />
    </>
  );
}
