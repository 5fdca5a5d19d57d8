import { orderBy } from 'es-toolkit/array/orderBy';

import { useLabels, useMemoryCount } from '@/features/memories';
import type { LabelSummary } from '@/features/memories/types';
import { formatLabelName } from '@/features/memories/utils/formatLabelName';
import { galleryStrings } from '@/shared/strings/gallery';

import type { CollectionKind, FilterChip } from '../types';
import { createLabelQuery } from '../utils/createLabelQuery';

const NEEDS_DETAILS_QUERY = { needsDetails: true };

function createLabelChips(kind: CollectionKind, labels: LabelSummary[]): FilterChip[] {
  return orderBy(labels, ['memoryCount'], ['desc']).map(({ id, name, memoryCount }) => ({
    id,
    label: formatLabelName(kind, name),
    query: createLabelQuery(kind, id),
    memoryCount,
  }));
}

/** Every chip, the most used of each kind first. `chips` is undefined until all have loaded. */
export function useFilterChips(): { chips?: FilterChip[]; error: Error | null } {
  const occasions = useLabels('occasion');
  const tags = useLabels('tag');
  const needsDetails = useMemoryCount(NEEDS_DETAILS_QUERY);
  const error = occasions.error ?? tags.error ?? needsDetails.error;

  if (!occasions.data || !tags.data || !needsDetails.data) return { error };
  const chips = [
    {
      id: 'needsDetails',
      label: galleryStrings.needsDetails,
      query: NEEDS_DETAILS_QUERY,
      memoryCount: needsDetails.data.memoryCount,
    },
    ...createLabelChips('occasion', occasions.data),
    ...createLabelChips('tag', tags.data),
  ];
  return { chips, error };
}
