import { difference } from 'es-toolkit/array/difference';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { pickBy } from 'es-toolkit/object/pickBy';

import type { Services } from '@/lib/services/types';
import { memoryStrings } from '@/shared/strings/memories';
import { UserFacingError } from '@/shared/utils/errors';

import { isTombstone } from '../records/isTombstone';
import { applyDetails, assertValidImageCount } from '../records/memoryRecords';
import { setOriginalsPresent } from '../records/originals';
import { readMemoryRecord } from '../records/readRecords';
import { createImageRecord } from '../records/recordImages';
import type { MemoryRecord } from '../records/types';
import { updateFields } from '../records/updateFields';
import { updateRecords, writeArchive } from '../records/writeArchive';
import { resetOcrStatus } from '../tables/imageRows';
import type { MemoryContent, MemoryImage } from '../types';

const GEOMETRY_EDITS = ['crop', 'corners', 'rotation'] as const;

function getImageIds(images: MemoryImage[]): string[] {
  return images.map(({ id }) => id);
}

function pickChanges<Values extends object>(
  before: NoInfer<Values> | undefined,
  after: Values,
): Partial<Values> {
  return pickBy(after, (value, name) => !isEqual(value, before?.[name as keyof Values]));
}

/** A new crop or rotation can change what is legible; a colour adjustment does not. */
function hasNewGeometry({ id, edits }: MemoryImage, before: MemoryImage[]): boolean {
  const previousEdits = before.find((image) => image.id === id)?.edits ?? edits;
  return GEOMETRY_EDITS.some((name) => !isEqual(edits[name], previousEdits[name]));
}

function applyImageChanges(
  record: MemoryRecord,
  before: MemoryImage[],
  after: MemoryImage[],
  now: number,
): MemoryRecord {
  const images = { ...record.images };
  const isReordered = !isEqual(getImageIds(before), getImageIds(after));
  after.forEach((image, index) => {
    const { id, role, edits } = image;
    const current = id in images ? images[id] : createImageRecord(image, index, now);
    if (isTombstone(current)) return;
    const changes = pickChanges(
      before.find((other) => other.id === id),
      { role, edits },
    );
    const sortIndex = isReordered ? index : undefined;
    images[id] = updateFields(current, { ...changes, sortIndex }, now);
  });
  for (const id of difference(getImageIds(before), getImageIds(after))) {
    if (!isTombstone(images[id])) images[id] = { deletedAt: now };
  }
  return isEqual(images, record.images) ? record : { ...record, images };
}

/**
 * Writes only what differs between `before` and `after`, so that changes which arrived during the
 * edit stay. New images must have their originals stored. Rejects when the memory has been deleted.
 */
export function updateMemory(
  services: Services,
  id: string,
  before: MemoryContent,
  after: MemoryContent,
): Promise<void> {
  const addedImageIds = difference(getImageIds(after.images), getImageIds(before.images));
  const transformedImages = after.images.filter((image) => hasNewGeometry(image, before.images));
  const isEmptied = after.images.length === 0 && before.images.length > 0;

  return writeArchive(services, async (writer) => {
    // A merge can leave the count out of range, which must not block other corrections.
    if (addedImageIds.length > 0 || isEmptied) assertValidImageCount(after.images.length);
    const stored = await readMemoryRecord(writer.transaction, id);
    if (stored.isExample && addedImageIds.length > 0) {
      throw new UserFacingError(
        `after adds ${addedImageIds.length} images to the example; expected 0`,
        memoryStrings.exampleTakesNoImages,
      );
    }
    const record = await applyDetails(writer, stored, pickChanges(before.details, after.details));
    await updateRecords(writer, [stored], () =>
      applyImageChanges(record, before.images, after.images, writer.now),
    );
    await setOriginalsPresent(writer.transaction, addedImageIds);
    await resetOcrStatus(writer.transaction, getImageIds(transformedImages));
  });
}
