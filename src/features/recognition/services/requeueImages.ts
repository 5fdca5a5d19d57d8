import { setEditedText } from '@/features/memories/services/setEditedText';
import type { Services } from '@/lib/services/types';

const REQUEUE_IMAGES = `UPDATE images SET ocrStatus = 'pending', ocrAttemptCount = 0`;

export async function listTextEditedMemoryIds({ database }: Services): Promise<string[]> {
  const rows = await database.query<{ id: string }>('SELECT id FROM memories WHERE isTextEdited');
  return rows.map(({ id }) => id);
}

/**
 * Queues every image, and removes the edited text of `replacedMemoryIds`. An image's current text
 * stays searchable until its new text is stored.
 */
export async function requeueAllImages(
  services: Services,
  replacedMemoryIds: string[] = [],
): Promise<void> {
  for (const memoryId of replacedMemoryIds) await setEditedText(services, memoryId, null);
  await services.database.query(REQUEUE_IMAGES);
  services.archiveChanges.emit();
}

/** Queues the images of one memory, and removes its edited text. */
export async function requeueMemoryImages(services: Services, memoryId: string): Promise<void> {
  await setEditedText(services, memoryId, null);
  await services.database.query(`${REQUEUE_IMAGES} WHERE memoryId = ?`, [memoryId]);
  services.archiveChanges.emit();
}

export async function requeueFailedImages(services: Services, memoryId: string): Promise<void> {
  await services.database.query(`${REQUEUE_IMAGES} WHERE memoryId = ? AND ocrStatus = 'failed'`, [
    memoryId,
  ]);
  services.archiveChanges.emit();
}
