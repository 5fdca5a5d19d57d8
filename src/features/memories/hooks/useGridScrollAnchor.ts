import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

import type { TileLayout } from './useTileLayout';

/**
 * Keeps the tile at `activeIndex` (or, if that is -1, the first visible tile) on screen when
 * rotation or the split view resizes the grid. Returns a function to call on each scroll.
 */
export function useGridScrollAnchor<Row>(
  listRef: RefObject<FlashListRef<Row> | null>,
  { columnCount, tileWidth }: TileLayout,
  activeIndex: number,
): () => void {
  const firstVisibleIndex = useRef(0);

  const scrollToAnchor = useEffectEvent(() => {
    const hasActiveTile = activeIndex >= 0;
    const rowIndex = Math.floor(
      (hasActiveTile ? activeIndex : firstVisibleIndex.current) / columnCount,
    );
    if (rowIndex === 0) return;
    void listRef.current?.scrollToIndex({
      index: rowIndex,
      viewPosition: hasActiveTile ? 0.5 : 0,
      animated: false,
    });
  });

  useEffect(() => scrollToAnchor(), [columnCount, tileWidth]);

  return () => {
    const rowIndex = listRef.current?.getFirstVisibleIndex() ?? 0;
    firstVisibleIndex.current = Math.max(0, rowIndex) * columnCount;
  };
}
