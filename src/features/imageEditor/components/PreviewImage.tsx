import {
  ColorMatrix,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  type SkImage,
} from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { Adjustments, Corners, Rotation } from '@/features/images/types';
import { createColorMatrix } from '@/features/images/utils/colorMatrix';
import { reorderCorners } from '@/features/images/utils/cropGeometry';
import { createHomography } from '@/features/images/utils/perspective';

import type { Rect } from '../types';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

export interface PreviewImageProps {
  /** The whole, upright image. */
  source: SkImage | null;
  /** The part of `source` that is straightened, rotated and drawn into `rect`. */
  corners: Corners;
  rotation: Rotation;
  rect: Rect;
  adjustments: SharedValue<Adjustments>;
}

/** Draws an edited image on a Skia canvas. */
export function PreviewImage({
  source,
  corners,
  rotation,
  rect,
  adjustments,
}: PreviewImageProps): ReactNode {
  const colorMatrix = useDerivedValue(() => createColorMatrix(adjustments.get()));
  const { x, y, w, h } = rect;

  return (
    <Group clip={{ x, y, width: w, height: h }}>
      <Group transform={[{ translateX: x }, { translateY: y }, { scaleX: w }, { scaleY: h }]}>
        <Group matrix={createHomography(reorderCorners(corners, rotation))}>
          <Image image={source} x={0} y={0} width={1} height={1} fit="fill" sampling={SAMPLING}>
            <ColorMatrix matrix={colorMatrix} />
          </Image>
        </Group>
      </Group>
    </Group>
  );
}
