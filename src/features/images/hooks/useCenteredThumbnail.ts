import { useEffect, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useElementSize } from '@/shared/hooks/useElementSize';
import { spacing } from '@/shared/theme/tokens';

import { STRIP_RING_INSET, STRIP_THUMBNAIL_SIZE } from '../components/StripThumbnail';

/** Scrolls a strip to centre its selected thumbnail. Returns the strip's `onLayout` handler. */
export function useCenteredThumbnail(
  scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  selectedIndex: number,
  thumbnailSize = STRIP_THUMBNAIL_SIZE,
): (event: LayoutChangeEvent) => void {
  const [{ width }, handleLayout] = useElementSize({ width: 0, height: 0 });
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (width === 0) return;
    const centerX = spacing.md + (selectedIndex + 0.5) * (thumbnailSize + 2 * STRIP_RING_INSET);
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, centerX - width / 2),
      animated: !isMotionReduced,
    });
  }, [scrollViewRef, selectedIndex, thumbnailSize, width, isMotionReduced]);

  return handleLayout;
}
