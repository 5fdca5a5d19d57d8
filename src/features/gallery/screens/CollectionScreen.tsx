import type { ReactNode } from 'react';

import { SplitView } from '@/features/memoryDetail';
import { NavigationBar } from '@/shared/components/NavigationBar';

import { CollectionGrid, type CollectionGridProps } from '../components/CollectionGrid';

/** The memories of one tag or occasion. */
export function CollectionScreen(props: CollectionGridProps): ReactNode {
  return (
    <SplitView>
      <NavigationBar />
      <CollectionGrid {...props} />
    </SplitView>
  );
}
