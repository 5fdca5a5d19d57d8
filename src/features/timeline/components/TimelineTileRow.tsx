import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemoryTileRow, type TileLayout } from '@/features/memories';
import { useSplitView } from '@/features/memoryDetail';
import { Skeleton } from '@/shared/components/Skeleton';
import { radii, spacing } from '@/shared/theme/tokens';

import type { SectionSegment, TileRow, TimelineWindow } from '../types';
import { MonthHeading } from './MonthHeading';

const MAX_SINGLE_MONTH_COLUMN_COUNT = 3;
const ESTIMATED_TITLE_HEIGHT = 60;

interface TileSourceProps {
  layout: TileLayout;
  timelineWindow: TimelineWindow | undefined;
}

export function TimelineTileRow({
  row,
  ...tileProps
}: TileSourceProps & { row: TileRow }): ReactNode {
  const { columnCount, columnGap, tileWidth } = tileProps.layout;

  return (
    <View style={[styles.segments, { gap: columnGap }]}>
      {row.segments.map((segment, segmentIndex) => (
        // A period as the key would stop FlashList from recycling the tiles.
        <View
          key={segmentIndex}
          style={{ width: segment.columnSpan * (tileWidth + columnGap) - columnGap }}
        >
          {segment.hasHeading && (
            <MonthHeading
              section={segment}
              isJustified={columnCount <= MAX_SINGLE_MONTH_COLUMN_COUNT}
            />
          )}
          <SegmentTiles {...tileProps} segment={segment} />
        </View>
      ))}
    </View>
  );
}

function SegmentTiles({
  segment,
  layout,
  timelineWindow,
}: TileSourceProps & { segment: SectionSegment }): ReactNode {
  const { activeMemoryId, openMemory } = useSplitView();
  const offset = segment.startIndex - (timelineWindow?.startIndex ?? 0);
  const memories =
    timelineWindow && offset >= 0
      ? timelineWindow.memories.slice(offset, offset + segment.tileCount)
      : [];

  if (memories.length > 0) {
    return (
      <MemoryTileRow
        memories={memories}
        layout={layout}
        activeMemoryId={activeMemoryId}
        onPressMemory={openMemory}
      />
    );
  }
  return (
    <View style={[styles.placeholders, { gap: layout.columnGap }]}>
      {range(segment.tileCount).map((columnIndex) => (
        <Skeleton
          key={columnIndex}
          width={layout.tileWidth}
          height={layout.coverHeight}
          radius={radii.tile}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', paddingHorizontal: spacing.page },
  placeholders: { flexDirection: 'row', paddingBottom: ESTIMATED_TITLE_HEIGHT },
});
