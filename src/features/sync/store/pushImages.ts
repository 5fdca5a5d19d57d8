import { countBy } from 'es-toolkit/array/countBy';
import type { LimitFunction } from 'p-limit';

import { isTombstone } from '@/features/memories/records/isTombstone';

import { getFinalName, isTemporaryName } from '../drive/cloudFiles';
import type { CloudDrive, CloudFile } from '../drive/types';
import { throwIfFatal } from '../SyncError';
import { mapConcurrently } from '../utils/mapConcurrently';
import { getImageDirectory, getImageName, getImagePath, parseImageName } from './cloudLayout';
import type { RecordsById } from './mergeSyncRecords';
import type { Shard, SyncFile } from './types';

export interface ImagePush {
  shard: Shard;
  files: SyncFile[];
  /** Shared by the shards that are pushed concurrently. */
  limitUploads: LimitFunction;
  onFilesUploaded?: (memoryId: string) => void;
}

function hasTombstone(records: RecordsById, imageName: string): boolean {
  const ids = parseImageName(imageName);
  const memory = ids && records.get(ids.memoryId);
  if (memory?.kind !== 'memory' || !ids) return false;
  return isTombstone(memory) || isTombstone(memory.images[ids.imageId] ?? {});
}

/** Deletes images that have a tombstone and failed uploads' temporary files. Returns the rest. */
async function deleteObsoleteImages(
  drive: CloudDrive,
  { shard, files }: ImagePush,
  records: RecordsById,
): Promise<Set<string>> {
  const directory = getImageDirectory(shard);
  const cloudFiles = await drive.listFiles(directory);
  const cloudNames = new Set(cloudFiles.map(({ name }) => name));
  const filesByName = new Map(files.map((file) => [getImageName(file), file]));

  function isObsolete({ name, byteCount }: CloudFile): boolean {
    if (hasTombstone(records, getFinalName(name))) return true;
    // Anything else is deleted only if this device is able to replace it.
    const file = filesByName.get(getFinalName(name));
    if (!file) return false;
    return isTemporaryName(name) || (byteCount !== null && byteCount < file.byteCount);
  }

  await mapConcurrently(cloudFiles.filter(isObsolete), async ({ name }) => {
    await drive.deleteFile(`${directory}/${name}`);
    cloudNames.delete(name);
  });
  return cloudNames;
}

/** Brings a shard's images in line with its merged `records`. Returns the errors by memory id. */
export async function pushImages(
  drive: CloudDrive,
  push: ImagePush,
  records: RecordsById,
): Promise<Map<string, unknown>> {
  const cloudNames = await deleteObsoleteImages(drive, push, records);
  const liveFiles = push.files.filter((file) => !hasTombstone(records, getImageName(file)));
  const pendingFileCounts = countBy(liveFiles, ({ memoryId }) => memoryId);
  const uploadErrors = new Map<string, unknown>();

  async function uploadImage(file: SyncFile): Promise<void> {
    const path = getImagePath(file);
    const isListed = cloudNames.has(getImageName(file));
    if (!isListed) await drive.uploadFile(path, file.localPath, file.byteCount);
    await drive.waitForUpload(path);
  }

  await mapConcurrently(liveFiles, async (file) => {
    const { memoryId } = file;
    try {
      await push.limitUploads(() => uploadImage(file));
      pendingFileCounts[memoryId] -= 1;
      if (pendingFileCounts[memoryId] === 0) push.onFilesUploaded?.(memoryId);
    } catch (error) {
      throwIfFatal(error);
      uploadErrors.set(memoryId, error);
    }
  });
  return uploadErrors;
}
