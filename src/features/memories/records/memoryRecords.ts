import { difference } from 'es-toolkit/array/difference';

import { memoryStrings } from '@/shared/strings/memories';
import { UserFacingError } from '@/shared/utils/errors';

import { MAX_IMAGE_COUNT } from '../schema';
import type { LabelKind, MemoryContent, MemoryDetails } from '../types';
import { cleanName } from '../utils/labelNames';
import { getLocalDate } from '../utils/memoryDate';
import { validateDetails } from '../utils/validateDetails';
import { findOrCreateLabels } from './labelRecords';
import { setOriginalsPresent } from './originals';
import { readRecords } from './readRecords';
import { createImageRecord } from './recordImages';
import type { MemoryRecord, MemoryValues, StoredRecord } from './types';
import { createFields, updateFields } from './updateFields';
import { addRecords, type ArchiveWriter } from './writeArchive';

export const LABEL_LIST_FIELDS = ['senderIds', 'recipientIds', 'tagIds'] as const;

type DetailValues = Omit<MemoryValues, 'editedText'>;

export function assertValidImageCount(imageCount: number): void {
  if (imageCount >= 1 && imageCount <= MAX_IMAGE_COUNT) return;
  throw new UserFacingError(
    `imageCount is ${imageCount}; expected 1 to ${MAX_IMAGE_COUNT}`,
    imageCount === 0
      ? memoryStrings.imageRequired
      : memoryStrings.formatTooManyImages(MAX_IMAGE_COUNT),
  );
}

/**
 * Validates `details` and converts them to field values, creating labels for new names. The value
 * of a field that `details` lacks is undefined.
 */
export async function convertDetails(
  writer: ArchiveWriter,
  details: Partial<MemoryDetails>,
  isExample: boolean,
): Promise<Partial<DetailValues>> {
  const firstError = Object.entries(validateDetails(details, getLocalDate(writer.now))).at(0);
  if (firstError) throw new UserFacingError(`details.${firstError[0]} is invalid`, firstError[1]);

  const getIds = (kind: LabelKind, names: string[]): Promise<string[]> =>
    findOrCreateLabels(writer, kind, names, isExample);
  const { title, occasion, memoryDate, senders, recipients, tags, notes, treasured } = details;
  return {
    title: title && cleanName(title),
    occasionId: occasion && (await getIds('occasion', [occasion]))[0],
    memoryDate,
    senderIds: senders && (await getIds('person', senders)),
    recipientIds: recipients && (await getIds('person', recipients)),
    tagIds: tags && (await getIds('tag', tags)),
    notes: notes?.trim(),
    treasured,
  };
}

/** Returns the record with `details` applied. It keeps label ids whose records have not arrived. */
export async function applyDetails(
  writer: ArchiveWriter,
  { record, isExample }: StoredRecord<MemoryRecord>,
  details: Partial<MemoryDetails>,
): Promise<MemoryRecord> {
  const values = await convertDetails(writer, details, isExample);
  for (const name of LABEL_LIST_FIELDS) {
    const currentIds = record.fields[name].value;
    if (!values[name] || currentIds.length === 0) continue;
    const knownLabels = await readRecords(writer.transaction, currentIds);
    const knownIds = knownLabels.map((label) => label.record.id);
    values[name] = [...values[name], ...difference(currentIds, knownIds)];
  }
  return updateFields(record, values, writer.now);
}

/** Stores a new memory whose originals are already in place. */
export async function addMemoryRecord(
  writer: ArchiveWriter,
  id: string,
  { details, images }: MemoryContent,
  isExample: boolean,
): Promise<void> {
  assertValidImageCount(images.length);
  const values = (await convertDetails(writer, details, isExample)) as DetailValues;
  const record: MemoryRecord = {
    kind: 'memory',
    id,
    createdAt: writer.now,
    fields: createFields({ ...values, editedText: null }, writer.now),
    images: Object.fromEntries(
      images.map((image, index) => [image.id, createImageRecord(image, index, writer.now)]),
    ),
  };
  await addRecords(writer, [record], isExample);
  await setOriginalsPresent(writer.transaction, Object.keys(record.images));
}
