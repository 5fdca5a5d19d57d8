import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import {
  addCapturedImage,
  removeDraftImage,
  replaceCapturedImage,
  useDraftServices,
  useLeaveDraft,
  type Draft,
} from '@/features/editor';
import { hasChanges } from '@/features/editor/utils/draftContent';
import { MAX_IMAGE_COUNT } from '@/features/memories/schema';
import type { MemoryImage } from '@/features/memories/types';

import { useBatchCapture, type BatchCapture } from './useBatchCapture';
import { useCamera, type Camera } from './useCamera';
import { useCaptureStep, type CaptureStep } from './useCaptureStep';

export interface CaptureSessionOptions {
  draft: Draft;
  startsAsBatch: boolean;
  onNextDraft: (draftId: string) => void;
}

export interface CaptureSession {
  images: MemoryImage[];
  camera: Camera;
  step: CaptureStep;
  batch: BatchCapture;
  /** False when Edit Images opened the camera to add to a draft. */
  isFirstScreen: boolean;
  isBatch: boolean;
  isBusy: boolean;
  isFull: boolean;
  setIsBatch: (isBatch: boolean) => void;
  removeImage: (image: MemoryImage) => void;
  /** Goes on to the next item of a batch, or to Edit Images. */
  finishItem: () => void;
}

export function useCaptureSession({
  draft,
  startsAsBatch,
  onNextDraft,
}: CaptureSessionOptions): CaptureSession {
  const services = useDraftServices();
  const router = useRouter();
  const { images } = draft.content;
  const [isFirstScreen] = useState(!draft.before && !hasChanges(draft));
  const [isBatch, setIsBatch] = useState(startsAsBatch);
  const step = useCaptureStep(images);
  const batch = useBatchCapture(draft, isBatch, (nextDraftId) => {
    onNextDraft(nextDraftId);
    step.selectRole('front');
  });

  async function storeImage(uri: string): Promise<void> {
    if (step.replacedImage)
      await replaceCapturedImage(services, draft.id, step.replacedImage.id, uri);
    else await addCapturedImage(services, draft.id, uri, step.role);
  }

  const camera = useCamera(storeImage, step.advanceStep);
  const { mutate: removeImage } = useMutation({
    mutationFn: (image: MemoryImage) => removeDraftImage(services, draft.id, image.id),
    onSuccess: (_, image) => step.selectRole(image.role),
  });
  useLeaveDraft(draft.id, isFirstScreen);

  return {
    images,
    camera,
    step,
    batch,
    isFirstScreen,
    isBatch,
    isBusy: camera.isCapturing || batch.isSubmitting,
    isFull: images.length >= MAX_IMAGE_COUNT && !step.replacedImage,
    setIsBatch,
    removeImage,
    finishItem: () =>
      isBatch ? batch.startNextItem() : router.dismissTo(`/draft/${draft.id}/images`),
  };
}
