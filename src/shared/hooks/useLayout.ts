import { clamp } from 'es-toolkit/math/clamp';
import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SHORT_EDGE = 600;
const MIN_LARGE_FONT_SCALE = 1.5;
const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 620;
const COLUMN_WIDTH = 180;
const LARGE_TEXT_COLUMN_WIDTH = 360;

interface Layout {
  isTablet: boolean;
  isLandscape: boolean;
  /** True on a phone in landscape. */
  isShortWindow: boolean;
  isLargeText: boolean;
  /** True on the narrowest phones. */
  isCompactWidth: boolean;
  /** True where few lines of text fit: a small phone, a phone in landscape, or large text. */
  isCompactHeight: boolean;
  /** Number of memory tiles in one row of a pane that is `paneWidth` points wide. */
  getColumnCount: (paneWidth: number) => number;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  // The short edge decides, so that a phone in landscape is not a tablet.
  const isTablet = Math.min(width, height) >= MIN_TABLET_SHORT_EDGE;
  const isLandscape = width > height;
  const isShortWindow = isLandscape && !isTablet;
  const isLargeText = fontScale >= MIN_LARGE_FONT_SCALE;
  const isCompactWidth = width < MIN_REGULAR_WIDTH;
  const isCompactHeight = height / fontScale < MIN_REGULAR_HEIGHT;

  function getColumnCount(paneWidth: number): number {
    if (isLargeText) return Math.max(1, Math.floor(paneWidth / LARGE_TEXT_COLUMN_WIDTH));
    const columnCount = Math.floor(paneWidth / COLUMN_WIDTH);
    return isTablet ? clamp(columnCount, 4, 6) : clamp(columnCount, 2, 4);
  }

  return {
    isTablet,
    isLandscape,
    isShortWindow,
    isLargeText,
    isCompactWidth,
    isCompactHeight,
    getColumnCount,
  };
}
