import type { UseQueryResult } from '@tanstack/react-query';

import { useArchiveQuery } from '@/lib/query/useArchiveQuery';

import { getLabel } from '../services/getLabel';
import { listLabels } from '../services/listLabels';
import type { LabelKind, LabelSummary } from '../types';

export function useLabels(kind: LabelKind): UseQueryResult<LabelSummary[]> {
  return useArchiveQuery(['labels', kind], (services) => listLabels(services, kind));
}

/** `data` is the target once the label is merged, and null once it is deleted. */
export function useLabel(kind: LabelKind, id: string): UseQueryResult<LabelSummary | null> {
  return useArchiveQuery(['label', kind, id], (services) => getLabel(services, kind, id));
}
