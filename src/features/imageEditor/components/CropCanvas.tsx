import { Canvas } from '@shopify/react-native-skia';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { Corners, Point } from '@/features/images/types';

import type { CropMode } from '../types';
import { FULL_CORNERS } from '../utils/cropEdits';
import { CORNER_HANDLES, FRAME_HANDLES } from '../utils/cropHandles';
import { convertFromStage, convertToStage } from '../utils/stageGeometry';
import { CropGrips } from './CropGrips';
import { CropHandle } from './CropHandle';
import { CropOutline } from './CropOutline';
import { Magnifier } from './Magnifier';
import { PreviewImage, type PreviewImageProps } from './PreviewImage';

interface CropCanvasProps {
  /** The whole image is drawn into `rect`, and `corners` are outlined on it. */
  preview: PreviewImageProps;
  mode: CropMode;
  stageWidth: number;
  onChange: (corners: Corners) => void;
}

export function CropCanvas({ preview, mode, stageWidth, onChange }: CropCanvasProps): ReactNode {
  const { corners, rotation, rect } = preview;
  const storedOutline = convertToStage(corners, rotation, rect);
  const outline = useSharedValue(storedOutline);
  const focus = useSharedValue<Point | null>(null);
  const isRectangle = mode !== 'edges';

  useLayoutEffect(() => {
    const isDragging = focus.get() !== null;
    if (!isDragging) outline.set(storedOutline);
  }, [focus, outline, storedOutline]);

  return (
    <>
      <Canvas style={StyleSheet.absoluteFill}>
        <PreviewImage {...preview} corners={FULL_CORNERS} />
        <CropOutline outline={outline} imageRect={rect} strokeWidth={1.5} />
        <CropGrips outline={outline} isRectangle={isRectangle} />
        {!isRectangle && (
          <Magnifier focus={focus} stageWidth={stageWidth}>
            <PreviewImage {...preview} corners={FULL_CORNERS} />
            <CropOutline outline={outline} imageRect={rect} strokeWidth={0.5} />
          </Magnifier>
        )}
      </Canvas>
      {(isRectangle ? FRAME_HANDLES : CORNER_HANDLES).map((handle) => (
        <CropHandle
          key={handle.name}
          drag={{ handle, mode, bounds: rect }}
          storedOutline={storedOutline}
          outline={outline}
          focus={focus}
          onChange={(draggedOutline) => onChange(convertFromStage(draggedOutline, rotation, rect))}
        />
      ))}
    </>
  );
}
