import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PersonScreen } from '@/features/people';
import { useGoBack } from '@/shared/hooks/useGoBack';

/** A person's page outside the People tab, so that Back returns to the memory that opened it. */
export default function LinkedPersonRoute(): ReactNode {
  const { personId } = useLocalSearchParams<{ personId: string }>();
  const goBack = useGoBack();
  return <PersonScreen personId={personId} onClose={goBack} />;
}
