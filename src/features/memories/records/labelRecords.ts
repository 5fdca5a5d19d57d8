import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { SqlExecutor } from '@/lib/database/types';
import { memoryStrings } from '@/shared/strings/memories';
import { UserFacingError } from '@/shared/utils/errors';

import { findLabelsByName, readLabel } from '../tables/labelQueries';
import { listAliasIds } from '../tables/labelRows';
import type { LabelKind, LabelSummary } from '../types';
import { cleanName, getNameKey } from '../utils/labelNames';
import { validateLabelName } from '../utils/validateLabelName';
import { readRecords } from './readRecords';
import type { LabelRecord, StoredRecord } from './types';
import { createFields } from './updateFields';
import { addRecords, type ArchiveWriter } from './writeArchive';

export function assertValidLabelName(kind: LabelKind, name: string): void {
  const message = validateLabelName(kind, name);
  if (message) throw new UserFacingError(`${kind} name has invalid length ${name.length}`, message);
}

/** Rejects when the label has been deleted. */
export async function readLiveLabel(
  executor: SqlExecutor,
  kind: LabelKind,
  id: string,
): Promise<LabelSummary> {
  const label = await readLabel(executor, kind, id);
  if (label) return label;
  throw new UserFacingError(`${kind} ${id} is deleted or unknown`, memoryStrings.labelDeleted);
}

/** Reads every record that resolves to the label `resolvedId`. */
export async function readLabelRecords(
  executor: SqlExecutor,
  kind: LabelKind,
  resolvedId: string,
): Promise<StoredRecord<LabelRecord>[]> {
  const ids = await listAliasIds(executor, kind, [resolvedId]);
  return (await readRecords(executor, ids)) as StoredRecord<LabelRecord>[];
}

/**
 * Returns one id for each distinct name, in order, and creates the labels that do not exist.
 * Those created for the example belong to it.
 */
export async function findOrCreateLabels(
  writer: ArchiveWriter,
  kind: LabelKind,
  names: string[],
  isExample: boolean,
): Promise<string[]> {
  const uniqueNames = uniqBy(names.map(cleanName), getNameKey);
  const labels = await findLabelsByName(writer.transaction, kind, uniqueNames, isExample);
  const ids = labels.map((label) => label?.id ?? writer.createId());
  const records = uniqueNames.map((name, index): LabelRecord => ({
    kind,
    id: ids[index],
    createdAt: writer.now,
    fields: createFields({ name, mergedIntoId: null }, writer.now),
  }));
  await addRecords(
    writer,
    records.filter((_record, index) => !labels[index]),
    isExample,
  );
  return ids;
}
