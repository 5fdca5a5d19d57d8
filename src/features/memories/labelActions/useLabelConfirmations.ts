import { useMutation } from '@tanstack/react-query';

import { confirmAction } from '@/lib/services/alerts';
import { useServices } from '@/lib/services/ServicesContext';
import { commonStrings } from '@/shared/strings/common';
import { labelActionStrings } from '@/shared/strings/labelActions';

import { deleteLabel } from '../services/deleteLabel';
import { mergeLabels } from '../services/mergeLabels';
import type { LabelKind, LabelSummary } from '../types';

interface LabelConfirmations {
  confirmMerge: (target: LabelSummary) => void;
  confirmDelete: () => void;
}

/** Returns functions that merge or delete `label` once the user has confirmed. */
export function useLabelConfirmations(
  kind: LabelKind,
  label: LabelSummary,
  onDeleted?: () => void,
): LabelConfirmations {
  const services = useServices();

  const mergeMutation = useMutation({
    mutationFn: async (target: LabelSummary) => {
      const isConfirmed = await confirmAction(services.alerts, {
        title: labelActionStrings.formatMergeTitle(label, target),
        message: labelActionStrings.formatMergeMessage(label, target),
        confirmLabel: labelActionStrings.merge,
      });
      if (isConfirmed) await mergeLabels(services, kind, label.id, target.id);
    },
  });

  const deleteMutation = useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirmAction(services.alerts, {
        title: labelActionStrings.formatDeleteTitle(label.name),
        message: labelActionStrings.formatDeleteMessage(label.memoryCount),
        confirmLabel: commonStrings.delete,
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteLabel(services, kind, label.id);
      onDeleted?.();
    },
  });

  return { confirmMerge: mergeMutation.mutate, confirmDelete: () => deleteMutation.mutate() };
}
