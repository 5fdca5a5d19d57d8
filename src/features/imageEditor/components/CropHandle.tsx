import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Corners, Point } from '@/features/images/types';
import { imageEditorStrings } from '@/shared/strings/imageEditor';

import { getHandleCenter, getTouchRect } from '../utils/cropHandles';
import { dragOutline, type OutlineDrag } from '../utils/dragOutline';

const strings = imageEditorStrings.crop;

// One accessibility action moves a handle by this fraction of the image.
const STEP = 0.05;
const MOVE_ACTIONS = [
  { name: 'moveUp', label: strings.moveUp, x: 0, y: -STEP },
  { name: 'moveDown', label: strings.moveDown, x: 0, y: STEP },
  { name: 'moveLeft', label: strings.moveLeft, x: -STEP, y: 0 },
  { name: 'moveRight', label: strings.moveRight, x: STEP, y: 0 },
];

function describePosition(outline: Corners, { handle, bounds }: OutlineDrag): string {
  const { x, y } = getHandleCenter(outline, handle);
  return strings.formatHandlePosition(
    Math.round((100 * (x - bounds.x)) / bounds.w),
    Math.round((100 * (y - bounds.y)) / bounds.h),
  );
}

interface CropHandleProps {
  drag: OutlineDrag;
  storedOutline: Corners;
  outline: SharedValue<Corners>;
  /** Follows this handle while it is dragged. */
  focus: SharedValue<Point | null>;
  onChange: (outline: Corners) => void;
}

/** The invisible touch target of one corner, one edge or the whole frame. */
export function CropHandle({
  drag,
  storedOutline,
  outline,
  focus,
  onChange,
}: CropHandleProps): ReactNode {
  const { handle } = drag;
  const { x, y, w, h } = getTouchRect(storedOutline, handle);
  const startOutline = useSharedValue(storedOutline);

  const pan = Gesture.Pan()
    .minDistance(1)
    .maxPointers(1)
    .onBegin(() => {
      startOutline.set(outline.get());
      focus.set(getHandleCenter(outline.get(), handle));
    })
    .onUpdate(({ translationX, translationY }) => {
      outline.set(dragOutline(startOutline.get(), { x: translationX, y: translationY }, drag));
      focus.set(getHandleCenter(outline.get(), handle));
    })
    .onEnd(() => scheduleOnRN(onChange, outline.get()))
    .onFinalize(() => focus.set(null));

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (!action) return;
    const translation = { x: action.x * drag.bounds.w, y: action.y * drag.bounds.h };
    onChange(dragOutline(storedOutline, translation, drag));
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="button"
        aria-label={strings.handles[handle.name]}
        aria-valuetext={describePosition(storedOutline, drag)}
        accessibilityActions={MOVE_ACTIONS.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={handleAction}
        style={[styles.handle, { left: x, top: y, width: w, height: h }]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute' },
});
