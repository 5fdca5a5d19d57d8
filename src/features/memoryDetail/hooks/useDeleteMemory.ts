import { useMutation } from '@tanstack/react-query';

import { deleteMemories } from '@/features/memories/services/deleteMemories';
import type { Memory } from '@/features/memories/types';
import { confirmAction } from '@/lib/services/alerts';
import { useServices } from '@/lib/services/ServicesContext';
import { commonStrings } from '@/shared/strings/common';
import { memoryDetailStrings } from '@/shared/strings/memoryDetail';

interface MemoryDeletion {
  /** Asks first, unless `memory` is the example. */
  deleteMemory: (memory: Memory) => void;
  /** Stays true after the deletion, while the screen closes. */
  isDeleting: boolean;
}

export function useDeleteMemory(onDeleted: () => void): MemoryDeletion {
  const services = useServices();
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: (memory: Memory) => deleteMemories(services, [memory.id]),
  });

  async function confirmAndDelete(memory: Memory): Promise<void> {
    const isConfirmed =
      memory.isExample ||
      (await confirmAction(services.alerts, {
        title: memoryDetailStrings.formatDeleteTitle(memory.title),
        message: memoryDetailStrings.deleteMessage,
        confirmLabel: commonStrings.delete,
        isDestructive: true,
      }));
    if (isConfirmed) mutate(memory, { onSuccess: () => onDeleted() });
  }

  return {
    deleteMemory: (memory) => void confirmAndDelete(memory),
    isDeleting: isPending || isSuccess,
  };
}
