import { useStore } from 'zustand';

import type { SyncEngineState } from '../engine/types';
import { useSyncEngine } from '../SyncContext';

export function useSyncState<Key extends keyof SyncEngineState>(key: Key): SyncEngineState[Key] {
  return useStore(useSyncEngine().state, (state) => state[key]);
}
