import { differenceBy, isEqual } from 'es-toolkit';

import type { EditedImage, ImageEdits } from '@/features/images/types';
import type { SqlExecutor } from '@/lib/database/types';

import type { LiveImage } from '../records/recordImages';
import { buildUpsertClause, deleteRows, insertRows } from './sql';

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

// New text ends recognition, wherever it came from. Otherwise a new crop or rotation restarts it,
// because it can change what is legible.
const HAS_NEW_TEXT = 'excluded.recognizedText IS NOT recognizedText';
const HAS_NEW_GEOMETRY = (['crop', 'corners', 'rotation'] satisfies (keyof ImageEdits)[])
  .map((name) => `excluded.edits -> '${name}' IS NOT edits -> '${name}'`)
  .join(' OR ');
const UPSERT_CLAUSE = `${buildUpsertClause(['role', 'sortIndex', 'edits', 'recognizedText'])},
  ocrStatus = CASE
    WHEN ${HAS_NEW_TEXT} THEN excluded.ocrStatus
    WHEN ${HAS_NEW_GEOMETRY} THEN 'pending'
    ELSE ocrStatus END,
  ocrAttemptCount = iif(${HAS_NEW_TEXT} OR ${HAS_NEW_GEOMETRY}, 0, ocrAttemptCount)`;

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
