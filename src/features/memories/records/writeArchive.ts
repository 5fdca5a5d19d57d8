import { deleteOutdatedCopies } from '@/features/images/services/deleteImageFiles';
import type { SqlExecutor } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';

import type { ObsoleteFiles } from '../tables/imageRows';
import { storeRecords } from '../tables/storeRecords';
import { purgeDeletedFiles } from './purgeDeletedFiles';
import type { ArchiveRecord, RecordChange, StoredRecord } from './types';

export interface ArchiveWriter {
  transaction: SqlExecutor;
  /** The time of this write. */
  now: number;
  /** The ids of the records that this write has stored so far. */
  writtenIds: ReadonlySet<string>;
  createId(): string;
  writeChanges(changes: RecordChange[]): Promise<void>;
  /** Reports a change to local columns, which belong to no record. */
  markChanged(): void;
}

async function deleteObsoleteFiles(services: Services, writes: ObsoleteFiles[]): Promise<void> {
  const editedImages = writes.flatMap((write) => write.editedImages);
  if (editedImages.length > 0) await deleteOutdatedCopies(services, editedImages);
  if (writes.some((write) => write.hasDeletedImages)) await purgeDeletedFiles(services);
}

/**
 * Runs `work` in one transaction. If it changed anything, emits one change event after the commit
 * and then deletes the files that it made obsolete.
 */
export async function writeArchive<Result>(
  services: Services,
  work: (writer: ArchiveWriter) => Promise<Result>,
): Promise<Result> {
  const writes: ObsoleteFiles[] = [];
  const writtenIds = new Set<string>();
  let hasLocalChange = false;
  const result = await services.database.runTransaction((transaction) =>
    work({
      transaction,
      now: services.getCurrentTime(),
      writtenIds,
      createId: () => services.createId(),
      async writeChanges(changes) {
        if (changes.length > 0) writes.push(await storeRecords(transaction, changes));
        for (const { record } of changes) writtenIds.add(record.id);
      },
      markChanged() {
        hasLocalChange = true;
      },
    }),
  );
  if (hasLocalChange || writes.length > 0) services.archiveChanges.emit();

  // The write has succeeded, and orphan removal deletes any remaining file at the next launch.
  await deleteObsoleteFiles(services, writes).catch((error: unknown) =>
    console.warn('Deleting obsolete files failed', error),
  );
  return result;
}

/** Stores records that were made on this device, and queues them unless they are the example's. */
export function addRecords(
  writer: ArchiveWriter,
  records: ArchiveRecord[],
  isExample: boolean,
): Promise<void> {
  const syncState = isExample ? 'local' : 'queued';
  return writer.writeChanges(
    records.map((record) => ({
      record,
      previous: null,
      syncState,
      hasCloudCopy: false,
      isExample,
    })),
  );
}

/** Stores and queues each record for which `update` returns another object. */
export function updateRecords<Content extends ArchiveRecord>(
  writer: ArchiveWriter,
  storedRecords: StoredRecord<Content>[],
  update: (record: Content) => ArchiveRecord,
): Promise<void> {
  const changes = storedRecords.map(({ record, hasCloudCopy, isExample }): RecordChange => ({
    record: update(record),
    previous: record,
    syncState: isExample ? 'local' : 'queued',
    hasCloudCopy,
    isExample,
  }));
  return writer.writeChanges(changes.filter(({ record, previous }) => record !== previous));
}

/** Replaces each record with a tombstone. */
export function deleteRecords(writer: ArchiveWriter, storedRecords: StoredRecord[]): Promise<void> {
  return updateRecords(writer, storedRecords, ({ kind, id }) => ({
    kind,
    id,
    deletedAt: writer.now,
  }));
}
