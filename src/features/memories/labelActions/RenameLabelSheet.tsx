import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function/noop';
import type { ReactNode } from 'react';

import { useServices } from '@/lib/services/ServicesContext';
import { TextPromptSheet } from '@/shared/components/TextPromptSheet';
import { labelActionStrings } from '@/shared/strings/labelActions';
import { getErrorMessage } from '@/shared/utils/errors';

import { renameLabel } from '../services/renameLabel';
import type { LabelKind, LabelSummary } from '../types';

interface RenameLabelSheetProps {
  kind: LabelKind;
  label: LabelSummary;
  visible: boolean;
  onNameInUse: (existingLabel: LabelSummary) => void;
  onClose: () => void;
  onDismissed: () => void;
}

export function RenameLabelSheet({
  kind,
  label,
  onNameInUse,
  ...sheetProps
}: RenameLabelSheetProps): ReactNode {
  const services = useServices();
  const { mutate, error, isPending } = useMutation({
    mutationFn: (name: string) => renameLabel(services, kind, label.id, name),
    onSuccess: (result) =>
      result.status === 'nameInUse' ? onNameInUse(result.existingLabel) : sheetProps.onClose(),
    // The field shows the error, which replaces the default alert.
    onError: noop,
  });

  return (
    <TextPromptSheet
      {...sheetProps}
      title={labelActionStrings[kind].rename}
      label={labelActionStrings.name}
      initialValue={label.name}
      autoCapitalize={kind === 'tag' ? 'none' : 'words'}
      error={error && getErrorMessage(error)}
      isBusy={isPending}
      onSubmit={(name) => mutate(name)}
    />
  );
}
