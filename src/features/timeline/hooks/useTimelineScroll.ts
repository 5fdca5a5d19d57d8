import type { FlashListRef } from '@shopify/flash-list';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import type { TileLayout } from '@/features/memories';
import { useSplitView } from '@/features/memoryDetail';
import { useArchiveQuery } from '@/lib/query/useArchiveQuery';

import { getWindowStartIndex, readTimelineWindow } from '../services/readTimelineWindow';
import type { TimelineRow, TimelineWindow } from '../types';

interface TimelineScroll {
  /** The memories around the visible rows. */
  windowQuery: UseQueryResult<TimelineWindow>;
  /** For the list's `onScroll`. */
  updatePosition: () => void;
  /** Starts reading the memories at the row that `finishJump` will show. */
  prepareJump: (rowIndex: number) => void;
  finishJump: () => void;
}

/** Reads the memories at the scroll position, and keeps that position when the tiles resize. */
export function useTimelineScroll(
  listRef: RefObject<FlashListRef<TimelineRow> | null>,
  rows: TimelineRow[],
  { tileWidth }: TileLayout,
): TimelineScroll {
  const { activeMemoryId } = useSplitView();
  const firstVisibleIndex = useRef(0);
  const jumpRowIndex = useRef<number | null>(null);
  const [startIndex, setStartIndex] = useState(0);
  const windowQuery = useArchiveQuery(
    ['timelineWindow', startIndex],
    (services) => readTimelineWindow(services, startIndex),
    { placeholderData: keepPreviousData },
  );

  function moveWindowToRow(rowIndex: number): void {
    firstVisibleIndex.current = rows[rowIndex]?.startIndex ?? 0;
    setStartIndex(getWindowStartIndex(firstVisibleIndex.current));
  }

  function scrollToRow(rowIndex: number, viewPosition = 0): void {
    moveWindowToRow(rowIndex);
    // Without the offset, rounding can leave the previous year's heading pinned.
    void listRef.current?.scrollToIndex({
      index: rowIndex,
      viewPosition,
      viewOffset: 1,
      animated: false,
    });
  }

  function prepareJump(rowIndex: number): void {
    jumpRowIndex.current = rowIndex;
    moveWindowToRow(rowIndex);
  }

  function finishJump(): void {
    if (jumpRowIndex.current !== null) scrollToRow(jumpRowIndex.current);
    jumpRowIndex.current = null;
  }

  const restorePosition = useEffectEvent(() => {
    if (!windowQuery.data) return;
    const activeOffset = windowQuery.data.memories.findIndex(({ id }) => id === activeMemoryId);
    const hasActiveTile = activeOffset >= 0;
    const anchorIndex = hasActiveTile
      ? windowQuery.data.startIndex + activeOffset
      : firstVisibleIndex.current;
    const tileRowIndex = rows.findLastIndex((row) => row.startIndex <= anchorIndex);
    // Anchoring on the year row keeps the pinned year from covering its first month heading.
    const rowIndex =
      rows[tileRowIndex - 1]?.type === 'year' && !hasActiveTile ? tileRowIndex - 1 : tileRowIndex;
    if (rows[rowIndex]?.startIndex > 0) scrollToRow(rowIndex, hasActiveTile ? 0.5 : 0);
  });
  useEffect(() => restorePosition(), [tileWidth]);

  return {
    windowQuery,
    updatePosition: () =>
      moveWindowToRow(jumpRowIndex.current ?? listRef.current?.getFirstVisibleIndex() ?? 0),
    prepareJump,
    finishJump,
  };
}
