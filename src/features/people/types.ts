import type { LabelSummary, SavedImage } from '@/features/memories/types';

export interface PersonSummary extends LabelSummary {
  /** The covers of the person's newest memories. */
  covers: SavedImage[];
}
