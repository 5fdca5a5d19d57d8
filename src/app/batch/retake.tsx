import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RetakeScreen } from '@/features/capture';
import type { ImageRole } from '@/features/images/types';

export default function RetakeRoute(): ReactNode {
  const params = useLocalSearchParams<{ memoryId: string; imageId: string; role: ImageRole }>();
  return <RetakeScreen {...params} />;
}
