import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PersonScreen } from '@/features/people';

export default function PersonRoute(): ReactNode {
  const { personId } = useLocalSearchParams<{ personId: string }>();
  return <PersonScreen personId={personId} />;
}
