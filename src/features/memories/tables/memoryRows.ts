import type { SqlExecutor } from '@/lib/database/types';

import { getRecognizedText, listLiveImages } from '../records/recordImages';
import type { MemoryRecord, RecordChange } from '../records/types';
import { unindexMemories } from '../search/searchIndex';
import { getCoverImage } from '../utils/getCoverImage';
import { getLocalDate } from '../utils/memoryDate';
import { buildUpsertClause, insertRows, JSON_LIST } from './sql';

export interface WrittenMemory extends RecordChange<MemoryRecord> {
  rowId: number;
  recognizedText: string;
}

interface MemoryRow {
  recognizedText: string;
  [column: string]: string | number | boolean | null;
}

// createdDate is left out, so that an edit in another time zone does not move an undated memory.
const UPSERT_CLAUSE = buildUpsertClause([
  'title',
  'memoryDate',
  'treasured',
  'createdAt',
  'updatedAt',
  'imageCount',
  'coverImageId',
  'isTextEdited',
  'notes',
  'recognizedText',
]);

function createMemoryRow({ record, isExample }: RecordChange<MemoryRecord>): MemoryRow {
  const { id, createdAt, fields } = record;
  const images = listLiveImages(record);
  return {
    id,
    title: fields.title.value,
    memoryDate: fields.memoryDate.value,
    treasured: fields.treasured.value,
    isExample,
    createdAt,
    updatedAt: Math.max(...Object.values(fields).map(({ updatedAt }) => updatedAt)),
    createdDate: getLocalDate(createdAt),
    imageCount: images.length,
    coverImageId: getCoverImage(images)?.id ?? null,
    isTextEdited: fields.editedText.value !== null,
    notes: fields.notes.value,
    recognizedText: getRecognizedText(record, images),
  };
}

export async function writeMemoryRows(
  transaction: SqlExecutor,
  changes: RecordChange<MemoryRecord>[],
): Promise<WrittenMemory[]> {
  const rows = changes.map(createMemoryRow);
  const keys = await insertRows<{ id: string; rowId: number }>(
    transaction,
    'memories',
    rows,
    `${UPSERT_CLAUSE} RETURNING id, rowId`,
  );
  const rowIdsById = Object.fromEntries(keys.map(({ id, rowId }) => [id, rowId]));
  return changes.map((change, index) => ({
    ...change,
    rowId: rowIdsById[change.record.id],
    recognizedText: rows[index].recognizedText,
  }));
}

/** Deletes memories with their links and search entries. */
export async function deleteMemoryRows(transaction: SqlExecutor, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const rows = await transaction.query<{ rowId: number }>(
    `DELETE FROM memories WHERE id IN ${JSON_LIST} RETURNING rowId`,
    [JSON.stringify(ids)],
  );
  await unindexMemories(
    transaction,
    rows.map(({ rowId }) => rowId),
  );
}
