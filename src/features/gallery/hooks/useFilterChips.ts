import { orderBy } from 'es-toolkit';

import { useLabels, useMemoryCount } from '@/features/memories';
import type { LabelSummary } from '@/features/memories/types';
import { galleryStrings } from '@/shared/strings/gallery';

import type { FilterChip } from '../types';
import { createLabelQuery, formatLabelName } from '../utils/labelFilters';

const NEEDS_DETAILS_QUERY = { needsDetails: true };

function createLabelChips(kind: 'occasion' | 'tag', labels: LabelSummary[]): FilterChip[] {
  return orderBy(labels, ['memoryCount'], ['desc']).map(({ id, name, memoryCount }) => ({
    id,
    label: formatLabelName(kind, name),
    query: createLabelQuery(kind, id),
    memoryCount,
  }));
}

/** Every chip, the most used of each kind first. Undefined until all of them have loaded. */
export function useFilterChips(): FilterChip[] | undefined {
  const occasions = useLabels('occasion').data;
  const tags = useLabels('tag').data;
  const needsDetailsCount = useMemoryCount(NEEDS_DETAILS_QUERY).data?.memoryCount;

  if (!occasions || !tags || needsDetailsCount === undefined) return undefined;
  return [
    {
      id: 'needsDetails',
      label: galleryStrings.needsDetails,
      query: NEEDS_DETAILS_QUERY,
      memoryCount: needsDetailsCount,
    },
    ...createLabelChips('occasion', occasions),
    ...createLabelChips('tag', tags),
  ];
}
