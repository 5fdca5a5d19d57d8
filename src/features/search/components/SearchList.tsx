import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PagedListFooter } from '@/features/memories';
import { useSplitView } from '@/features/memoryDetail';
import type { PagedList } from '@/lib/query/usePagedArchiveQuery';
import { ErrorState } from '@/shared/components/ErrorState';
import { searchStrings } from '@/shared/strings/search';
import { sizes, spacing } from '@/shared/theme/tokens';

import type { SearchItem } from '../types';
import { ResultRow, ResultRowsSkeleton } from './ResultRow';

interface SearchListProps {
  list: PagedList<SearchItem>;
  header: ReactElement;
  /** Replaces the items while there is no query. */
  idleContent: ReactElement | null;
  renderSummary: (matchCount: number) => ReactElement;
  onPressResult: (memoryId: string) => void;
}

export function SearchList({
  list,
  header,
  idleContent,
  renderSummary,
  onPressResult,
}: SearchListProps): ReactNode {
  const { paneWidth, activeMemoryId } = useSplitView();
  const paddingHorizontal = spacing.page + Math.max(0, paneWidth - sizes.readableWidth) / 2;
  const listRef = useRef<FlashListRef<SearchItem>>(null);
  useScrollToTop(listRef);

  function renderItem({ item }: { item: SearchItem }): ReactElement {
    if (item.type === 'summary') return renderSummary(item.matchCount);
    const { memory, queryTerms } = item;
    return (
      <ResultRow
        memory={memory}
        queryTerms={queryTerms}
        isActive={memory.id === activeMemoryId}
        onPress={onPressResult}
      />
    );
  }

  function renderPlaceholder(): ReactElement {
    if (!list.error) return <ResultRowsSkeleton />;
    return <ErrorState title={searchStrings.errorTitle} error={list.error} onRetry={list.retry} />;
  }

  return (
    <FlashList
      ref={listRef}
      data={idleContent ? [] : (list.items ?? [])}
      keyExtractor={(item) => (item.type === 'result' ? item.memory.id : item.type)}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={idleContent ?? renderPlaceholder()}
      ListFooterComponent={idleContent ? null : <PagedListFooter list={list} />}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={0.8}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingHorizontal }]}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.xl } });
