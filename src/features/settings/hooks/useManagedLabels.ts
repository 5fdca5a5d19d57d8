import { useLabels } from '@/features/memories';
import type { LabelKind, LabelSummary } from '@/features/memories/types';

export type ManagedLabelKind = Exclude<LabelKind, 'person'>;

interface ManagedLabels {
  labels: LabelSummary[] | undefined;
  error: Error | null;
  retry: () => unknown;
}

/** The user's own tags or occasions. The example's labels are excluded. */
export function useManagedLabels(kind: ManagedLabelKind): ManagedLabels {
  const { data, error, refetch } = useLabels(kind);
  return { labels: data?.filter(({ isExample }) => !isExample), error, retry: refetch };
}
