import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { SplitView, useSplitView } from '@/features/memoryDetail';
import { commonStrings } from '@/shared/strings/common';

import { FilterBar } from '../components/FilterBar';
import { RecentSearches } from '../components/RecentSearches';
import { SearchHeader } from '../components/SearchHeader';
import { SearchList } from '../components/SearchList';
import { MatchSummary, NoMatchSummary } from '../components/SearchSummary';
import { useRecentSearches } from '../hooks/useRecentSearches';
import { useSearchFilters } from '../hooks/useSearchFilters';
import { useSearchItems } from '../hooks/useSearchItems';
import { createSearchQuery, hasActiveFilters, NO_FILTERS } from '../utils/searchFilters';

export function SearchScreen(): ReactNode {
  return (
    <SplitView backLabel={commonStrings.tabs.search}>
      <SearchPane />
    </SplitView>
  );
}

function SearchPane(): ReactNode {
  const { openMemory } = useSplitView();
  const { recordSearch } = useRecentSearches();
  const [text, setText] = useState('');
  const [filters, updateFilters] = useSearchFilters();
  const query = createSearchQuery(text, filters);
  const list = useSearchItems(query);

  function submitSearch(queryText: string): void {
    Keyboard.dismiss();
    setText(queryText);
    recordSearch(queryText);
  }

  function openResult(memoryId: string): void {
    submitSearch(text);
    openMemory(memoryId);
  }

  function renderSummary(matchCount: number): ReactElement {
    if (query && matchCount > 0) return <MatchSummary query={query} matchCount={matchCount} />;
    const hasFilters = hasActiveFilters(filters);
    return (
      <NoMatchSummary
        hasFilters={hasFilters}
        hasPartialMatches={list.items?.some(({ type }) => type === 'result') ?? false}
        onClear={() => (hasFilters ? updateFilters(NO_FILTERS) : setText(''))}
      />
    );
  }

  return (
    <SearchList
      list={list}
      header={
        <SearchHeader text={text} onChangeText={setText} onSubmit={() => submitSearch(text)}>
          <FilterBar filters={filters} onChange={updateFilters} />
        </SearchHeader>
      }
      idleContent={query ? null : <RecentSearches onSelect={submitSearch} />}
      renderSummary={renderSummary}
      onPressResult={openResult}
    />
  );
}
