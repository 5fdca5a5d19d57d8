import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useExampleId } from '@/features/memories';
import { removeExample } from '@/features/memories/services/removeExample';
import { useServices } from '@/lib/services/ServicesContext';
import { Notice } from '@/shared/components/Notice';
import { galleryStrings } from '@/shared/strings/gallery';
import { memoryDetailStrings } from '@/shared/strings/memoryDetail';

export function ExampleNotice(): ReactNode {
  const services = useServices();
  const exampleId = useExampleId();
  const { mutate } = useMutation({ mutationFn: () => removeExample(services) });

  if (!exampleId) return null;
  return (
    <Notice
      message={galleryStrings.exampleMessage}
      action={{ label: memoryDetailStrings.removeExample, onPress: () => mutate() }}
    />
  );
}
