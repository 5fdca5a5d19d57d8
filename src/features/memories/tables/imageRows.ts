import { differenceBy } from 'es-toolkit/array/differenceBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { EditedImage } from '@/features/images/types';
import type { SqlExecutor } from '@/lib/database/types';

import type { LiveImage } from '../records/recordImages';
import { buildUpsertClause, deleteRows, insertRows, JSON_LIST } from './sql';

interface ImageSetChange {
  memoryId: string;
  images: LiveImage[];
  previousImages: LiveImage[];
}

/** The files that a write has made obsolete. They are deleted after the commit. */
export interface ObsoleteFiles {
  hasDeletedImages: boolean;
  /** Images whose rendered copies and thumbnails show earlier edits. */
  editedImages: EditedImage[];
}

// New text ends recognition, wherever it came from.
const UPSERT_CLAUSE = `${buildUpsertClause(['role', 'sortIndex', 'edits', 'recognizedText'])},
  ocrStatus = iif(excluded.recognizedText IS recognizedText, ocrStatus, excluded.ocrStatus)`;

function listEditedImages({ images, previousImages }: ImageSetChange): LiveImage[] {
  return images.filter(({ id, edits }) =>
    previousImages.some((previous) => previous.id === id && !isEqual(previous.edits, edits)),
  );
}

export async function writeImageRows(
  transaction: SqlExecutor,
  changes: ImageSetChange[],
): Promise<ObsoleteFiles> {
  const rows = changes.flatMap(({ memoryId, images }) =>
    images.map((image) => ({
      ...image,
      memoryId,
      ocrStatus: image.recognizedText === null ? 'pending' : 'done',
    })),
  );
  const deletedImages = changes.flatMap(({ memoryId, images, previousImages }) =>
    differenceBy(previousImages, images, ({ id }) => id).map(({ id }) => ({ id, memoryId })),
  );
  await insertRows(transaction, 'images', rows, UPSERT_CLAUSE);
  await insertRows(transaction, 'deletedImages', deletedImages, 'ON CONFLICT DO NOTHING');
  await deleteRows(
    transaction,
    'images',
    'id',
    deletedImages.map(({ id }) => id),
  );
  return {
    hasDeletedImages: deletedImages.length > 0,
    editedImages: changes.flatMap(listEditedImages),
  };
}

/** Queues images for recognition. Their current text stays searchable until it is replaced. */
export async function resetOcrStatus(transaction: SqlExecutor, imageIds: string[]): Promise<void> {
  if (imageIds.length === 0) return;
  await transaction.query(
    `UPDATE images SET ocrStatus = 'pending', ocrAttemptCount = 0 WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(imageIds)],
  );
}
