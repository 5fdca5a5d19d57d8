import { ensureRenderedCopy } from '@/features/images/services/ensureImageFile';
import type { EditedImage } from '@/features/images/types';
import { setImageText } from '@/features/memories/services/setImageText';
import type { Services } from '@/lib/services/types';
import { isDiskFullError } from '@/shared/utils/errors';

/** An attempt that is still counted when the next one starts has ended the process. */
const MAX_ATTEMPT_COUNT = 2;

interface PendingImage {
  id: string;
  originalJson: string;
  editsJson: string;
  ocrAttemptCount: number;
  recognizedText: string | null;
}

/** Newest first, so that a memory saved during a long re-run does not wait for its end. */
export async function findPendingImage({ database }: Services): Promise<PendingImage | undefined> {
  const rows = await database.query<PendingImage>(
    `SELECT id, original AS originalJson, edits AS editsJson, ocrAttemptCount, recognizedText
     FROM images INDEXED BY recognitionQueue
     WHERE ocrStatus = 'pending' AND hasOriginal
     ORDER BY createdAt DESC LIMIT 1`,
  );
  return rows.at(0);
}

/** True when recognition has left `image` with the text that it already had. */
export async function hasSameText({ database }: Services, image: PendingImage): Promise<boolean> {
  const rows = await database.query('SELECT 1 FROM images WHERE id = ? AND recognizedText = ?', [
    image.id,
    image.recognizedText,
  ]);
  return rows.length > 0;
}

async function markImageFailed(
  { database, archiveChanges }: Services,
  image: PendingImage,
): Promise<void> {
  await database.query(
    `UPDATE images SET ocrStatus = 'failed' WHERE id = ? AND edits = ? AND ocrStatus = 'pending'`,
    [image.id, image.editsJson],
  );
  archiveChanges.emit();
}

async function runAttempt(services: Services, pendingImage: PendingImage): Promise<void> {
  const { id, originalJson, editsJson } = pendingImage;
  const image: EditedImage = {
    id,
    original: JSON.parse(originalJson),
    edits: JSON.parse(editsJson),
  };
  let text: string;
  try {
    const renderedPath = await ensureRenderedCopy(services, image);
    text = await services.recognizer.recognizeText(await services.files.getUri(renderedPath));
  } catch (error) {
    // A full disk would fail every image in the queue, so it pauses the queue instead.
    if (isDiskFullError(error)) throw error;
    return markImageFailed(services, pendingImage);
  }
  await setImageText(services, image, text.trim());
}

/** Leaves `image` done or failed, or still pending when its edits changed in the meantime. */
export async function recognizeImage(services: Services, image: PendingImage): Promise<void> {
  if (image.ocrAttemptCount >= MAX_ATTEMPT_COUNT) return markImageFailed(services, image);

  const { database } = services;
  await database.query('UPDATE images SET ocrAttemptCount = ocrAttemptCount + 1 WHERE id = ?', [
    image.id,
  ]);
  try {
    await runAttempt(services, image);
  } finally {
    await database.query('UPDATE images SET ocrAttemptCount = 0 WHERE id = ?', [image.id]);
  }
}
