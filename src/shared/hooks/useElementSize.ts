import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/lib/services/imageCodec';

/** Returns a view's size, which is `estimatedSize` until measured, and its `onLayout` handler. */
export function useElementSize(estimatedSize: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen reports width 0; keeping the last size preserves its scroll position.
    if (width > 0) setMeasuredSize({ width, height });
  }

  return [measuredSize ?? estimatedSize, handleLayout];
}
