import { clamp } from 'es-toolkit/math/clamp';

import { useLayout } from '@/shared/hooks/useLayout';
import { spacing } from '@/shared/theme/tokens';

const COMPACT_COLUMN_WIDTH = 130;
const MAX_COLUMN_COUNT = 6;

export interface TileLayout {
  /** `compact` has smaller tiles, without the occasion and date. */
  density: 'regular' | 'compact';
  columnCount: number;
  columnGap: number;
  tileWidth: number;
  coverHeight: number;
}

/** Sizes the tiles of a pane that is `paneWidth` points wide, page margins included. */
export function useTileLayout(
  paneWidth: number,
  density: TileLayout['density'] = 'regular',
): TileLayout {
  const { getColumnCount, isLargeText } = useLayout();
  const isCompact = density === 'compact' && !isLargeText;
  const regularColumnCount = getColumnCount(paneWidth);
  const columnCount = isCompact
    ? clamp(Math.round(paneWidth / COMPACT_COLUMN_WIDTH), regularColumnCount, MAX_COLUMN_COUNT)
    : regularColumnCount;
  const columnGap = isCompact ? 10 : spacing.sm;
  const tileWidth = (paneWidth - 2 * spacing.page - (columnCount - 1) * columnGap) / columnCount;
  const coverHeight = Math.round(isCompact ? tileWidth : tileWidth * 1.04);

  return { density, columnCount, columnGap, tileWidth, coverHeight };
}
