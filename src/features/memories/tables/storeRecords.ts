import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';

import type { SqlExecutor } from '@/lib/database/types';

import { isTombstone } from '../records/isTombstone';
import { listLiveImages } from '../records/recordImages';
import { labelKindSchema } from '../records/schema';
import type {
  LabelRecord,
  MemoryRecord,
  MemoryValues,
  RecordChange,
  Tombstone,
} from '../records/types';
import { indexLabelNames, indexMemories } from '../search/searchIndex';
import { writeImageRows, type ObsoleteFiles } from './imageRows';
import { listAliasIds, writeLabelRows } from './labelRows';
import {
  listReferringRowIds,
  readLabelNames,
  rebuildLinks,
  writeLabelReferences,
} from './linkRows';
import { deleteMemoryRows, writeMemoryRows, type WrittenMemory } from './memoryRows';
import { buildUpsertClause, insertRows } from './sql';

// Updates and merges reuse the objects of unchanged parts, so identity shows what to rewrite.
function hasFieldChange(
  { record, previous }: WrittenMemory,
  names: (keyof MemoryValues)[],
): boolean {
  return names.some((name) => record.fields[name] !== previous?.fields[name]);
}

function hasLinkChange(memory: WrittenMemory): boolean {
  return (
    hasFieldChange(memory, ['senderIds', 'recipientIds', 'tagIds', 'occasionId']) ||
    memory.record.createdAt !== memory.previous?.createdAt
  );
}

function hasTextChange(memory: WrittenMemory): boolean {
  return (
    hasFieldChange(memory, ['title', 'notes', 'editedText']) ||
    memory.record.images !== memory.previous?.images
  );
}

async function writeRecordRows(transaction: SqlExecutor, changes: RecordChange[]): Promise<void> {
  const [{ revision }] = await transaction.query<{ revision: number }>(
    'SELECT coalesce(max(revision), 0) + 1 AS revision FROM records',
  );
  const rows = changes.map(({ record, syncState, hasCloudCopy, isExample }) => ({
    id: record.id,
    kind: record.kind,
    revision,
    syncState,
    hasCloudCopy,
    isExample,
    deletedAt: isTombstone(record) ? record.deletedAt : null,
    json: record,
  }));
  const clause = buildUpsertClause(['revision', 'syncState', 'hasCloudCopy', 'deletedAt', 'json']);
  await insertRows(transaction, 'records', rows, clause);
  // The example never leaves the device, so it needs no tombstones.
  if (rows.some(({ isExample, deletedAt }) => isExample && deletedAt !== null)) {
    await transaction.query('DELETE FROM records WHERE isExample AND deletedAt IS NOT NULL');
  }
}

/** Returns the label ids that now resolve to another label, and those that may show a new name. */
async function writeLabels(
  transaction: SqlExecutor,
  changes: RecordChange[],
): Promise<{ relinkedIds: string[]; renamedIds: string[] }> {
  let relinkedIds: string[] = [];
  let renamedIds: string[] = [];
  for (const kind of labelKindSchema.options) {
    const labels = changes.filter(
      (change): change is RecordChange<LabelRecord | Tombstone> => change.record.kind === kind,
    );
    if (labels.length === 0) continue;
    const labelIds = labels.map(({ record }) => record.id);
    relinkedIds = relinkedIds.concat(await writeLabelRows(transaction, kind, labels));
    renamedIds = renamedIds.concat(await listAliasIds(transaction, kind, labelIds));
  }
  return { relinkedIds, renamedIds };
}

function writeImages(transaction: SqlExecutor, changes: RecordChange[]): Promise<ObsoleteFiles> {
  const imageChanges = changes.flatMap(({ record, previous }) => {
    const after = 'images' in record ? record : null;
    const before = previous && 'images' in previous ? previous : null;
    if (after?.images === before?.images) return [];
    return {
      memoryId: record.id,
      images: after ? listLiveImages(after) : [],
      previousImages: before ? listLiveImages(before) : [],
    };
  });
  return writeImageRows(transaction, imageChanges);
}

async function updateSearchIndex(
  transaction: SqlExecutor,
  memories: WrittenMemory[],
  relabeledRowIds: number[],
): Promise<void> {
  const rowIds = memories.map(({ rowId }) => rowId);
  const labelNames = await readLabelNames(transaction, union(rowIds, relabeledRowIds));
  await indexMemories(
    transaction,
    memories.map(({ rowId, record, recognizedText }) => ({
      rowId,
      title: record.fields.title.value,
      labelNames: labelNames[rowId],
      bodyText: `${record.fields.notes.value}\n${recognizedText}`,
    })),
  );
  await indexLabelNames(
    transaction,
    difference(relabeledRowIds, rowIds).map((rowId) => ({ rowId, labelNames: labelNames[rowId] })),
  );
}

/**
 * The one write path: stores the records, then updates the rows, links and search entries that
 * derive from them. The number of statements does not depend on the number of changes.
 */
export async function storeRecords(
  transaction: SqlExecutor,
  changes: RecordChange[],
): Promise<ObsoleteFiles> {
  await writeRecordRows(transaction, changes);
  const labels = await writeLabels(transaction, changes);

  const memories = await writeMemoryRows(
    transaction,
    changes.filter((change): change is RecordChange<MemoryRecord> => 'images' in change.record),
  );
  const obsoleteFiles = await writeImages(transaction, changes);
  const deletions = changes.filter(({ record }) => record.kind === 'memory' && isTombstone(record));
  await deleteMemoryRows(
    transaction,
    deletions.map(({ record }) => record.id),
  );

  const relinkedMemories = memories.filter(hasLinkChange);
  await writeLabelReferences(transaction, relinkedMemories);
  const relinkedRowIds = union(
    relinkedMemories.map(({ rowId }) => rowId),
    await listReferringRowIds(transaction, labels.relinkedIds),
  );
  await rebuildLinks(transaction, relinkedRowIds);

  const renamedRowIds = await listReferringRowIds(transaction, labels.renamedIds);
  await updateSearchIndex(
    transaction,
    memories.filter(hasTextChange),
    union(relinkedRowIds, renamedRowIds),
  );
  return obsoleteFiles;
}
