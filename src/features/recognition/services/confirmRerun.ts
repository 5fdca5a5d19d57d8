import { confirmAction } from '@/lib/services/alerts';
import type { Services } from '@/lib/services/types';
import { commonStrings } from '@/shared/strings/common';
import { recognitionStrings } from '@/shared/strings/recognition';

import { listTextEditedMemoryIds, requeueAllImages } from './requeueImages';

/** Asks the user, then queues every image. Edited text is replaced only when they choose that. */
export async function confirmRerun(services: Services): Promise<void> {
  const editedMemoryIds = await listTextEditedMemoryIds(services);
  if (editedMemoryIds.length === 0) {
    const isConfirmed = await confirmAction(services.alerts, {
      title: recognitionStrings.rerunTitle,
      message: recognitionStrings.rerunMessage,
      confirmLabel: recognitionStrings.rerunConfirm,
    });
    if (isConfirmed) await requeueAllImages(services);
    return;
  }

  const choice = await services.alerts.showAlert({
    title: recognitionStrings.rerunTitle,
    message: recognitionStrings.formatEditedWarning(editedMemoryIds.length),
    buttons: [
      { label: commonStrings.cancel, value: null, style: 'cancel' },
      { label: recognitionStrings.replaceEdits, value: 'replace', style: 'destructive' },
      { label: recognitionStrings.keepEdits, value: 'keep' },
    ],
  });
  if (choice) await requeueAllImages(services, choice === 'replace' ? editedMemoryIds : []);
}
