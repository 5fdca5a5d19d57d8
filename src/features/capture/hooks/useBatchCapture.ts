import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import {
  useBatchDetails,
  useBatchSaves,
  type BatchDetails,
  type BatchSaves,
} from '@/features/batch';
import { getReviewRoute } from '@/features/batch/utils/getReviewRoute';
import { startDraft, updateDraftDetails, useDraftServices, type Draft } from '@/features/editor';
import { useExclusiveMutate } from '@/shared/hooks/useExclusiveMutate';
import { useToast } from '@/shared/hooks/useToast';

export interface BatchCapture {
  details: BatchDetails;
  saves: BatchSaves;
  /** True once an item has been submitted, whether or not its save has ended. */
  hasItems: boolean;
  isSubmitting: boolean;
  isOpeningReview: boolean;
  /** Saves the draft in the background and starts the next one. */
  startNextItem: () => void;
  /** Saves the draft too, and opens Review once every save has succeeded. */
  openReview: () => void;
}

export function useBatchCapture(
  draft: Draft,
  isBatch: boolean,
  onNextDraft: (draftId: string) => void,
): BatchCapture {
  const services = useDraftServices();
  const router = useRouter();
  const details = useBatchDetails();
  const saves = useBatchSaves();
  const [hasItems, setHasItems] = useState(false);
  const { showErrorToast } = useToast();
  const hasImages = draft.content.images.length > 0;

  // From the first capture on, the draft holds the details, so that they outlive the process.
  const storeDetails = useEffectEvent(() => {
    updateDraftDetails(services, draft.id, details.values).catch(showErrorToast);
  });
  useEffect(() => {
    if (isBatch && hasImages) storeDetails();
  }, [isBatch, hasImages, details.values]);

  async function submitDraft(): Promise<void> {
    if (!hasImages) return;
    await updateDraftDetails(services, draft.id, details.values);
    onNextDraft(await startDraft(services));
    details.clearUnpinnedFields();
    saves.enqueueSave(draft.id);
    setHasItems(true);
  }

  const submission = useMutation({
    async mutationFn(destination: 'camera' | 'review') {
      await submitDraft();
      return destination === 'review' ? saves.waitUntilIdle() : null;
    },
  });
  const submitAndGoTo = useExclusiveMutate(submission, (finalSaves) => {
    if (finalSaves?.failures.length === 0)
      router.push(getReviewRoute(finalSaves.savedItems, 'camera'));
  });

  return {
    details,
    saves,
    hasItems,
    isSubmitting: submission.isPending,
    isOpeningReview: submission.isPending && submission.variables === 'review',
    startNextItem: () => submitAndGoTo('camera'),
    openReview: () => submitAndGoTo('review'),
  };
}
