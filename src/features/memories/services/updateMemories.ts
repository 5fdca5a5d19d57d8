import { isEqual } from 'es-toolkit/predicate/isEqual';
import { mapValues } from 'es-toolkit/object/mapValues';
import { pickBy } from 'es-toolkit/object/pickBy';
import { union } from 'es-toolkit/array/union';

import type { Services } from '@/lib/services/types';

import { convertDetails, LABEL_LIST_FIELDS } from '../records/memoryRecords';
import { readMemoryRecords, readRecords } from '../records/readRecords';
import type { MemoryRecord, MemoryValues } from '../records/types';
import { updateFields } from '../records/updateFields';
import {
  deleteRecords,
  updateRecords,
  writeArchive,
  type ArchiveWriter,
} from '../records/writeArchive';
import type { BulkChange } from '../types';

type MemoryFields = MemoryRecord['fields'];

interface BulkEdit {
  fieldsById: Map<string, { before: MemoryFields; after: MemoryFields }>;
  createdLabelIds: string[];
}

function addValues(record: MemoryRecord, values: Partial<MemoryValues>, now: number): MemoryRecord {
  const combinedValues = { ...values };
  for (const name of LABEL_LIST_FIELDS) {
    if (values[name]) combinedValues[name] = union(record.fields[name].value, values[name]);
  }
  return updateFields(record, combinedValues, now);
}

async function applyBulkChange(
  writer: ArchiveWriter,
  ids: string[],
  change: BulkChange,
): Promise<BulkEdit> {
  const values = await convertDetails(writer, change, false);
  const edit: BulkEdit = { fieldsById: new Map(), createdLabelIds: [...writer.writtenIds] };
  await updateRecords(writer, await readMemoryRecords(writer.transaction, ids), (record) => {
    const updated = addValues(record, values, writer.now);
    edit.fieldsById.set(record.id, { before: record.fields, after: updated.fields });
    return updated;
  });
  return edit;
}

async function deleteUnusedLabels(writer: ArchiveWriter, labelIds: string[]): Promise<void> {
  const rows = await writer.transaction.query<{ id: string }>(
    `SELECT value AS id FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM labelReferences WHERE labelId = value)`,
    [JSON.stringify(labelIds)],
  );
  const unusedIds = rows.map(({ id }) => id);
  await deleteRecords(writer, await readRecords(writer.transaction, unusedIds));
}

async function revertBulkEdit(writer: ArchiveWriter, edit: BulkEdit): Promise<void> {
  const memories = await readMemoryRecords(writer.transaction, [...edit.fieldsById.keys()]);
  await updateRecords(writer, memories, (record) => {
    const versions = edit.fieldsById.get(record.id);
    if (!versions) return record;
    const fields = pickBy(
      versions.before,
      (field, name) =>
        field !== versions.after[name] && isEqual(record.fields[name], versions.after[name]),
    );
    const values = mapValues(fields, (field) => field?.value) as Partial<MemoryValues>;
    return updateFields(record, values, writer.now);
  });
  await deleteUnusedLabels(writer, edit.createdLabelIds);
}

/**
 * Applies `change` to many memories in one transaction. Resolves with a function that undoes it,
 * except in fields that have changed again since, and removes the labels that it created.
 */
export async function updateMemories(
  services: Services,
  ids: string[],
  change: BulkChange,
): Promise<() => Promise<void>> {
  const edit = await writeArchive(services, (writer) => applyBulkChange(writer, ids, change));
  return () => writeArchive(services, (writer) => revertBulkEdit(writer, edit));
}
