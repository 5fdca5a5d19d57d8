import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useRouter } from 'expo-router';

import { EMPTY_DETAILS } from '@/features/memories/schema';
import { confirmAction } from '@/lib/services/alerts';
import { useExclusiveMutate } from '@/shared/hooks/useExclusiveMutate';
import { commonStrings } from '@/shared/strings/common';
import { editorStrings } from '@/shared/strings/editor';

import { useDraftServices } from '../DraftServicesContext';
import { discardDraft } from '../services/discardDraft';
import { resumeDraft } from '../services/startDraft';
import type { Draft, DraftServices } from '../types';

interface KeptDraftActions {
  continueDraft: (draftId: string) => void;
  requestDiscard: (draft: Draft) => void;
}

async function confirmDiscard(services: DraftServices, draft: Draft): Promise<void> {
  const strings = editorStrings.notice;
  const isConfirmed = await confirmAction(services.alerts, {
    title: strings.discardTitle,
    message: draft.before ? strings.discardEditMessage : strings.discardNewMessage,
    confirmLabel: commonStrings.discard,
    isDestructive: true,
  });
  if (isConfirmed) await discardDraft(services, draft.id);
}

export function useKeptDraftActions(): KeptDraftActions {
  const services = useDraftServices();
  const router = useRouter();
  const resume = useMutation({ mutationFn: (draftId: string) => resumeDraft(services, draftId) });
  const discard = useMutation({ mutationFn: (draft: Draft) => confirmDiscard(services, draft) });

  // Rebuilds the flow's back stack up to the step that the draft had reached.
  function openDraft({ id, before, content }: Draft): void {
    if (before) return router.navigate(`/draft/${id}/details`);
    if (content.images.length === 0) return router.navigate(`/add?draftId=${id}`);
    router.navigate(`/draft/${id}/images`);
    if (!isEqual(content.details, EMPTY_DETAILS)) router.navigate(`/draft/${id}/details`);
  }

  return {
    continueDraft: useExclusiveMutate(resume, openDraft),
    requestDiscard: discard.mutate,
  };
}
