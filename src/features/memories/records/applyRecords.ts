import type { SqlExecutor } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';

import { MAX_IMAGE_COUNT } from '../schema';
import { JSON_LIST } from '../tables/sql';
import { mergeRecords } from './mergeRecords';
import { setOriginalsPresent } from './originals';
import { readRecords } from './readRecords';
import { listLiveImages } from './recordImages';
import type { ArchiveRecord, RecordChange, StoredRecord } from './types';
import { writeArchive } from './writeArchive';

interface ApplyOptions {
  /** Whatever a backup changes is queued for sync. A record from the cloud is already there. */
  source: 'cloud' | 'backup';
  /** Images whose originals are already stored. Any other new image is a placeholder. */
  presentImageIds?: string[];
  /** Runs in the same transaction, for example to store a cursor. */
  onApplied?: (transaction: SqlExecutor) => Promise<void>;
}

function mergeVersions(records: ArchiveRecord[]): ArchiveRecord[] {
  const recordsById = new Map<string, ArchiveRecord>();
  for (const record of records) {
    const other = recordsById.get(record.id);
    recordsById.set(record.id, other ? mergeRecords(other, record) : record);
  }
  return [...recordsById.values()];
}

function hasImageCountConflict(record: ArchiveRecord): boolean {
  if (!('images' in record)) return false;
  const imageCount = listLiveImages(record).length;
  return imageCount === 0 || imageCount > MAX_IMAGE_COUNT;
}

/** Returns null when `incoming` adds nothing to the stored record. */
function createChange(
  incoming: ArchiveRecord,
  stored: StoredRecord | undefined,
  isFromCloud: boolean,
): RecordChange | null {
  if (stored?.isExample) return null;
  const previous = stored?.record ?? null;
  const record = previous ? mergeRecords(previous, incoming) : incoming;
  if (record === previous) return null;

  // A queued record stays queued, because its originals may not have been uploaded.
  const isInCloud =
    isFromCloud && stored?.syncState !== 'queued' && mergeRecords(incoming, record) === incoming;
  const pushedState = hasImageCountConflict(record) ? 'conflict' : 'synced';
  return {
    record,
    previous,
    syncState: isInCloud ? pushedState : 'queued',
    hasCloudCopy: isFromCloud || Boolean(stored?.hasCloudCopy),
    isExample: false,
  };
}

/** An original that only a backup could supply is probably missing from the cloud too. */
async function queueMemoriesWithPlaceholders(
  transaction: SqlExecutor,
  imageIds: string[],
): Promise<void> {
  await transaction.query(
    `UPDATE records SET syncState = 'queued'
     WHERE id IN (SELECT memoryId FROM images WHERE id IN ${JSON_LIST} AND hasOriginal = 0)`,
    [JSON.stringify(imageIds)],
  );
}

/**
 * Merges validated records into the archive in one transaction, and keeps their timestamps.
 * `records` may hold several versions of one record.
 */
export async function applyRecords(
  services: Services,
  records: ArchiveRecord[],
  { source, presentImageIds = [], onApplied }: ApplyOptions,
): Promise<void> {
  const incomingRecords = mergeVersions(records);
  await writeArchive(services, async (writer) => {
    const storedRecords = await readRecords(
      writer.transaction,
      incomingRecords.map(({ id }) => id),
    );
    const storedById = new Map(storedRecords.map((stored) => [stored.record.id, stored]));
    const changes = incomingRecords.flatMap(
      (record) => createChange(record, storedById.get(record.id), source === 'cloud') ?? [],
    );
    await writer.writeChanges(changes);
    if (source === 'backup')
      await queueMemoriesWithPlaceholders(writer.transaction, presentImageIds);
    if (await setOriginalsPresent(writer.transaction, presentImageIds)) writer.markChanged();
    await onApplied?.(writer.transaction);
  });
}
