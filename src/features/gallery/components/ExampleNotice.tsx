import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getExampleId } from '@/features/memories/services/getExampleId';
import { removeExample } from '@/features/memories/services/removeExample';
import { useArchiveQuery } from '@/lib/query/useArchiveQuery';
import { useServices } from '@/lib/services/ServicesContext';
import { Notice } from '@/shared/components/Notice';
import { galleryStrings } from '@/shared/strings/gallery';
import { memoryDetailStrings } from '@/shared/strings/memoryDetail';

export function ExampleNotice(): ReactNode {
  const services = useServices();
  const { data: exampleId } = useArchiveQuery(['exampleId'], getExampleId);
  const { mutate } = useMutation({ mutationFn: () => removeExample(services) });

  if (!exampleId) return null;
  return (
    <Notice
      message={galleryStrings.exampleMessage}
      action={{ label: memoryDetailStrings.removeExample, onPress: () => mutate() }}
    />
  );
}
