import type { MemoryQuery } from '@/features/memories/types';

export type CollectionKind = 'tag' | 'occasion';
export type GallerySegment = 'all' | 'treasured' | 'recent';

/** An occasion, a tag or "Needs details" in the chip row. */
export interface FilterChip {
  id: string;
  label: string;
  query: MemoryQuery;
  memoryCount: number;
}
