import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { memoryQuerySchema } from '@/features/memories/schema';
import { MontageScreen } from '@/features/montage';

export default function MontageRoute(): ReactNode {
  const { query, title } = useLocalSearchParams<{ query: string; title: string }>();
  return <MontageScreen query={memoryQuerySchema.parse(JSON.parse(query))} title={title} />;
}
