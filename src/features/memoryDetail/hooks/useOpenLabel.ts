import { useRouter } from 'expo-router';

import type { LabelKind } from '@/features/memories/types';

/** Returns a function that opens the memories of a person, tag or occasion. */
export function useOpenLabel(): (kind: LabelKind, labelId: string) => void {
  const router = useRouter();
  return (kind, labelId) =>
    router.navigate(kind === 'person' ? `/person/${labelId}` : `/collection/${kind}/${labelId}`);
}
