import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { ReactNode } from 'react';

import { MemoryGrid, useMemories, useTileLayout } from '@/features/memories';
import { useSplitView } from '@/features/memoryDetail';
import { ADD_BUTTON_CLEARANCE, AddButton, useScrollActivity } from '@/features/navigation';
import { playLightHaptic } from '@/shared/utils/haptics';

import { useDeselectHidden } from '../hooks/useDeselectHidden';
import { useGalleryFilter } from '../hooks/useGalleryFilter';
import { useRefetchArchive } from '../hooks/useRefetchArchive';
import type { Selection } from '../hooks/useSelection';
import { GalleryEmptyState } from './GalleryEmptyState';
import { GalleryHeader } from './GalleryHeader';
import { SelectionTitle } from './SelectionTitle';

export function GalleryGrid({ selection }: { selection: Selection }): ReactNode {
  const { selectedIds, toggleMemory, clearSelection } = selection;
  const { paneWidth, activeMemoryId, openMemory } = useSplitView();
  const { isScrolling, onScroll } = useScrollActivity();
  const layout = useTileLayout(paneWidth);
  // A new filter clears the selection, so that a bulk action never reaches a hidden memory.
  const filter = useGalleryFilter(clearSelection);
  const list = useMemories(filter.query);
  const refetchArchive = useRefetchArchive();
  const hasMemories = Boolean(list.items?.length);
  const isLoading = list.isPlaceholderData || (!list.items && !list.error);
  const hasFilters = hasMemories || isLoading || !isEqual(filter.query, {});

  useDeselectHidden(selection, filter.query);

  function handleLongPress(memoryId: string): void {
    playLightHaptic();
    toggleMemory(memoryId);
  }

  return (
    <>
      {selectedIds && <SelectionTitle selection={selection} query={filter.query} />}
      <MemoryGrid
        // What made the list fail has usually made the chips and notices fail too.
        list={{ ...list, retry: () => void refetchArchive() }}
        layout={layout}
        header={
          <GalleryHeader
            filter={filter}
            selection={selection}
            hasFilters={hasFilters}
            hasMemories={hasMemories}
          />
        }
        emptyState={<GalleryEmptyState filter={filter} />}
        bottomPadding={hasMemories ? ADD_BUTTON_CLEARANCE : 0}
        activeMemoryId={activeMemoryId}
        selectedIds={selectedIds}
        onPressMemory={selectedIds ? toggleMemory : openMemory}
        onLongPressMemory={handleLongPress}
        onScroll={onScroll}
      />
      {!selectedIds && <AddButton isScrolling={isScrolling} />}
    </>
  );
}
