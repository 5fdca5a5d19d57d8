import { useState } from 'react';

import { useLabels } from '@/features/memories';
import type { LabelKind } from '@/features/memories/types';
import { validateLabelName } from '@/features/memories/utils/validateLabelName';

import { addName, findName, parseTypedName } from '../utils/labelSelection';

export interface LabelSelection {
  selectedNames: string[];
  filterText: string;
  /** The cleaned `filterText`, in the archive's spelling if that label exists. */
  typedName: string;
  /** Why `typedName` cannot be added. */
  nameError: string | null;
  /** `selectedNames`, and `typedName` if it is valid. */
  completedNames: string[];
  setFilterText: (text: string) => void;
  setSelectedNames: (names: string[]) => void;
  resetSelection: () => void;
}

/** The state of a label picker, which starts from `initialNames`. */
export function useLabelSelection(kind: LabelKind, initialNames: string[]): LabelSelection {
  const { data: labels = [] } = useLabels(kind);
  const [editedNames, setEditedNames] = useState<string[] | null>(null);
  const [filterText, setFilterText] = useState('');

  const selectedNames = editedNames ?? initialNames;
  const knownNames = labels.filter((label) => !label.isExample).map((label) => label.name);
  const parsedName = parseTypedName(kind, filterText);
  const typedName = parsedName && (findName(knownNames, parsedName) ?? parsedName);
  const nameError = typedName ? validateLabelName(kind, typedName) : null;
  const otherNames = kind === 'occasion' ? [] : selectedNames;

  return {
    selectedNames,
    filterText,
    typedName,
    nameError,
    completedNames: typedName && !nameError ? addName(otherNames, typedName) : selectedNames,
    setFilterText,
    setSelectedNames: setEditedNames,
    resetSelection() {
      setEditedNames(null);
      setFilterText('');
    },
  };
}
