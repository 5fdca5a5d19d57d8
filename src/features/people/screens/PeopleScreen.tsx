import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { chunk } from 'es-toolkit';
import { useScrollToTop } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { LabelSummary } from '@/features/memories/types';
import { PagedListFooter } from '@/features/memories';
import { ADD_BUTTON_CLEARANCE, AddButton, useScrollActivity } from '@/features/navigation';
import { usePagedArchiveQuery } from '@/lib/query/usePagedArchiveQuery';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { LargeTitle } from '@/shared/components/LargeTitle';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { useSafeWidth } from '@/shared/hooks/useSafeWidth';
import { commonStrings } from '@/shared/strings/common';
import { peopleStrings } from '@/shared/strings/people';
import { spacing } from '@/shared/theme/tokens';

import { PeopleSkeleton } from '../components/PeopleSkeleton';
import { PersonRow } from '../components/PersonRow';
import { listPeople } from '../services/listPeople';
import type { PersonSummary } from '../types';

const MAX_UNFILTERED_PERSON_COUNT = 12;
const MIN_TWO_COLUMN_WIDTH = 740;
const COLUMN_GAP = spacing.xxl;

export function PeopleScreen(): ReactNode {
  const [filterText, setFilterText] = useState('');
  const list = usePagedArchiveQuery<PersonSummary, LabelSummary[]>(
    ['people', filterText],
    (services, cursor) => listPeople(services, filterText, cursor),
  );
  const { isScrolling, onScroll } = useScrollActivity();
  const listRef = useRef<FlashListRef<PersonSummary[]>>(null);
  useScrollToTop(listRef);

  const screenWidth = useSafeWidth();
  const { fontScale } = useWindowDimensions();
  const columnCount = screenWidth >= MIN_TWO_COLUMN_WIDTH * fontScale ? 2 : 1;
  const columnWidth =
    (screenWidth - 2 * spacing.page - (columnCount - 1) * COLUMN_GAP) / columnCount;
  const people = list.items ?? [];
  const isFiltered = filterText !== '' || list.isPlaceholderData;

  function renderPlaceholder(): ReactElement {
    if (list.error)
      return (
        <ErrorState error={list.error} title={peopleStrings.errorTitle} onRetry={list.retry} />
      );
    if (!list.items) return <PeopleSkeleton />;
    // A notice stays visible above the keyboard, where a centred message would not.
    if (isFiltered) {
      return (
        <Notice
          message={peopleStrings.noMatch}
          action={{ label: peopleStrings.showEveryone, onPress: () => setFilterText('') }}
        />
      );
    }
    return (
      <EmptyState
        icon={UsersRound}
        title={peopleStrings.emptyTitle}
        message={peopleStrings.emptyMessage}
      />
    );
  }

  return (
    <Screen hasBottomInset={false}>
      <FlashList
        ref={listRef}
        data={chunk(people, columnCount)}
        renderItem={({ item }) => (
          <View style={styles.columns}>
            {item.map((person, columnIndex) => (
              <PersonRow key={columnIndex} person={person} width={columnWidth} />
            ))}
          </View>
        )}
        ListHeaderComponent={
          <>
            <LargeTitle title={commonStrings.tabs.people} />
            {(isFiltered || people.length > MAX_UNFILTERED_PERSON_COUNT) && (
              <SearchField
                label={peopleStrings.findPerson}
                placeholder={peopleStrings.findPerson}
                value={filterText}
                onChangeText={setFilterText}
                containerStyle={styles.filter}
              />
            )}
          </>
        }
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={<PagedListFooter list={list} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={list.loadNextPage}
        onEndReachedThreshold={1}
        onScroll={onScroll}
        contentContainerStyle={[styles.content, people.length > 0 && styles.filledContent]}
      />
      <AddButton isScrolling={isScrolling} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.page },
  filledContent: { paddingBottom: ADD_BUTTON_CLEARANCE },
  filter: { marginTop: spacing.xxs, marginBottom: spacing.xs },
  columns: { flexDirection: 'row', gap: COLUMN_GAP },
});
