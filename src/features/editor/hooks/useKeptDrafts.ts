import { orderBy } from 'es-toolkit/array/orderBy';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useDraftServices } from '../DraftServicesContext';
import { reconcileKeptDrafts } from '../services/recoverDrafts';
import type { Draft } from '../types';
import { hasChanges } from '../utils/draftContent';

/** Lists the drafts with changes, latest first. The edit of a memory goes when that is deleted. */
export function useKeptDrafts(): Draft[] {
  const services = useDraftServices();
  const isFocused = useIsFocused();
  const draftsById = useStore(services.drafts, (state) => state.draftsById);

  useEffect(() => {
    // A screen above this one may be showing a draft, which must not vanish under it.
    if (!isFocused) return;

    function reconcileDrafts(): void {
      // Continuing a draft reconciles it again, and shows the error.
      reconcileKeptDrafts(services).catch((error: unknown) =>
        console.warn('Draft reconciliation failed', error),
      );
    }
    reconcileDrafts();
    return services.archiveChanges.subscribe(reconcileDrafts);
  }, [services, isFocused]);

  return orderBy(Object.values(draftsById).filter(hasChanges), ['updatedAt'], ['desc']);
}
