import type { z } from 'zod';

import type { SyncState } from '../types';
import type {
  archiveRecordSchema,
  imageRecordSchema,
  imageTombstoneSchema,
  labelRecordSchema,
  memoryRecordSchema,
  tombstoneSchema,
} from './schema';

export interface Field<Value> {
  value: Value;
  updatedAt: number;
}

export type ImageRecord = z.infer<typeof imageRecordSchema>;
export type ImageTombstone = z.infer<typeof imageTombstoneSchema>;
export type MemoryRecord = z.infer<typeof memoryRecordSchema>;
export type LabelRecord = z.infer<typeof labelRecordSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
export type ArchiveRecord = z.infer<typeof archiveRecordSchema>;

export type FieldMap = Record<string, Field<unknown>>;
export type FieldValues<Fields extends FieldMap> = {
  [Name in keyof Fields]: Fields[Name]['value'];
};
export type MemoryValues = FieldValues<MemoryRecord['fields']>;

/** What this device knows about a record. None of it syncs. */
interface RecordState {
  /** `local` marks the example, and a built-in occasion that has never changed. */
  syncState: SyncState;
  /** True once any version of the record has been pushed or pulled. */
  hasCloudCopy: boolean;
  isExample: boolean;
}

export interface StoredRecord<Content = ArchiveRecord> extends RecordState {
  record: Content;
  /** Grows with every change to `record`. */
  revision: number;
}

/** A record to store, and the version that it replaces. */
export interface RecordChange<Content = ArchiveRecord> extends RecordState {
  record: Content;
  previous: Content | null;
}
