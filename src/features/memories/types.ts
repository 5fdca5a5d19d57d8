import type { z } from 'zod';

import type { labelKindSchema } from './records/schema';
import type { memoryDetailsSchema, memoryImageSchema, memoryQuerySchema } from './schema';

export type LabelKind = z.infer<typeof labelKindSchema>;
export type PersonDirection = 'sender' | 'recipient';
type OcrStatus = 'pending' | 'done' | 'failed' | 'none';
export type SyncState = 'local' | 'queued' | 'synced' | 'conflict';

/** A person, a tag or an occasion. */
export interface Label {
  id: string;
  name: string;
}

export interface LabelSummary extends Label {
  memoryCount: number;
  isExample: boolean;
}

export type MemoryDetails = z.infer<typeof memoryDetailsSchema>;
export type MemoryImage = z.infer<typeof memoryImageSchema>;
export type MemoryQuery = z.infer<typeof memoryQuerySchema>;

/** A change to many memories. People and tags are added; the other values are set. */
export type BulkChange = Partial<Omit<MemoryDetails, 'title' | 'notes'>>;

export interface SavedImage extends MemoryImage {
  /** False while the original has not arrived from the cloud. */
  hasOriginal: boolean;
}

/** What the user can edit. `images` are in display order. */
export interface MemoryContent {
  details: MemoryDetails;
  images: MemoryImage[];
}

/** One item of a list. */
export interface MemorySummary {
  id: string;
  title: string;
  occasion: Label | null;
  memoryDate: string | null;
  treasured: boolean;
  isExample: boolean;
  createdAt: number;
  imageCount: number;
  /** Null only when merged deletions have left the memory without images. */
  cover: SavedImage | null;
}

export interface Memory extends MemorySummary {
  senders: Label[];
  recipients: Label[];
  tags: Label[];
  notes: string;
  images: SavedImage[];
  /** The user's edited text if there is one, otherwise the images' text in role order. */
  recognizedText: string;
  isTextEdited: boolean;
  ocrStatus: OcrStatus;
  syncState: SyncState;
}

export interface MemoryCounts {
  memoryCount: number;
  imageCount: number;
}
