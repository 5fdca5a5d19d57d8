import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { startupStrings } from '@/shared/strings/startup';
import { UserFacingError } from '@/shared/utils/errors';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/**
 * A zustand store, read in components with `useStore`. zustand's `persist` middleware is not used
 * because it treats unreadable data as an empty state and then overwrites it.
 */
export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Merges `changes` at once, and resolves when they are stored. A failed write rejects. */
  saveState(changes: Partial<State>): Promise<void>;
}

interface PersistedStoreOptions<State> {
  key: string;
  formatVersion: number;
  schema: z.ZodType<State>;
  initialState: State;
}

const envelopeSchema = z.object({ formatVersion: z.int(), state: z.unknown() });

function parseState<State>(json: string, options: PersistedStoreOptions<State>): State {
  const { formatVersion, state } = envelopeSchema.parse(JSON.parse(json));
  if (formatVersion > options.formatVersion) {
    throw new UserFacingError(
      `formatVersion of "${options.key}" is ${formatVersion}; expected at most ${options.formatVersion}`,
      startupStrings.newerVersion,
    );
  }
  return options.schema.parse(state);
}

/** Rejects, and leaves the stored value unchanged, when it does not match `options.schema`. */
export async function loadPersistedStore<State>(
  storage: KeyValueStorage,
  options: PersistedStoreOptions<State>,
): Promise<PersistedStore<State>> {
  const { key, formatVersion, initialState } = options;
  const json = await storage.getItem(key);
  const { setState, ...store } = createStore<State>(() =>
    json === null ? initialState : parseState(json, options),
  );
  const enqueueWrite = pLimit(1);
  let storedState = store.getState();

  async function writeLatestState(): Promise<void> {
    const state = store.getState();
    if (state === storedState) return;
    await storage.setItem(key, JSON.stringify({ formatVersion, state }));
    storedState = state;
  }

  return {
    ...store,
    saveState(changes) {
      setState(changes);
      return enqueueWrite(writeLatestState);
    },
  };
}
