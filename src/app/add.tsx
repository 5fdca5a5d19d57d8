import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SourceScreen } from '@/features/editor';

export default function AddRoute(): ReactNode {
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  return <SourceScreen draftId={draftId} />;
}
