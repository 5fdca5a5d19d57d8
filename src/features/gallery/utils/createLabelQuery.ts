import type { MemoryQuery } from '@/features/memories/types';

import type { CollectionKind } from '../types';

export function createLabelQuery(kind: CollectionKind, labelId: string): MemoryQuery {
  return kind === 'tag' ? { tagIds: [labelId] } : { occasionIds: [labelId] };
}
