import { useState } from 'react';

import type { LabelKind, LabelSummary } from '../types';

type LabelSheet = 'menu' | 'rename' | 'merge';

export interface LabelActions {
  kind: LabelKind;
  /** Stays set after its sheet has closed, so that the sheet keeps its text while it fades. */
  label: LabelSummary | null;
  visibleSheet: LabelSheet | null;
  /** Shows Rename, Merge and Delete for `label`. */
  openMenu: (label: LabelSummary) => void;
  setVisibleSheet: (sheet: LabelSheet | null) => void;
}

/** Holds the state of `LabelActionSheets`. */
export function useLabelActions(kind: LabelKind): LabelActions {
  const [label, setLabel] = useState<LabelSummary | null>(null);
  const [visibleSheet, setVisibleSheet] = useState<LabelSheet | null>(null);

  function openMenu(selectedLabel: LabelSummary): void {
    setLabel(selectedLabel);
    setVisibleSheet('menu');
  }

  return { kind, label, visibleSheet, openMenu, setVisibleSheet };
}
