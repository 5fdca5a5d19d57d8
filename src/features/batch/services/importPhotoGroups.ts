import { addPhotos } from '@/features/editor/services/addImages';
import { discardDraft } from '@/features/editor/services/discardDraft';
import { getDraft } from '@/features/editor/services/draftStore';
import { updateDraftImage } from '@/features/editor/services/editDraft';
import { startDraft } from '@/features/editor/services/startDraft';
import type { DraftServices } from '@/features/editor/types';
import { IMAGE_ROLES } from '@/features/images/schema';
import type { PickedPhoto } from '@/lib/services/photoLibrary';
import { isDiskFullError } from '@/shared/utils/errors';

import { saveBatchItem, type BatchItem } from './saveBatchItem';

export interface BatchImportResult {
  items: BatchItem[];
  errors: unknown[];
}

async function importGroup(
  services: DraftServices,
  photos: PickedPhoto[],
  result: BatchImportResult,
): Promise<void> {
  const draftId = await startDraft(services);
  const { addedCount, failures } = await addPhotos(services, draftId, photos);
  if (addedCount === 0) await discardDraft(services, draftId);

  for (const { error } of failures) {
    if (isDiskFullError(error)) throw error;
    result.errors.push(error);
  }
  if (addedCount === 0) return;

  for (const [index, { id }] of getDraft(services, draftId).content.images.entries()) {
    await updateDraftImage(services, draftId, id, { role: IMAGE_ROLES[index] });
  }
  result.items.push(await saveBatchItem(services, draftId));
}

/**
 * Saves each group as a memory with roles front, inside and back. An unreadable photo is skipped.
 * A full disk or a failed save ends the import and keeps that group's draft.
 */
export async function importPhotoGroups(
  services: DraftServices,
  groups: PickedPhoto[][],
  options: { signal?: AbortSignal; onProgress?: (completedCount: number) => void } = {},
): Promise<BatchImportResult> {
  const result: BatchImportResult = { items: [], errors: [] };
  try {
    for (const [index, photos] of groups.entries()) {
      if (options.signal?.aborted) break;
      options.onProgress?.(index);
      await importGroup(services, photos, result);
    }
  } catch (error) {
    result.errors.push(error);
  }
  return result;
}
