import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TileLayout } from '@/features/memories';
import { ADD_BUTTON_CLEARANCE } from '@/features/navigation';
import { Chip } from '@/shared/components/Chip';
import { LargeTitle } from '@/shared/components/LargeTitle';
import { Notice } from '@/shared/components/Notice';
import { commonStrings } from '@/shared/strings/common';
import { timelineStrings } from '@/shared/strings/timeline';
import { spacing } from '@/shared/theme/tokens';
import { getErrorMessage } from '@/shared/utils/errors';

import { useTimelineScroll } from '../hooks/useTimelineScroll';
import type { TimelineRow, YearRow } from '../types';
import { TimelineTileRow } from './TimelineTileRow';
import { YearHeading } from './YearHeading';
import { YearSheet } from './YearSheet';

interface TimelineListProps {
  rows: TimelineRow[];
  layout: TileLayout;
  onScroll: () => void;
}

export function TimelineList({ rows, layout, onScroll }: TimelineListProps): ReactNode {
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const { windowQuery, updatePosition, prepareJump, finishJump } = useTimelineScroll(
    listRef,
    rows,
    layout,
  );
  const { data: timelineWindow, error, refetch } = windowQuery;
  const [isYearSheetVisible, setIsYearSheetVisible] = useState(false);
  const openYearSheet = (): void => setIsYearSheetVisible(true);
  useScrollToTop(listRef);

  function selectYear(row: YearRow): void {
    setIsYearSheetVisible(false);
    prepareJump(rows.indexOf(row));
  }

  function handleScroll(): void {
    updatePosition();
    onScroll();
  }

  function renderRow({ item, target }: ListRenderItemInfo<TimelineRow>): ReactElement {
    if (item.type === 'tiles')
      return <TimelineTileRow row={item} layout={layout} timelineWindow={timelineWindow} />;
    return (
      <YearHeading year={item.year} isPinned={target === 'StickyHeader'} onPress={openYearSheet} />
    );
  }

  return (
    <>
      {error && (
        <Notice
          tone="error"
          message={getErrorMessage(error)}
          action={{ label: commonStrings.retry, onPress: () => void refetch() }}
          style={styles.notice}
        />
      )}
      <FlashList
        ref={listRef}
        data={rows}
        // With keys, FlashList holds the visible rows still while it measures those above them.
        keyExtractor={(_row, index) => String(index)}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        stickyHeaderIndices={rows.flatMap(({ type }, index) => (type === 'year' ? index : []))}
        ListHeaderComponent={
          <LargeTitle title={commonStrings.tabs.timeline}>
            <Chip
              label={timelineStrings.jumpToYear}
              trailingIcon={ChevronDown}
              onPress={openYearSheet}
            />
          </LargeTitle>
        }
        ListHeaderComponentStyle={styles.header}
        onScroll={handleScroll}
        contentContainerStyle={styles.content}
      />
      <YearSheet
        visible={isYearSheetVisible}
        years={rows.filter((row) => row.type === 'year')}
        onSelect={selectYear}
        onDismissed={finishJump}
        onClose={() => setIsYearSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.page },
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
  notice: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
});
