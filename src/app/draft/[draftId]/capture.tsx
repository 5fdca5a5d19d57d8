import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CaptureScreen } from '@/features/capture';

export default function CaptureRoute(): ReactNode {
  const { draftId, batch } = useLocalSearchParams<{ draftId: string; batch?: string }>();
  return <CaptureScreen initialDraftId={draftId} startsAsBatch={batch === '1'} />;
}
