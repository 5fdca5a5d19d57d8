import { showMessage } from '@/lib/services/alerts';

import type { DraftServices } from '../types';
import { describeImportResult } from '../utils/describeImportResult';
import { addPhotos } from './addImages';
import { discardUnchangedDraft } from './discardDraft';
import { findDraft } from './draftStore';
import { startDraft } from './startDraft';

/** Records which draft the system picker is open for, in case Android ends the app behind it. */
export function setPickerDraftId(
  { drafts }: DraftServices,
  pickerDraftId: string | null,
): Promise<void> {
  return drafts.saveState({ pickerDraftId });
}

/** Runs at launch: adds a selection that outlived the app to the draft that it was made for. */
export async function importPendingPhotos(services: DraftServices): Promise<void> {
  const { pickerDraftId } = services.drafts.getState();
  const photos = await services.photoLibrary.takePendingPhotos();
  if (photos.length > 0) {
    const pickerDraft = pickerDraftId === null ? null : findDraft(services, pickerDraftId);
    const draftId = pickerDraft?.id ?? (await startDraft(services));
    const report = describeImportResult(await addPhotos(services, draftId, photos));
    if (report) await showMessage(services.alerts, report.title, report.message);
  }
  if (pickerDraftId !== null) {
    await setPickerDraftId(services, null);
    await discardUnchangedDraft(services, pickerDraftId);
  }
}
