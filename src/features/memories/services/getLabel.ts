import type { Services } from '@/lib/services/types';

import { readLabel } from '../tables/labelQueries';
import type { LabelKind, LabelSummary } from '../types';

/** Returns the label that `id` stands for, which is the target after a merge, or null if deleted. */
export function getLabel(
  services: Services,
  kind: LabelKind,
  id: string,
): Promise<LabelSummary | null> {
  return readLabel(services.database, kind, id);
}
