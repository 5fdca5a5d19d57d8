import { removeOrphanedFiles } from '@/features/images/services/removeOrphanedFiles';
import { listReferencedImages } from '@/features/memories/services/listReferencedImages';

import type { DraftServices } from '../types';
import { discardUnchangedDraft } from './discardDraft';
import { enqueueDraftTask, listDrafts } from './draftStore';
import { reconcileDraft } from './reconcileDraft';

/**
 * Runs at launch and finishes what an ended process left: it drops the drafts that are empty or
 * already saved, then removes the files that no draft or memory refers to.
 */
export async function recoverDrafts(services: DraftServices): Promise<void> {
  const { pickerDraftId } = services.drafts.getState();
  for (const { id } of listDrafts(services)) {
    await enqueueDraftTask(services, id, () => reconcileDraft(services, id));
    if (id !== pickerDraftId) await discardUnchangedDraft(services, id);
  }

  await removeOrphanedFiles(services, async () => {
    // Drafts are read first: Save adds an image to the archive before it drops the draft.
    const draftImages = listDrafts(services).flatMap((draft) => draft.content.images);
    return [...draftImages, ...(await listReferencedImages(services))];
  });
}
