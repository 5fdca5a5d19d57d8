import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { createLabel } from '@/features/memories/services/createLabel';
import { useServices } from '@/lib/services/ServicesContext';
import { Chip } from '@/shared/components/Chip';
import { TextPromptSheet } from '@/shared/components/TextPromptSheet';
import { commonStrings } from '@/shared/strings/common';
import { labelActionStrings } from '@/shared/strings/labelActions';
import { settingsStrings } from '@/shared/strings/settings';
import { getErrorMessage } from '@/shared/utils/errors';

import type { ManagedLabelKind } from '../hooks/useManagedLabels';

export function CreateLabelButton({ kind }: { kind: ManagedLabelKind }): ReactNode {
  const services = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { createTitle } = settingsStrings.labels[kind];

  function closeSheet(): void {
    setIsSheetVisible(false);
    setErrorMessage(null);
  }

  const { mutate: submitName, isPending } = useMutation({
    mutationFn: (name: string) => createLabel(services, kind, name),
    onSuccess: closeSheet,
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });

  return (
    <>
      <Chip
        icon={Plus}
        label={settingsStrings.labels.create}
        aria-label={createTitle}
        onPress={() => setIsSheetVisible(true)}
      />
      <TextPromptSheet
        visible={isSheetVisible}
        title={createTitle}
        label={labelActionStrings.name}
        submitLabel={commonStrings.add}
        autoCapitalize={kind === 'tag' ? 'none' : 'sentences'}
        error={errorMessage}
        isBusy={isPending}
        onSubmit={(name) => submitName(name)}
        onClose={closeSheet}
      />
    </>
  );
}
