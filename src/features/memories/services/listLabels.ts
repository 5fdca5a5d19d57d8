import type { Services } from '@/lib/services/types';

import { queryLabels } from '../tables/labelQueries';
import type { LabelKind, LabelSummary } from '../types';
import { compareNames } from '../utils/labelNames';

/** Lists every label of `kind` alphabetically, with unused ones and the example's. */
export async function listLabels(services: Services, kind: LabelKind): Promise<LabelSummary[]> {
  return (await queryLabels(services.database, kind)).sort(compareNames);
}
