import type { Label, LabelKind, Memory } from '@/features/memories/types';

export interface YearRange {
  fromYear: number;
  toYear: number;
}

export interface SearchFilters {
  labels: Record<LabelKind, Label[]>;
  yearRange: YearRange | null;
  treasured: boolean;
}

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** A search lists one summary, then its results. When `matchCount` is 0, they are partial matches. */
export type SearchItem =
  | { type: 'summary'; matchCount: number }
  | { type: 'result'; memory: Memory; queryTerms: string[] };
