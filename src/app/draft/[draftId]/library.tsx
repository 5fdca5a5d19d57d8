import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LibraryScreen } from '@/features/editor';

export default function LibraryRoute(): ReactNode {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  return <LibraryScreen draftId={draftId} />;
}
