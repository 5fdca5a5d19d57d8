import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useDraft } from '../hooks/useDraft';
import type { Draft } from '../types';

interface DraftGuardProps {
  draftId: string;
  children: (draft: Draft) => ReactNode;
}

/**
 * Renders a screen of the draft `draftId`. After Save or Discard it keeps the last draft, so that
 * the screen does not go blank while it closes. A link to an unknown draft opens Gallery.
 */
export function DraftGuard({ draftId, children }: DraftGuardProps): ReactNode {
  const draft = useDraft(draftId);
  const [lastDraft, setLastDraft] = useState(draft);
  if (draft && draft !== lastDraft) setLastDraft(draft);

  const visibleDraft = draft ?? lastDraft;
  return visibleDraft ? children(visibleDraft) : <Redirect href="/" />;
}
