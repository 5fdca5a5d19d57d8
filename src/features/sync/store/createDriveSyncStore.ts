import { groupBy } from 'es-toolkit/array/groupBy';
import pLimit from 'p-limit';

import type { CloudDrive } from '../drive/types';
import { MAX_CONCURRENCY } from '../utils/mapConcurrently';
import { getImagePath, getShard } from './cloudLayout';
import { pullChanges } from './pullChanges';
import { pushShard } from './pushShard';
import type { PushResult, SyncStore } from './types';

/** Stores records as immutable snapshots, one shard a file, on any CloudDrive. */
export function createDriveSyncStore(drive: CloudDrive, createId: () => string): SyncStore {
  const limitUploads = pLimit(MAX_CONCURRENCY);

  const pushRecords: SyncStore['pushRecords'] = async (allRecords, allFiles, onFilesUploaded) => {
    const result: PushResult = { keptNames: new Map(), uploadErrors: new Map() };
    const filesByShard = groupBy(allFiles, (file) =>
      getShard({ kind: 'memory', id: file.memoryId }),
    );

    for (const [shard, records] of Object.entries(groupBy(allRecords, getShard))) {
      const files = filesByShard[shard] ?? [];
      const push = { shard, records, files, createId, limitUploads, onFilesUploaded };
      const { keptName, uploadErrors } = await pushShard(drive, push);
      if (keptName !== null) result.keptNames.set(shard, keptName);
      uploadErrors.forEach((error, memoryId) => result.uploadErrors.set(memoryId, error));
    }
    return result;
  };

  return {
    getStatus: async () =>
      (await drive.isSignedIn())
        ? { state: 'upToDate' }
        : { state: 'unavailable', reason: 'noAccount' },
    pushRecords,
    pullChanges: (cursor) => pullChanges(drive, cursor),
    deleteRecord: (tombstone) => pushRecords([tombstone], []),
    downloadFile: async (file) => {
      await drive.downloadFile(getImagePath(file), file.localPath, file.byteCount);
    },
  };
}
