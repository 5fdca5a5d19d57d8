import { compact } from 'es-toolkit/array/compact';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { getLabel } from '@/features/memories/services/getLabel';
import type { Label, LabelKind } from '@/features/memories/types';
import type { Services } from '@/lib/services/types';

import type { SearchFilters } from '../types';

async function refreshLabels(
  services: Services,
  kind: LabelKind,
  labels: Label[],
): Promise<Label[]> {
  const currentLabels = await Promise.all(labels.map(({ id }) => getLabel(services, kind, id)));
  return uniqBy(compact(currentLabels), ({ id }) => id);
}

/** Returns `filters` after the renames, merges and deletions of their labels. */
export async function refreshFilters(
  services: Services,
  filters: SearchFilters,
): Promise<SearchFilters> {
  return {
    ...filters,
    labels: {
      occasion: await refreshLabels(services, 'occasion', filters.labels.occasion),
      person: await refreshLabels(services, 'person', filters.labels.person),
      tag: await refreshLabels(services, 'tag', filters.labels.tag),
    },
  };
}
