import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DetailsScreen } from '@/features/editor';

export default function DetailsRoute(): ReactNode {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  return <DetailsScreen draftId={draftId} />;
}
