import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { chunk } from 'es-toolkit/array/chunk';
import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LabelSummary } from '@/features/memories/types';
import { PagedListFooter } from '@/features/memories';
import { ADD_BUTTON_CLEARANCE, AddButton, useScrollActivity } from '@/features/navigation';
import { usePagedArchiveQuery } from '@/lib/query/usePagedArchiveQuery';
import { LargeTitle } from '@/shared/components/LargeTitle';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { commonStrings } from '@/shared/strings/common';
import { peopleStrings } from '@/shared/strings/people';
import { spacing } from '@/shared/theme/tokens';

import { PeoplePlaceholder } from '../components/PeoplePlaceholder';
import { PersonRow } from '../components/PersonRow';
import { usePeopleColumns } from '../hooks/usePeopleColumns';
import { listPeople } from '../services/listPeople';
import type { PersonSummary } from '../types';

const MAX_UNFILTERED_PERSON_COUNT = 12;

export function PeopleScreen(): ReactNode {
  const [filterText, setFilterText] = useState('');
  const list = usePagedArchiveQuery<PersonSummary, LabelSummary[]>(
    ['people', filterText],
    (services, cursor) => listPeople(services, filterText, cursor),
  );
  const { isScrolling, onScroll } = useScrollActivity();
  const listRef = useRef<FlashListRef<PersonSummary[]>>(null);
  useScrollToTop(listRef);

  const { columnCount, columnWidth, columnGap } = usePeopleColumns();
  const people = list.items ?? [];
  const isFiltered = filterText !== '' || list.isPlaceholderData;

  return (
    <Screen hasBottomInset={false}>
      <FlashList
        ref={listRef}
        data={chunk(people, columnCount)}
        renderItem={({ item }) => (
          <View style={[styles.columns, { columnGap }]}>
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
        ListEmptyComponent={
          <PeoplePlaceholder
            list={list}
            isFiltered={isFiltered}
            onClearFilter={() => setFilterText('')}
          />
        }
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
  columns: { flexDirection: 'row' },
});
