import { useMutation } from '@tanstack/react-query';
import { useRouter, type Href } from 'expo-router';

import { useExclusiveMutate } from '@/shared/hooks/useExclusiveMutate';

import { useDraftServices } from '../DraftServicesContext';
import { startDraft } from '../services/startDraft';

type ImageSource = 'camera' | 'library';

/** Returns a function that replaces the source sheet with that source. Without `draftId` it starts a draft. */
export function useChooseSource(
  draftId: string | undefined,
  isBatch: boolean,
): (source: ImageSource) => void {
  const services = useDraftServices();
  const router = useRouter();

  async function prepareRoute(source: ImageSource): Promise<Href> {
    if (source === 'library' && isBatch) return '/batch/import';
    const id = draftId ?? (await startDraft(services));
    if (source === 'library') return `/draft/${id}/library`;
    return isBatch ? `/draft/${id}/capture?batch=1` : `/draft/${id}/capture`;
  }

  return useExclusiveMutate(useMutation({ mutationFn: prepareRoute }), (route) =>
    router.replace(route),
  );
}
