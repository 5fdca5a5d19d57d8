import { FlashList } from '@shopify/flash-list';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { Memory } from '@/features/memories/types';
import { usePagedArchiveQuery } from '@/lib/query/usePagedArchiveQuery';
import { AppText } from '@/shared/components/AppText';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { PillButton } from '@/shared/components/PillButton';
import { Screen } from '@/shared/components/Screen';
import { useElementSize } from '@/shared/hooks/useElementSize';
import { batchStrings } from '@/shared/strings/batch';
import { commonStrings } from '@/shared/strings/common';
import { spacing } from '@/shared/theme/tokens';

import { ReviewItem, ReviewItemSkeleton } from '../components/ReviewItem';
import { useFinishReview } from '../hooks/useFinishReview';
import { listReviewMemories } from '../services/listReviewMemories';
import type { BatchSource } from '../utils/getReviewRoute';

const strings = batchStrings.review;

// The offset keeps the suggestions under a focused title field above the keyboard.
function ReviewScrollView(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView {...props} bottomOffset={110} />;
}

export function ReviewScreen({
  memoryIds,
  source,
}: {
  memoryIds: string[];
  source: BatchSource;
}): ReactNode {
  const finishReview = useFinishReview(memoryIds);
  const [listSize, handleLayout] = useElementSize(useWindowDimensions());
  const itemWidth = listSize.width - 2 * spacing.page;
  const {
    items: memories,
    error,
    loadNextPage,
    retry,
  } = usePagedArchiveQuery<Memory, number>(['reviewMemories', memoryIds], (services, offset) =>
    listReviewMemories(services, memoryIds, offset ?? 0),
  );

  function renderPlaceholder(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (!memories) return <ReviewItemSkeleton width={itemWidth} />;
    return <EmptyState icon={Images} title={strings.emptyTitle} message={strings.emptyMessage} />;
  }

  return (
    <Screen isReadableWidth>
      <NavigationBar
        title={strings.title}
        backLabel={source === 'camera' ? strings.camera : undefined}
      >
        <PillButton label={commonStrings.done} onPress={() => finishReview()} />
      </NavigationBar>
      <View onLayout={handleLayout} style={styles.list}>
        <FlashList
          data={memories}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ReviewItem memory={item} width={itemWidth} />}
          ListHeaderComponent={
            <AppText color="textSecondary" align="center">
              {strings.formatIntroduction(memoryIds.length)}
            </AppText>
          }
          ListEmptyComponent={renderPlaceholder()}
          onEndReached={loadNextPage}
          renderScrollComponent={ReviewScrollView}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.page, paddingBottom: spacing.xl },
});
