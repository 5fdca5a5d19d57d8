import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { ImageVersion } from '@/features/images/types';
import type { Services } from '@/lib/services/types';

import { isTombstone } from '../records/isTombstone';
import { readMemoryRecords } from '../records/readRecords';
import { updateFields } from '../records/updateFields';
import { updateRecords, writeArchive, type ArchiveWriter } from '../records/writeArchive';
import { queryJson } from '../tables/sql';

export async function writeImageText(
  writer: ArchiveWriter,
  imageId: string,
  recognizedText: string,
): Promise<void> {
  const [{ memoryId }] = await writer.transaction.query<{ memoryId: string }>(
    "UPDATE images SET ocrStatus = 'done', ocrAttemptCount = 0 WHERE id = ? RETURNING memoryId",
    [imageId],
  );
  writer.markChanged();
  const memories = await readMemoryRecords(writer.transaction, [memoryId]);
  await updateRecords(writer, memories, (record) => {
    const image = record.images[imageId];
    const updated = isTombstone(image)
      ? image
      : updateFields(image, { recognizedText }, writer.now);
    if (updated === image) return record;
    return { ...record, images: { ...record.images, [imageId]: updated } };
  });
}

/**
 * Stores the text that was recognised in `image` and marks it `done`. Does nothing when the image
 * has been deleted or its edits have changed meanwhile.
 */
export function setImageText(services: Services, image: ImageVersion, text: string): Promise<void> {
  return writeArchive(services, async (writer) => {
    const statement = 'SELECT edits AS json FROM images WHERE id = ?';
    const [storedEdits] = await queryJson(writer.transaction, statement, [image.id]);
    if (isEqual(storedEdits, image.edits)) await writeImageText(writer, image.id, text);
  });
}
