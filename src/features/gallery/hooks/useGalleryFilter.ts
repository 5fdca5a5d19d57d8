import { compact } from 'es-toolkit/array/compact';
import { useState } from 'react';

import type { MemoryQuery } from '@/features/memories/types';
import { galleryStrings } from '@/shared/strings/gallery';

import type { FilterChip, GallerySegment } from '../types';
import { useFilterChips } from './useFilterChips';

const SEGMENT_QUERIES: Record<GallerySegment, MemoryQuery> = {
  all: {},
  treasured: { treasured: true },
  recent: { recentlyAdded: true },
};

interface FilterState {
  segment: GallerySegment;
  chipId: string | null;
}

export interface GalleryFilter {
  segment: GallerySegment;
  /** The chips that have memories, and the selected one. Undefined while they load. */
  chips: FilterChip[] | undefined;
  selectedChip: FilterChip | undefined;
  /** Why the chips could not be read. */
  error: Error | null;
  query: MemoryQuery;
  /** Names the filtered set, such as "Treasured · Birthday". */
  title: string;
  updateFilter: (changes: Partial<FilterState>) => void;
}

export function useGalleryFilter(onChange: () => void): GalleryFilter {
  const [{ segment, chipId }, setState] = useState<FilterState>({ segment: 'all', chipId: null });
  const { chips: allChips, error } = useFilterChips();
  const chips = allChips?.filter(({ id, memoryCount }) => memoryCount > 0 || id === chipId);
  const selectedChip = chips?.find(({ id }) => id === chipId);
  const titleParts = compact([
    segment !== 'all' && galleryStrings.segments[segment],
    selectedChip?.label,
  ]);

  function updateFilter(changes: Partial<FilterState>): void {
    setState({ segment, chipId, ...changes });
    onChange();
  }

  return {
    segment,
    chips,
    selectedChip,
    error,
    query: { ...SEGMENT_QUERIES[segment], ...selectedChip?.query },
    title: titleParts.join(' · ') || galleryStrings.allMemories,
    updateFilter,
  };
}
