import dayjs from 'dayjs';

import { deleteImageFiles } from '@/features/images/services/deleteImageFiles';
import type { Services } from '@/lib/services/types';

import { deleteRows } from '../tables/sql';

// A deletion is never confirmed once the cloud account is gone.
const MAX_RETENTION_DAYS = 30;

/**
 * Lists the deleted images whose files may still exist. While sync is on, those of a deleted memory
 * that is in the cloud are retained until the deletion has been pushed, for at most 30 days.
 */
export async function listDeletedImageIds(
  services: Services,
  state: 'retained' | 'purgeable',
): Promise<string[]> {
  const retentionStart = dayjs(services.getCurrentTime()).subtract(MAX_RETENTION_DAYS, 'day');
  const rows = await services.database.query<{ id: string }>(
    `SELECT id FROM deletedImages WHERE ${state === 'retained' ? '' : 'NOT'} EXISTS (
       SELECT 1 FROM records
       WHERE ? AND records.id = memoryId AND syncState = 'queued' AND hasCloudCopy AND deletedAt > ?)`,
    [Number(services.settings.getState().syncEnabled), retentionStart.valueOf()],
  );
  return rows.map(({ id }) => id);
}

/** Deletes the files of deleted images, except those that are retained for sync. */
export async function purgeDeletedFiles(services: Services): Promise<void> {
  const imageIds = await listDeletedImageIds(services, 'purgeable');
  await deleteImageFiles(services, imageIds);
  await deleteRows(services.database, 'deletedImages', 'id', imageIds);
}
