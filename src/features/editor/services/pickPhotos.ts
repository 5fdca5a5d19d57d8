import { showMessage } from '@/lib/services/alerts';
import type { PickedPhoto } from '@/lib/services/photoLibrary';

import type { DraftServices } from '../types';
import { describeImportResult } from '../utils/describeImportResult';
import { addPhotos } from './addImages';
import { discardUnchangedDraft } from './discardDraft';
import { findDraft } from './draftStore';
import { startDraft } from './startDraft';

/** Opens the system picker. `draftId` is stored first, in case Android ends the app behind it. */
export async function pickPhotos(
  { drafts, photoLibrary }: DraftServices,
  draftId: string | null,
  selectionLimit: number,
): Promise<PickedPhoto[]> {
  await drafts.saveState({ pickerDraftId: draftId });
  try {
    return await photoLibrary.pickPhotos(selectionLimit);
  } finally {
    await drafts.saveState({ pickerDraftId: null });
  }
}

/** Adds a selection that outlived the app to the draft that it was made for, or to a new one. */
export async function importPendingPhotos(services: DraftServices): Promise<void> {
  const { pickerDraftId } = services.drafts.getState();
  const photos = await services.photoLibrary.takePendingPhotos();
  if (photos.length === 0) return;

  const pickerDraft = pickerDraftId === null ? null : findDraft(services, pickerDraftId);
  const draftId = pickerDraft?.id ?? (await startDraft(services));
  const report = describeImportResult(await addPhotos(services, draftId, photos));
  if (report) await showMessage(services.alerts, report.title, report.message);
}

/** Runs at launch, and completes a `pickPhotos` call that the end of the process interrupted. */
export async function recoverPicker(services: DraftServices): Promise<void> {
  const { pickerDraftId } = services.drafts.getState();
  await importPendingPhotos(services);
  if (pickerDraftId === null) return;
  await services.drafts.saveState({ pickerDraftId: null });
  await discardUnchangedDraft(services, pickerDraftId);
}
