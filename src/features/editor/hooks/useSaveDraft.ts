import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useRevealMemory } from '@/features/memories';
import { showError } from '@/lib/services/alerts';
import { useExclusiveMutate } from '@/shared/hooks/useExclusiveMutate';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { useToast } from '@/shared/hooks/useToast';
import { editorStrings } from '@/shared/strings/editor';
import type { Progress } from '@/shared/utils/progress';

import { useDraftServices } from '../DraftServicesContext';
import { findDraft } from '../services/draftStore';
import { saveDraft } from '../services/saveDraft';
import type { Draft } from '../types';

interface DraftSave {
  isSaving: boolean;
  progress: Progress | null;
  saveError: Error | null;
  startSave: () => void;
}

/** Saves `draft`, then returns to the edited memory or opens the new one. */
export function useSaveDraft(draft: Draft): DraftSave {
  const services = useDraftServices();
  const router = useRouter();
  const goBack = useGoBack();
  const revealMemory = useRevealMemory();
  const { showToast } = useToast();
  const [progress, setProgress] = useState<Progress | null>(null);

  function openSavedMemory(memoryId: string): void {
    if (draft.before && memoryId === draft.id) return goBack();
    if (draft.before) showToast(editorStrings.details.savedAsNew);
    revealMemory(memoryId);
  }

  const save = useMutation({
    mutationFn: () => saveDraft(services, draft.id, setProgress),
    onMutate: () => setProgress(null),
    // The form shows the error, unless its memory has been deleted and there is nothing to retry.
    onError: (error) => {
      if (findDraft(services, draft.id)) return;
      router.dismissAll();
      void showError(services.alerts, error);
    },
  });
  const startSave = useExclusiveMutate(save, openSavedMemory);

  return { isSaving: save.isPending, progress, saveError: save.error, startSave };
}
