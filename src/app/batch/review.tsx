import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReviewScreen } from '@/features/batch';
import type { BatchSource } from '@/features/batch/utils/getReviewRoute';

export default function ReviewRoute(): ReactNode {
  const { memoryIds, source } = useLocalSearchParams<{ memoryIds: string; source: BatchSource }>();
  return <ReviewScreen memoryIds={memoryIds.split(',')} source={source} />;
}
