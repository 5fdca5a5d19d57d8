import { useState } from 'react';

import { useArchiveQuery } from '@/lib/query/useArchiveQuery';

import { refreshFilters } from '../services/refreshFilters';
import type { SearchFilters } from '../types';
import { NO_FILTERS } from '../utils/searchFilters';

/** The tab stays mounted while labels change on other screens, so the filters follow the archive. */
export function useSearchFilters(): [SearchFilters, (changes: Partial<SearchFilters>) => void] {
  const [chosenFilters, setChosenFilters] = useState(NO_FILTERS);
  const { data } = useArchiveQuery(['searchFilters', chosenFilters], (services) =>
    refreshFilters(services, chosenFilters),
  );
  const filters = data ?? chosenFilters;
  return [filters, (changes) => setChosenFilters({ ...filters, ...changes })];
}
