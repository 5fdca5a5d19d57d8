import { sortBy } from 'es-toolkit/array/sortBy';

import { getFinalName, isTemporaryName } from '../drive/cloudFiles';
import type { CloudDrive } from '../drive/types';
import type { SyncRecord } from '../types';
import { mapConcurrently } from '../utils/mapConcurrently';
import {
  getSnapshotName,
  getSnapshotPath,
  isSnapshotOfShard,
  LABEL_SHARD,
  RECORDS_DIRECTORY,
} from './cloudLayout';
import { areRecordsEqual, mergeSyncRecords } from './mergeSyncRecords';
import { pushImages, type ImagePush } from './pushImages';
import { readSnapshots } from './readSnapshots';
import { serializeSnapshot } from './snapshotFormat';

interface ShardPush extends ImagePush {
  records: SyncRecord[];
  createId(): string;
}

interface ShardPushResult {
  /** Null if the shard has no record to keep. */
  keptName: string | null;
  uploadErrors: Map<string, unknown>;
}

async function deleteSnapshotFiles(drive: CloudDrive, files: { name: string }[]): Promise<void> {
  await mapConcurrently(files, ({ name }) => drive.deleteFile(getSnapshotPath(name)));
}

/**
 * Merges `push.records` into one shard. A snapshot is deleted only after it was read whole and a
 * snapshot with all of its content is uploaded, so concurrent pushes need no lock.
 */
export async function pushShard(drive: CloudDrive, push: ShardPush): Promise<ShardPushResult> {
  const { shard } = push;
  const files = await drive.listFiles(RECORDS_DIRECTORY);
  const snapshots = await readSnapshots(drive, shard, files);
  const cloudRecords = snapshots.flatMap(({ records }) => records);
  let mergedRecords = mergeSyncRecords([...cloudRecords, ...push.records]);

  const uploadErrors =
    shard === LABEL_SHARD
      ? new Map<string, unknown>()
      : await pushImages(drive, push, mergedRecords);
  if (uploadErrors.size > 0) {
    const uploadedRecords = push.records.filter(({ id }) => !uploadErrors.has(id));
    mergedRecords = mergeSyncRecords([...cloudRecords, ...uploadedRecords]);
  }
  if (mergedRecords.size === 0) return { keptName: null, uploadErrors };

  // An interrupted write can hold deleted text. A write that is still running fails and is retried.
  const temporaryFiles = files.filter(
    ({ name }) => isTemporaryName(name) && isSnapshotOfShard(getFinalName(name), shard),
  );
  await deleteSnapshotFiles(drive, temporaryFiles);

  const wholeSnapshots = sortBy(snapshots, ['name']).filter(({ error }) => error === null);
  const equalSnapshot = wholeSnapshots.find(({ records }) =>
    areRecordsEqual(records, mergedRecords),
  );
  const keptName = equalSnapshot?.name ?? getSnapshotName(shard, push.createId());
  const keptPath = getSnapshotPath(keptName);
  if (!equalSnapshot)
    await drive.writeFile(keptPath, serializeSnapshot([...mergedRecords.values()]));
  await drive.waitForUpload(keptPath);

  const replacedSnapshots = wholeSnapshots.filter(({ name }) => name !== keptName);
  await deleteSnapshotFiles(drive, replacedSnapshots);
  return { keptName, uploadErrors };
}
