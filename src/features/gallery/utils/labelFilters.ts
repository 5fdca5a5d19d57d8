import type { MemoryQuery } from '@/features/memories/types';
import { commonStrings } from '@/shared/strings/common';

import type { CollectionKind } from '../types';

export function createLabelQuery(kind: CollectionKind, labelId: string): MemoryQuery {
  return kind === 'tag' ? { tagIds: [labelId] } : { occasionIds: [labelId] };
}

export function formatLabelName(kind: CollectionKind, name: string): string {
  return kind === 'tag' ? commonStrings.formatTag(name) : name;
}
