import type { ReactNode } from 'react';

import { BulkEditBar } from '@/features/bulkEdit';
import { useMemoryCount } from '@/features/memories';
import { SplitView } from '@/features/memoryDetail';
import { useSetting } from '@/lib/settings/useSetting';
import { commonStrings } from '@/shared/strings/common';

import { GalleryGrid } from '../components/GalleryGrid';
import { Welcome } from '../components/Welcome';
import { useSelection } from '../hooks/useSelection';

export function GalleryScreen(): ReactNode {
  const selection = useSelection();
  const exampleOffered = useSetting('exampleOffered');
  const isArchiveEmpty = useMemoryCount({}).data?.memoryCount === 0;

  return (
    <>
      <SplitView backLabel={commonStrings.tabs.gallery}>
        {isArchiveEmpty && !exampleOffered ? <Welcome /> : <GalleryGrid selection={selection} />}
      </SplitView>
      {selection.selectedIds && (
        <BulkEditBar memoryIds={[...selection.selectedIds]} onDone={selection.endSelection} />
      )}
    </>
  );
}
