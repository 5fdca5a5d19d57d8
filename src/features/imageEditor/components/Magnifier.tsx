import { Circle, Group } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { clamp, useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { Point } from '@/features/images/types';
import { themeColors } from '@/shared/theme/colors';

import { overlayColors } from './overlayColors';

const RADIUS = 52;
const ZOOM = 2.5;
const FINGER_DISTANCE = 100;
const MIN_CENTER_INSET = RADIUS + 4;
const LENS_CLIP = {
  rect: { x: -RADIUS, y: -RADIUS, width: 2 * RADIUS, height: 2 * RADIUS },
  rx: RADIUS,
  ry: RADIUS,
};

/** Above the finger, swinging round to its side near the top of the stage. */
function getLensCenter(focus: Point, stageWidth: number): Point {
  'worklet';
  const y = Math.max(MIN_CENTER_INSET, focus.y - FINGER_DISTANCE);
  const sideDistance = Math.sqrt(Math.max(0, FINGER_DISTANCE ** 2 - (focus.y - y) ** 2));
  const x = focus.x < stageWidth / 2 ? focus.x + sideDistance : focus.x - sideDistance;
  return { x: clamp(x, MIN_CENTER_INSET, stageWidth - MIN_CENTER_INSET), y };
}

interface MagnifierProps {
  /** The magnified point. The lens is hidden while it is null. */
  focus: SharedValue<Point | null>;
  stageWidth: number;
  children: ReactNode;
}

/** Draws `children` enlarged in a round lens on a Skia canvas. */
export function Magnifier({ focus, stageWidth, children }: MagnifierProps): ReactNode {
  const opacity = useDerivedValue(() => (focus.get() ? 1 : 0));
  const lensTransform = useDerivedValue(() => {
    const { x, y } = getLensCenter(focus.get() ?? { x: 0, y: 0 }, stageWidth);
    return [{ translateX: x }, { translateY: y }];
  });
  const contentTransform = useDerivedValue(() => {
    const { x, y } = focus.get() ?? { x: 0, y: 0 };
    return [{ scale: ZOOM }, { translateX: -x }, { translateY: -y }];
  });

  return (
    <Group opacity={opacity} transform={lensTransform}>
      <Circle cx={0} cy={0} r={RADIUS} color={themeColors.immersive.background} />
      <Group clip={LENS_CLIP}>
        <Group transform={contentTransform}>{children}</Group>
      </Group>
      <Circle cx={0} cy={0} r={RADIUS} style="stroke" strokeWidth={3} color={overlayColors.line} />
    </Group>
  );
}
