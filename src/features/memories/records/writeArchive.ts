import { deleteOutdatedCopies } from '@/features/images/services/deleteImageFiles';
import type { SqlExecutor } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';

import type { ObsoleteFiles } from '../tables/imageRows';
import { storeRecords } from '../tables/storeRecords';
import { isTombstone } from './isTombstone';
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

/** Until a checkpoint, the database file and its write-ahead log keep the pages of deleted text. */
async function eraseDeletedPages({ database }: Services): Promise<void> {
  await database.query('PRAGMA wal_checkpoint(TRUNCATE)');
}

// The write has succeeded. Orphan removal and the next checkpoint finish the clean-up.
function reportCleanUpFailure(error: unknown): void {
  console.warn('Clean-up after a committed write failed', error);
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
  let hasDeletion = false;
  const result = await services.database.runTransaction((transaction) =>
    work({
      transaction,
      now: services.getCurrentTime(),
      writtenIds,
      createId: () => services.createId(),
      async writeChanges(changes) {
        if (changes.length > 0) writes.push(await storeRecords(transaction, changes));
        for (const { record } of changes) writtenIds.add(record.id);
        hasDeletion ||= changes.some(({ record }) => isTombstone(record));
      },
      markChanged() {
        hasLocalChange = true;
      },
    }),
  );
  if (hasLocalChange || writes.length > 0) services.archiveChanges.emit();

  await deleteObsoleteFiles(services, writes).catch(reportCleanUpFailure);
  if (hasDeletion) await eraseDeletedPages(services).catch(reportCleanUpFailure);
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
