import { useStore } from 'zustand';

import { useDraftServices } from '../DraftServicesContext';
import type { Draft } from '../types';

/** Returns null once the draft has been saved or discarded. */
export function useDraft(draftId: string): Draft | null {
  return useStore(useDraftServices().drafts, (state) => state.draftsById[draftId] ?? null);
}
