import type { Tombstone } from '@/features/memories/records/types';
import type { StoredPath } from '@/lib/services/fileStorage';

import type { SyncRecord, SyncStatus } from '../types';

/** `00` to `63` for memories, and `labels` for every other record. */
export type Shard = string;

export interface ShardCursor {
  /** The snapshots whose records this device has applied. */
  appliedNames: string[];
  /** The snapshot that a push has written or kept since then. */
  keptName: string | null;
}

export type SyncCursor = Partial<Record<Shard, ShardCursor>>;

/** The original of one image. */
export interface SyncFile {
  memoryId: string;
  imageId: string;
  byteCount: number;
  localPath: StoredPath;
}

export interface PullPage {
  /** May hold several versions of one record. */
  records: SyncRecord[];
  /** The shard's cursor once `records` are applied. */
  appliedNames: string[];
  /** One for each listed snapshot that could not be read whole. */
  errors: unknown[];
}

export interface PullResult {
  /** Shards whose listing differs from the cursor. The engine pushes all their records again. */
  changedShards: Shard[];
  /** True if the listing holds a snapshot that the cursor names. */
  hasKnownSnapshot: boolean;
  /** Reads the snapshots of `shard` that the cursor does not name as applied. */
  readPage(shard: Shard): Promise<PullPage>;
}

export interface PushResult {
  keptNames: Map<Shard, string>;
  /** By memory id: the records that were left out because one of their files failed. */
  uploadErrors: Map<string, unknown>;
}

export interface SyncStore {
  /** Returns `unavailable` or `upToDate`, without a request. The engine adds the other states. */
  getStatus(): Promise<SyncStatus>;
  /** Resolves once the cloud holds the merged records and their files. */
  pushRecords(
    records: SyncRecord[],
    files: SyncFile[],
    onFilesUploaded?: (memoryId: string) => void,
  ): Promise<PushResult>;
  pullChanges(cursor: SyncCursor): Promise<PullResult>;
  /** Pushes one tombstone, which removes the record's text and images from the cloud. */
  deleteRecord(tombstone: Tombstone): Promise<PushResult>;
  /** Writes the image to `file.localPath`. */
  downloadFile(file: SyncFile): Promise<void>;
}
