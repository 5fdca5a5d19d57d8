import type { ReactNode } from 'react';

import { Screen } from '@/shared/components/Screen';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { useSafeWidth } from '@/shared/hooks/useSafeWidth';

import { MemoryDetail } from '../components/MemoryDetail';

interface MemoryDetailScreenProps {
  memoryId: string;
  backLabel?: string;
}

export function MemoryDetailScreen({ memoryId, backLabel }: MemoryDetailScreenProps): ReactNode {
  const goBack = useGoBack();
  const width = useSafeWidth();

  return (
    <Screen hasBottomInset={false}>
      <MemoryDetail memoryId={memoryId} width={width} backLabel={backLabel} onClose={goBack} />
    </Screen>
  );
}
