import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { chunk } from 'es-toolkit/array/chunk';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PagedList } from '@/lib/query/usePagedArchiveQuery';
import { ErrorState } from '@/shared/components/ErrorState';
import { memoryTileStrings } from '@/shared/strings/memoryTile';
import { spacing } from '@/shared/theme/tokens';

import type { MemorySummary } from '../types';
import { MemoryGridSkeleton } from './MemoryGridSkeleton';
import { MemoryTileRow, type MemoryTileRowProps } from './MemoryTileRow';
import { PagedListFooter } from './PagedListFooter';
import { useGridScrollAnchor } from '../hooks/useGridScrollAnchor';

interface MemoryGridProps extends Omit<MemoryTileRowProps, 'memories'> {
  list: PagedList<MemorySummary>;
  header: ReactElement | undefined;
  emptyState: ReactElement;
  bottomPadding: number;
  onScroll?: () => void;
}

/** A virtualised, paged grid of memories under `header`, with its loading and error states. */
export function MemoryGrid({
  list,
  header,
  emptyState,
  bottomPadding,
  onScroll,
  ...rowProps
}: MemoryGridProps): ReactNode {
  const { layout, activeMemoryId } = rowProps;
  const memories = list.items ?? [];
  const listRef = useRef<FlashListRef<MemorySummary[]>>(null);
  const activeIndex = memories.findIndex(({ id }) => id === activeMemoryId);
  const updateScrollAnchor = useGridScrollAnchor(listRef, layout, activeIndex);
  useScrollToTop(listRef);

  function renderPlaceholder(): ReactElement {
    if (list.error) {
      return (
        <ErrorState
          title={memoryTileStrings.loadErrorTitle}
          error={list.error}
          onRetry={list.retry}
        />
      );
    }
    if (!list.items || list.isPlaceholderData) return <MemoryGridSkeleton layout={layout} />;
    return emptyState;
  }

  function handleScroll(): void {
    updateScrollAnchor();
    onScroll?.();
  }

  return (
    <FlashList
      ref={listRef}
      data={chunk(memories, layout.columnCount)}
      renderItem={({ item }) => <MemoryTileRow {...rowProps} memories={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={<PagedListFooter list={list} />}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={2}
      onScroll={handleScroll}
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: spacing.page } });
