import type { ReactNode } from 'react';

import { SplitView } from '@/features/memoryDetail';
import { AddButton, useScrollActivity } from '@/features/navigation';
import { commonStrings } from '@/shared/strings/common';

import { TimelineContent } from '../components/TimelineContent';

export function TimelineScreen(): ReactNode {
  const { isScrolling, onScroll } = useScrollActivity();
  return (
    <SplitView backLabel={commonStrings.tabs.timeline}>
      <TimelineContent onScroll={onScroll} />
      <AddButton isScrolling={isScrolling} />
    </SplitView>
  );
}
