import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MemoryDetailScreen } from '@/features/memoryDetail';

export default function MemoryRoute(): ReactNode {
  const { memoryId, backLabel } = useLocalSearchParams<{ memoryId: string; backLabel?: string }>();
  return <MemoryDetailScreen memoryId={memoryId} backLabel={backLabel} />;
}
