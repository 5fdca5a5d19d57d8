import type { LimitFunction } from 'p-limit';
import type { z } from 'zod';

import type { MemoryDetails } from '@/features/memories/types';
import type { PersistedStore } from '@/lib/persistedStore';
import type { Services } from '@/lib/services/types';

import type { draftSchema, draftStateSchema, PICKER_FIELDS } from './schema';

export type Draft = z.infer<typeof draftSchema>;
export type DraftState = z.infer<typeof draftStateSchema>;

export interface DraftStore extends PersistedStore<DraftState> {
  /** By draft id: runs the operations that create or delete files one at a time. */
  taskQueues: Map<string, LimitFunction>;
  /** By image id. A detection whose entry has been removed does not apply its result. */
  pendingDetections: Map<string, Promise<void>>;
  /** The launch recovery, which runs once in a process. */
  recovery?: Promise<unknown>;
}

export interface DraftServices extends Services {
  drafts: DraftStore;
}

export interface ImportFailure {
  fileName: string | null;
  error: unknown;
}

export interface ImportResult {
  addedCount: number;
  failures: ImportFailure[];
  /** Photos that were left out because the draft was full. */
  overLimitCount: number;
}

export type PickerField = (typeof PICKER_FIELDS)[number];

/** The fields of MemoryDetails that hold names of labels. */
export type LabelField = Exclude<PickerField, 'memoryDate'>;

export type DetailErrors = Partial<Record<keyof MemoryDetails, string>>;
