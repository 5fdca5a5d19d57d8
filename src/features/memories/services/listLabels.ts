import type { Services } from '@/lib/services/types';
import { matchesNameFilter } from '@/shared/utils/matchesNameFilter';

import { queryLabels } from '../tables/labelQueries';
import type { LabelKind, LabelSummary } from '../types';
import { compareNames } from '../utils/labelNames';

/** Lists the labels of `kind` alphabetically, with unused ones and the example's. */
export async function listLabels(
  services: Services,
  kind: LabelKind,
  filterText = '',
): Promise<LabelSummary[]> {
  const labels = await queryLabels(services.database, kind);
  return labels
    .filter(({ name }) => !filterText || matchesNameFilter(name, filterText))
    .sort(compareNames);
}
