import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CollectionScreen } from '@/features/gallery';

export default function CollectionRoute(): ReactNode {
  const { kind, labelId } = useLocalSearchParams<{ kind: string; labelId: string }>();
  if (kind !== 'tag' && kind !== 'occasion') return <Redirect href="/" />;
  return <CollectionScreen kind={kind} labelId={labelId} />;
}
