import type { Services } from '@/lib/services/types';

import { MAX_IMAGE_COUNT } from '../schema';
import { JSON_LIST } from '../tables/sql';
import type { ArchiveRecord } from './types';

interface QueuedRecord extends Pick<ArchiveRecord, 'id' | 'kind'> {
  revision: number;
}

/** Lists the records and tombstones that wait for a push, in id order. */
export function listQueuedRecords(services: Services): Promise<QueuedRecord[]> {
  return services.database.query<QueuedRecord>(
    "SELECT id, kind, revision FROM records WHERE syncState = 'queued' ORDER BY id",
  );
}

/**
 * Takes pushed records off the queue, unless their revision has changed since they were read. A
 * memory whose image count is out of range becomes `conflict`.
 */
export async function markRecordsSynced(
  services: Services,
  records: Pick<QueuedRecord, 'id' | 'revision'>[],
): Promise<void> {
  const rows = await services.database.query(
    `UPDATE records SET hasCloudCopy = 1, syncState = CASE
       WHEN revision <> value ->> 1 THEN syncState
       WHEN (SELECT imageCount FROM memories WHERE memories.id = records.id)
         NOT BETWEEN 1 AND ${MAX_IMAGE_COUNT} THEN 'conflict'
       ELSE 'synced' END
     FROM json_each(?) WHERE records.id = value ->> 0 AND NOT isExample
     RETURNING id`,
    [JSON.stringify(records.map(({ id, revision }) => [id, revision]))],
  );
  if (rows.length > 0) services.archiveChanges.emit();
}

/** Queues pushed records again: those with the given ids, or all of them. */
export async function queueRecords(services: Services, ids?: string[]): Promise<void> {
  const rows = await services.database.query(
    `UPDATE records SET syncState = 'queued'
     WHERE syncState IN ('synced', 'conflict') ${ids ? `AND id IN ${JSON_LIST}` : ''}
     RETURNING 1`,
    ids ? [JSON.stringify(ids)] : [],
  );
  if (rows.length > 0) services.archiveChanges.emit();
}
