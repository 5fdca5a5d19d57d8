import { useMutation } from '@tanstack/react-query';

import { deleteMemories } from '@/features/memories/services/deleteMemories';
import { updateMemories } from '@/features/memories/services/updateMemories';
import type { BulkChange } from '@/features/memories/types';
import { useServices } from '@/lib/services/ServicesContext';
import { useToast } from '@/shared/hooks/useToast';
import { bulkEditStrings as strings } from '@/shared/strings/bulkEdit';
import { commonStrings } from '@/shared/strings/common';

import { confirmBulkDelete } from '../services/confirmBulkDelete';
import { describeBulkChange } from '../utils/describeBulkChange';

interface BulkActions {
  isBusy: boolean;
  applyChange: (change: BulkChange) => void;
  requestDelete: () => void;
}

export function useBulkActions(memoryIds: string[], onDeleted: () => void): BulkActions {
  const services = useServices();
  const { showToast } = useToast();

  const undo = useMutation({
    mutationFn: (undoChange: () => Promise<void>) => undoChange(),
    onSuccess: () => showToast(strings.undone),
  });
  const update = useMutation({
    mutationFn: async (change: BulkChange) => {
      const message = describeBulkChange(change, memoryIds.length);
      if (message === null) return;
      showToast(strings.formatUpdating(memoryIds.length));
      const undoChange = await updateMemories(services, memoryIds, change);
      showToast(message, { label: commonStrings.undo, onPress: () => undo.mutate(undoChange) });
    },
  });
  const deletion = useMutation({
    mutationFn: async () => {
      if (!(await confirmBulkDelete(services, memoryIds))) return;
      showToast(strings.formatDeleting(memoryIds.length));
      await deleteMemories(services, memoryIds);
      showToast(strings.formatDeleted(memoryIds.length));
      onDeleted();
    },
  });

  return {
    isBusy: update.isPending || undo.isPending || deletion.isPending,
    applyChange: update.mutate,
    requestDelete: () => deletion.mutate(),
  };
}
