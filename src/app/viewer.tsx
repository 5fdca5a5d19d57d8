import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ViewerScreen } from '@/features/viewer';

export default function ViewerRoute(): ReactNode {
  const { memoryId, imageId } = useLocalSearchParams<{ memoryId: string; imageId?: string }>();
  return <ViewerScreen memoryId={memoryId} imageId={imageId} />;
}
