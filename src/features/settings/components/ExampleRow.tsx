import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useExampleId, useRevealMemory } from '@/features/memories';
import { addExample } from '@/features/memories/services/addExample';
import { useServices } from '@/lib/services/ServicesContext';
import { useSetting } from '@/lib/settings/useSetting';
import { ListRow } from '@/shared/components/ListRow';
import { commonStrings } from '@/shared/strings/common';
import { settingsStrings } from '@/shared/strings/settings';

/** Offers the example once the welcome card no longer does. */
export function ExampleRow(): ReactNode {
  const services = useServices();
  const revealMemory = useRevealMemory();
  const wasOffered = useSetting('exampleOffered');
  const exampleId = useExampleId();
  const { mutate: showExample, isPending } = useMutation({
    mutationFn: () => addExample(services),
    onSuccess: (memoryId) => revealMemory(memoryId),
  });

  if (!wasOffered || exampleId !== null) return null;
  return (
    <ListRow
      title={commonStrings.showExample}
      subtitle={settingsStrings.exampleHint}
      hasChevron
      disabled={isPending}
      onPress={() => showExample()}
    />
  );
}
