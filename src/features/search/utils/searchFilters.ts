import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { MemoryQuery } from '@/features/memories/types';
import { getQueryTerms } from '@/shared/utils/tokenizeText';

import type { SearchFilters, YearRange } from '../types';

export const NO_FILTERS: SearchFilters = {
  labels: { occasion: [], person: [], tag: [] },
  yearRange: null,
  treasured: false,
};

export function hasActiveFilters(filters: SearchFilters): boolean {
  return !isEqual(filters, NO_FILTERS);
}

/** Returns null when there is neither a term nor a filter. */
export function createSearchQuery(text: string, filters: SearchFilters): MemoryQuery | null {
  if (getQueryTerms(text).length === 0 && !hasActiveFilters(filters)) return null;
  return {
    text,
    occasionIds: filters.labels.occasion.map(({ id }) => id),
    personIds: filters.labels.person.map(({ id }) => id),
    tagIds: filters.labels.tag.map(({ id }) => id),
    treasured: filters.treasured,
    ...filters.yearRange,
  };
}

/** A first tap selects `year`, a second extends the range to it, and a third starts again. */
export function selectYear(range: YearRange | null, year: number): YearRange | null {
  if (!range || range.fromYear !== range.toYear) return { fromYear: year, toYear: year };
  if (year === range.fromYear) return null;
  return { fromYear: Math.min(range.fromYear, year), toYear: Math.max(range.toYear, year) };
}
