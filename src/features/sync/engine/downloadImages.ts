import { storeOriginal } from '@/features/images/services/storeOriginal';
import {
  listMissingOriginals,
  markOriginalsPresent,
  type MissingOriginal,
} from '@/features/memories/records/originals';

import { throwIfFatal } from '../SyncError';
import { mapConcurrently } from '../utils/mapConcurrently';
import { getItemFailureStatus } from './failureStatus';
import type { SyncCycle } from './types';

/** After this long no download starts, so that the next cycle can push new changes first. */
const MAX_DURATION_MS = 60_000;
/** Each commit refreshes the open screens, so downloads are committed together. */
const COMMIT_INTERVAL_MS = 1000;

/** Returns false if the image failed and is backing off. */
async function downloadImage(cycle: SyncCycle, image: MissingOriginal): Promise<boolean> {
  const { services, store, backoff } = cycle;
  const file = { memoryId: image.memoryId, imageId: image.id, byteCount: image.original.byteCount };
  try {
    await storeOriginal(services, image, (localPath) => store.downloadFile({ ...file, localPath }));
    backoff.clearFailure(image.id);
    return true;
  } catch (error) {
    throwIfFatal(error);
    backoff.recordFailure(
      image.id,
      getItemFailureStatus(error, 'downloadFailed', image.memoryTitle),
    );
    return false;
  }
}

/** Downloads the originals of placeholder images. */
export async function downloadImages(cycle: SyncCycle): Promise<void> {
  const { services, backoff } = cycle;
  const images = (await listMissingOriginals(services)).filter(({ id }) => backoff.isDue(id));
  const startedAt = services.getCurrentTime();
  const uncommittedIds: string[] = [];
  let committedAt = startedAt;
  let completedCount = 0;

  async function commitDownloads(): Promise<void> {
    committedAt = services.getCurrentTime();
    if (uncommittedIds.length > 0) await markOriginalsPresent(services, uncommittedIds.splice(0));
  }

  await mapConcurrently(images, async (image) => {
    if (services.getCurrentTime() - startedAt >= MAX_DURATION_MS) return;
    const totalCount = images.length;
    cycle.updateState({ progress: { direction: 'download', completedCount, totalCount } });
    if (await downloadImage(cycle, image)) uncommittedIds.push(image.id);
    completedCount += 1;
    if (services.getCurrentTime() - committedAt >= COMMIT_INTERVAL_MS) await commitDownloads();
  }).finally(commitDownloads);
}
