import type { z } from 'zod';

import type { Services } from '@/lib/services/types';
import type { Progress } from '@/shared/utils/progress';

import type { BackupServices } from './externalStorage';
import type {
  backupDocumentSchema,
  backupFileSchema,
  memoryDocumentSchema,
  recordsDocumentSchema,
} from './schema';

export type BackupDocument = z.infer<typeof backupDocumentSchema>;
export type BackupFile = z.infer<typeof backupFileSchema>;
export type MemoryDocument = z.infer<typeof memoryDocumentSchema>;
export type DocumentImage = MemoryDocument['images'][number];
export type SharedRecord = z.infer<typeof recordsDocumentSchema>['records'][number];

export type ServicesWithBackup = Services & BackupServices;

/** The top directory of a backup. */
export interface BackupRoot {
  uri: string;
  /** False where the provider reports opaque ids in place of names. */
  areNamesVisible: boolean;
}

/** What index.html shows of one memory. */
export interface IndexEntry extends Pick<MemoryDocument, 'details' | 'relativePath'> {
  id: string;
  createdAt: number;
  images: { role: DocumentImage['role']; originalName: string; displayedName: string }[];
}

/** `totalCount` is null while the total is unknown. */
export type TaskProgress = Progress | { completedCount: number; totalCount: null };

export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (progress: TaskProgress) => void;
}

type ProblemReason =
  | 'originalNotOnDevice'
  | 'writeFailed'
  | 'originalNotInBackup'
  | 'damagedDocument'
  | 'missingDocument'
  | 'missingDirectories';

export interface Problem {
  /** A memory's title, or the name of a file or directory. */
  name: string;
  reason: ProblemReason;
}

export interface BackupReport {
  /** Null when the backup is incomplete. */
  completedAt: number | null;
  memoryCount: number;
  problems: Problem[];
}

export interface RestoreSummary {
  memoryCount: number;
  imageCount: number;
  newMemoryCount: number;
  updatedMemoryCount: number;
  unchangedMemoryCount: number;
  /** The people, tags and occasions that are new or newer. */
  labelCount: number;
  deletedMemoryCount: number;
  deletedImageCount: number;
  problems: Problem[];
}

export interface RestoreReport {
  addedMemoryCount: number;
  updatedMemoryCount: number;
  problems: Problem[];
}
