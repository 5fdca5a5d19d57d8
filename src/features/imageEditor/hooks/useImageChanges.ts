import { reorderDraftImages, updateDraftImage, useDraftServices } from '@/features/editor';
import { findDraft } from '@/features/editor/services/draftStore';
import { findImage } from '@/features/editor/utils/draftContent';
import type { ImageRole } from '@/features/images/types';
import { useToast } from '@/shared/hooks/useToast';

import type { UpdateEdits } from '../types';

interface ImageChanges {
  updateEdits: UpdateEdits;
  setRole: (role: ImageRole) => void;
  reorderImages: (imageIds: string[]) => void;
}

/** Each change shows at once. If the draft cannot be stored, it stays in memory and a toast says why. */
export function useImageChanges(draftId: string, imageId: string): ImageChanges {
  const services = useDraftServices();
  const { showErrorToast } = useToast();

  return {
    updateEdits: (getEdits) => {
      const image = findImage(findDraft(services, draftId)?.content.images ?? [], imageId);
      if (!image) return;
      updateDraftImage(services, draftId, imageId, { edits: getEdits(image.edits) }).catch(
        showErrorToast,
      );
    },
    setRole: (role) => {
      updateDraftImage(services, draftId, imageId, { role }).catch(showErrorToast);
    },
    reorderImages: (imageIds) => {
      reorderDraftImages(services, draftId, imageIds).catch(showErrorToast);
    },
  };
}
