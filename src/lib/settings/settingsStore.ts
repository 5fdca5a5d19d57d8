import { z } from 'zod';

import {
  loadPersistedStore,
  type KeyValueStorage,
  type PersistedStore,
} from '@/lib/persistedStore';

export const MIN_MONTAGE_SECONDS = 2;
export const MAX_MONTAGE_SECONDS = 10;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  syncEnabled: z.boolean().default(true),
  montageSeconds: z.int().min(MIN_MONTAGE_SECONDS).max(MAX_MONTAGE_SECONDS).default(4),
  /** The field timestamp of `montageSeconds`, the only setting that syncs. */
  montageSecondsUpdatedAt: z.number().default(0),
  exampleOffered: z.boolean().default(false),
  appearance: z.enum(APPEARANCES).default('system'),
  /** Newest first. */
  recentSearches: z.array(z.object({ query: z.string(), searchedAt: z.number() })).default([]),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SettingsStore = PersistedStore<Settings>;

export function loadSettingsStore(storage: KeyValueStorage): Promise<SettingsStore> {
  return loadPersistedStore(storage, {
    key: 'settings',
    formatVersion: 1,
    schema: settingsSchema,
    initialState: settingsSchema.parse({}),
  });
}
