import { useWindowDimensions } from 'react-native';

import { useSafeWidth } from '@/shared/hooks/useSafeWidth';
import { spacing } from '@/shared/theme/tokens';

const MIN_TWO_COLUMN_WIDTH = 740;

interface PeopleColumns {
  columnCount: number;
  columnWidth: number;
  columnGap: number;
}

export function usePeopleColumns(): PeopleColumns {
  const screenWidth = useSafeWidth();
  const { fontScale } = useWindowDimensions();
  const columnCount = screenWidth >= MIN_TWO_COLUMN_WIDTH * fontScale ? 2 : 1;
  const columnGap = spacing.xxl;
  const contentWidth = screenWidth - 2 * spacing.page - (columnCount - 1) * columnGap;
  return { columnCount, columnWidth: Math.floor(contentWidth / columnCount), columnGap };
}
