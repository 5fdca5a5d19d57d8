import { sortBy } from 'es-toolkit/array/sortBy';

import type { Label, LabelKind, LabelSummary } from '@/features/memories/types';
import { cleanName, getNameKey } from '@/features/memories/utils/labelNames';
import { matchesNameFilter } from '@/shared/utils/matchesNameFilter';

import type { LabelField } from '../types';

export const LABEL_KINDS: Record<LabelField, LabelKind> = {
  senders: 'person',
  recipients: 'person',
  tags: 'tag',
  occasion: 'occasion',
};

/** Returns the spelling in `names` of the name that equals `name`. */
export function findName(names: string[], name: string): string | undefined {
  const nameKey = getNameKey(name);
  return names.find((candidate) => getNameKey(candidate) === nameKey);
}

export function addName(names: string[], name: string): string[] {
  return findName(names, name) ? names : [...names, name];
}

export function removeName(names: string[], name: string): string[] {
  return names.filter((candidate) => getNameKey(candidate) !== getNameKey(name));
}

/** Tags are shown after "#", so people type it too. */
export function parseTypedName(kind: LabelKind, text: string): string {
  return cleanName(kind === 'tag' ? text.replace(/^\s*#/, '') : text);
}

/** Lists the labels that a picker offers for `filterText`, with `recentLabels` first. */
export function listLabelOptions(
  labels: LabelSummary[],
  recentLabels: Label[],
  filterText: string,
): LabelSummary[] {
  const indexById = new Map(recentLabels.map(({ id }, index) => [id, index]));
  const matches = labels.filter(
    ({ name, isExample }) => !isExample && matchesNameFilter(name, filterText),
  );
  return sortBy(matches, [({ id }) => indexById.get(id) ?? recentLabels.length]);
}
