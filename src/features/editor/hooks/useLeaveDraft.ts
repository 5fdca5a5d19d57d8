import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { commonStrings } from '@/shared/strings/common';
import { editorStrings } from '@/shared/strings/editor';

import { useDraftServices } from '../DraftServicesContext';
import { discardDraft, discardUnchangedDraft } from '../services/discardDraft';
import { findDraft } from '../services/draftStore';
import type { DraftServices } from '../types';
import { hasChanges } from '../utils/draftContent';
import { useDraft } from './useDraft';

// `router.replace` and `router.dismissTo` move to another step of the same flow.
function isLeavingFlow(action: NavigationAction): boolean {
  return action.type !== 'REPLACE' && action.type !== 'POP_TO';
}

/** Resolves false when the user chooses to stay. */
async function confirmLeave(services: DraftServices, draftId: string): Promise<boolean> {
  const draft = findDraft(services, draftId);
  if (!draft) return true;

  const strings = editorStrings.leave;
  const choice = await services.alerts.showAlert({
    ...(draft.before ? strings.editPrompt : strings.newPrompt),
    buttons: [
      { label: strings.stay, value: 'stay', style: 'cancel' },
      { label: commonStrings.discard, value: 'discard', style: 'destructive' },
      { label: strings.keep, value: 'keep' },
    ],
  });
  if (choice === 'discard') await discardDraft(services, draftId);
  // An earlier write may have failed, so the draft counts as kept only once this one succeeds.
  if (choice === 'keep') await services.drafts.saveState({});
  return choice === 'discard' || choice === 'keep';
}

/**
 * For the first screen of a flow. Going back from it, by button, Android Back or the iOS edge
 * swipe, asks whether to keep a draft with changes, and discards one without.
 */
export function useLeaveDraft(draftId: string, isEnabled = true): void {
  const services = useDraftServices();
  const navigation = useNavigation();
  const draft = useDraft(draftId);
  const { mutate: discardIfUnchanged } = useMutation({
    mutationFn: () => discardUnchangedDraft(services, draftId),
  });
  const leave = useMutation({
    mutationFn: async (action: NavigationAction) => {
      if (await confirmLeave(services, draftId)) navigation.dispatch(action);
    },
  });

  usePreventRemove(isEnabled && draft !== null && hasChanges(draft), ({ data: { action } }) => {
    if (!isLeavingFlow(action) || !findDraft(services, draftId)) navigation.dispatch(action);
    else if (!leave.isPending) leave.mutate(action);
  });

  useEffect(() => {
    if (!isEnabled) return;
    return navigation.addListener('beforeRemove', ({ data: { action } }) => {
      if (isLeavingFlow(action)) discardIfUnchanged();
    });
  }, [navigation, isEnabled, discardIfUnchanged]);
}
