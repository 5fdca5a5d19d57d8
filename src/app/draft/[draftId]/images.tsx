import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditImagesScreen } from '@/features/imageEditor';

export default function EditImagesRoute(): ReactNode {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  return <EditImagesScreen draftId={draftId} />;
}
