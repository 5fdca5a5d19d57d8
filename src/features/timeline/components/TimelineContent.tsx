import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemoryGridSkeleton, useTileLayout } from '@/features/memories';
import { useSplitView } from '@/features/memoryDetail';
import { useArchiveQuery } from '@/lib/query/useArchiveQuery';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { LargeTitle } from '@/shared/components/LargeTitle';
import { Skeleton } from '@/shared/components/Skeleton';
import { commonStrings } from '@/shared/strings/common';
import { timelineStrings } from '@/shared/strings/timeline';
import { spacing } from '@/shared/theme/tokens';

import { listTimelineSections } from '../services/listTimelineSections';
import { createTimelineRows } from '../utils/createTimelineRows';
import { TimelineList } from './TimelineList';

export function TimelineContent({ onScroll }: { onScroll: () => void }): ReactNode {
  const layout = useTileLayout(useSplitView().paneWidth, 'compact');
  const {
    data: sections,
    error,
    refetch,
  } = useArchiveQuery(['timelineSections'], listTimelineSections);

  if (sections?.length) {
    return (
      <TimelineList
        rows={createTimelineRows(sections, layout.columnCount)}
        layout={layout}
        onScroll={onScroll}
      />
    );
  }

  function renderPlaceholder(): ReactNode {
    if (error)
      return <ErrorState error={error} title={timelineStrings.errorTitle} onRetry={refetch} />;
    if (sections)
      return (
        <EmptyState
          icon={CalendarDays}
          title={timelineStrings.emptyTitle}
          message={timelineStrings.emptyMessage}
        />
      );
    return (
      <View style={styles.page}>
        <Skeleton width={64} height={24} style={styles.headingSkeleton} />
        <Skeleton width={140} style={styles.headingSkeleton} />
        <MemoryGridSkeleton layout={layout} />
      </View>
    );
  }

  return (
    <>
      <View style={styles.page}>
        <LargeTitle title={commonStrings.tabs.timeline} />
      </View>
      {renderPlaceholder()}
    </>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: spacing.page },
  headingSkeleton: { marginTop: spacing.sm, marginBottom: 15 },
});
