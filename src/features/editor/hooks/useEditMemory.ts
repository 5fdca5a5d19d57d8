import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { useDraftServices } from '../DraftServicesContext';
import { startEditDraft } from '../services/startDraft';

/** Returns a function that opens a saved memory in the Details form. */
export function useEditMemory(): (memoryId: string) => void {
  const services = useDraftServices();
  const router = useRouter();
  const { mutate } = useMutation({
    mutationFn: (memoryId: string) => startEditDraft(services, memoryId),
    onSuccess: (draftId) => router.navigate(`/draft/${draftId}/details`),
  });
  return (memoryId) => mutate(memoryId);
}
