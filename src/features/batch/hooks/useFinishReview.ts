import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { countUnprotectedMemories } from '@/features/backup/services/countUnprotectedMemories';
import { useServices } from '@/lib/services/ServicesContext';
import type { Services } from '@/lib/services/types';
import { useExclusiveMutate } from '@/shared/hooks/useExclusiveMutate';
import { backupStrings } from '@/shared/strings/backup';
import { batchStrings } from '@/shared/strings/batch';

const strings = batchStrings.review;

async function offerBackup(services: Services, memoryIds: string[]): Promise<boolean | null> {
  const { unprotectedCount } = await countUnprotectedMemories(services, memoryIds);
  if (unprotectedCount === 0) return false;
  return services.alerts.showAlert<boolean>({
    title: strings.backupTitle,
    message: strings.formatUnprotected(unprotectedCount),
    buttons: [
      { label: strings.notNow, value: false, style: 'cancel' },
      { label: backupStrings.backUpNow, value: true },
    ],
  });
}

/** Returns a function that closes the batch, offering a backup if its memories have no second copy. */
export function useFinishReview(memoryIds: string[]): () => void {
  const services = useServices();
  const router = useRouter();
  const backupOffer = useMutation({ mutationFn: () => offerBackup(services, memoryIds) });

  return useExclusiveMutate(backupOffer, (isAccepted) => {
    router.dismissAll();
    if (isAccepted) router.push('/settings/backup');
  });
}
