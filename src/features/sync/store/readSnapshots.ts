import { assertTextSize } from '../drive/cloudFiles';
import type { CloudDrive, CloudFile } from '../drive/types';
import { getFailureReason, SyncError, throwIfFatal } from '../SyncError';
import type { SyncRecord } from '../types';
import { mapConcurrently } from '../utils/mapConcurrently';
import { getSnapshotPath, isSnapshotOfShard } from './cloudLayout';
import { parseSnapshot } from './snapshotFormat';
import type { Shard } from './types';

interface Snapshot {
  name: string;
  records: SyncRecord[];
  /** Null only if `records` is the whole content of the file. */
  error: unknown;
}

function createCorruptError(path: string, cause?: unknown): SyncError {
  return new SyncError('corruptSnapshot', `${path} is not a valid snapshot`, {
    cause,
    detail: path,
  });
}

// On Android, a response whose connection drops resolves with the part of the body that arrived.
function assertCompleteText(text: string, { name, byteCount }: CloudFile): void {
  const receivedByteCount = new TextEncoder().encode(text).length;
  if (receivedByteCount >= (byteCount ?? 0)) return;
  throw new SyncError(
    'serverError',
    `receivedByteCount of ${name} is ${receivedByteCount}; expected ${byteCount}`,
  );
}

async function readSnapshot(drive: CloudDrive, shard: Shard, file: CloudFile): Promise<Snapshot> {
  const { name } = file;
  const path = getSnapshotPath(name);
  try {
    assertTextSize(file.byteCount ?? 0);
    const text = await drive.readFile(path);
    const { records, isCorrupt } = parseSnapshot(text, shard);
    if (isCorrupt) assertCompleteText(text, file);
    return { name, records, error: isCorrupt ? createCorruptError(path) : null };
  } catch (error) {
    throwIfFatal(error);
    const isOversized = getFailureReason(error) === 'corruptSnapshot';
    return { name, records: [], error: isOversized ? createCorruptError(path, error) : error };
  }
}

/** Reads those of `files` that are snapshots of `shard`. An unreadable one has an `error`. */
export function readSnapshots(
  drive: CloudDrive,
  shard: Shard,
  files: CloudFile[],
): Promise<Snapshot[]> {
  const snapshotFiles = files.filter(({ name }) => isSnapshotOfShard(name, shard));
  return mapConcurrently(snapshotFiles, (file) => readSnapshot(drive, shard, file));
}
