import { removeOrphanedFiles } from '@/features/images/services/removeOrphanedFiles';
import { listReferencedImages } from '@/features/memories/services/listReferencedImages';

import type { DraftServices } from '../types';
import { hasChanges } from '../utils/draftContent';
import { discardUnchangedDraft } from './discardDraft';
import { enqueueDraftTask, listDrafts } from './draftStore';
import { reconcileDraft } from './reconcileDraft';

function removeUnreferencedFiles(services: DraftServices): Promise<void> {
  return removeOrphanedFiles(services, async () => {
    // Drafts are read first: Save adds an image to the archive before it drops the draft.
    const draftImages = listDrafts(services).flatMap((draft) => draft.content.images);
    return [...draftImages, ...(await listReferencedImages(services))];
  });
}

/** Updates the kept drafts with the archive's changes, and drops those with nothing left to save. */
export async function reconcileKeptDrafts(services: DraftServices): Promise<void> {
  for (const { id } of listDrafts(services).filter(hasChanges)) {
    await enqueueDraftTask(services, id, () => reconcileDraft(services, id));
    await discardUnchangedDraft(services, id);
  }
}

/**
 * Finishes what an ended process left: removes the files that no draft or memory refers to, and
 * the drafts that are already saved. Call it at launch, before any import starts.
 */
export async function recoverDrafts(services: DraftServices): Promise<void> {
  // Android can mount the root again in one process, while a restore or an import is still running.
  // Their originals have no row yet, so a second run would delete them.
  services.drafts.recovery ??= Promise.all([
    removeUnreferencedFiles(services),
    reconcileKeptDrafts(services),
  ]);
  await services.drafts.recovery;
}
