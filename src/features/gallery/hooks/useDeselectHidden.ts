import { useEffect, useEffectEvent } from 'react';

import type { MemoryQuery } from '@/features/memories/types';
import { useServices } from '@/lib/services/ServicesContext';

import type { Selection } from './useSelection';

/** Deselects the memories that a change removes from `query`, so that no bulk action reaches them. */
export function useDeselectHidden(selection: Selection, query: MemoryQuery): void {
  const { archiveChanges } = useServices();
  const handleChange = useEffectEvent(() => {
    if (selection.selectedIds?.size) selection.keepMatches(query);
  });

  useEffect(() => archiveChanges.subscribe(() => handleChange()), [archiveChanges]);
}
