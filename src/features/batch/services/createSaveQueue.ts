import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DraftServices } from '@/features/editor/types';

import { saveBatchItem, type BatchItem } from './saveBatchItem';

export interface BatchSaves {
  savedItems: BatchItem[];
  /** Each of these drafts is kept. */
  failures: { draftId: string; error: unknown }[];
  enqueueSave: (draftId: string) => void;
  retryFailures: () => void;
  /** Resolves with the state after every enqueued save has ended. */
  waitUntilIdle: () => Promise<BatchSaves>;
}

/** Saves drafts one at a time in the background, also after the screen has closed. */
export function createSaveQueue(services: DraftServices): StoreApi<BatchSaves> {
  const enqueue = pLimit(1);

  return createStore<BatchSaves>((setState, getState) => {
    async function saveItem(draftId: string): Promise<void> {
      try {
        const item = await saveBatchItem(services, draftId);
        setState(({ savedItems }) => ({ savedItems: [...savedItems, item] }));
      } catch (error) {
        setState(({ failures }) => ({ failures: [...failures, { draftId, error }] }));
      }
    }

    return {
      savedItems: [],
      failures: [],
      enqueueSave: (draftId) => void enqueue(saveItem, draftId),
      retryFailures() {
        const { failures, enqueueSave } = getState();
        setState({ failures: [] });
        for (const { draftId } of failures) enqueueSave(draftId);
      },
      waitUntilIdle: () => enqueue(getState),
    };
  });
}
