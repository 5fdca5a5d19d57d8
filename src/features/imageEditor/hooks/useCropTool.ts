import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';

import { findPaperCorners } from '@/features/images/services/analyzeImage';
import type { Corners, EditedImage } from '@/features/images/types';
import { isCropped, resetCrop } from '@/features/images/utils/imageEdits';
import { useServices } from '@/lib/services/ServicesContext';
import { useToast } from '@/shared/hooks/useToast';
import { imageEditorStrings } from '@/shared/strings/imageEditor';

import type { CropMode, Orientation, RatioName, UpdateEdits } from '../types';
import { applyRatio, setKeptCorners } from '../utils/cropEdits';

export interface CropTool {
  mode: CropMode;
  selectEdges: () => void;
  selectFree: () => void;
  selectRatio: (ratioName: RatioName, orientation: Orientation) => void;
  setCorners: (corners: Corners) => void;
  reset: () => void;
}

interface CropChoice {
  mode: CropMode;
  /** The corners that Free replaced with their bounding box, so that Edges can restore them. */
  replacedCorners?: Corners;
}

export function useCropTool(image: EditedImage, updateEdits: UpdateEdits): CropTool {
  const services = useServices();
  const { showToast } = useToast();
  const [choicesByImageId, setChoicesByImageId] = useState<Partial<Record<string, CropChoice>>>({});
  const { id, original, edits } = image;
  const choice = choicesByImageId[id];
  const mode = edits.corners ? 'edges' : (choice?.mode ?? (edits.crop ? 'free' : 'edges'));

  function setChoice(nextChoice: CropChoice): void {
    setChoicesByImageId({ ...choicesByImageId, [id]: nextChoice });
  }

  const { mutate: detectCorners } = useMutation({
    mutationFn: async () => {
      const corners = await findPaperCorners(services, image);
      if (corners) updateEdits((latest) => (isCropped(latest) ? latest : { ...latest, corners }));
      else showToast(imageEditorStrings.crop.edgesNotFound);
    },
  });

  function selectEdges(): void {
    setChoice({ mode: 'edges' });
    const corners = choice?.replacedCorners;
    const isBoundingBoxUnchanged =
      corners && isEqual(edits, setKeptCorners(edits, corners, 'free'));
    if (isBoundingBoxUnchanged) updateEdits((latest) => setKeptCorners(latest, corners, 'edges'));
    else if (!isCropped(edits)) detectCorners();
  }

  function selectFree(): void {
    const { corners } = edits;
    setChoice({ mode: 'free', replacedCorners: corners ?? choice?.replacedCorners });
    if (corners) updateEdits((latest) => setKeptCorners(latest, corners, 'free'));
  }

  function selectRatio(ratioName: RatioName, orientation: Orientation): void {
    setChoice({ mode: ratioName });
    updateEdits((latest) => applyRatio({ original, edits: latest }, ratioName, orientation));
  }

  function reset(): void {
    // Free leaves Edges one tap away, which detects the paper again.
    setChoice({ mode: 'free' });
    updateEdits(resetCrop);
  }

  function setCorners(corners: Corners): void {
    updateEdits((latest) => setKeptCorners(latest, corners, mode));
  }

  return { mode, selectEdges, selectFree, selectRatio, setCorners, reset };
}
