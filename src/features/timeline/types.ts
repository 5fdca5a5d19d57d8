import type { MemorySummary } from '@/features/memories/types';

export interface TimelineSection {
  /** `YYYY-MM`, or `YYYY-00` for the memories that have only a year. */
  period: string;
  memoryCount: number;
}

/** Consecutive memories. Every `startIndex` counts memories from the newest of the Timeline. */
export interface TimelineWindow {
  startIndex: number;
  memories: MemorySummary[];
}

/** The part of a section that is in one row. */
export interface SectionSegment extends TimelineSection {
  startIndex: number;
  tileCount: number;
  columnSpan: number;
  hasHeading: boolean;
}

export interface YearRow {
  type: 'year';
  startIndex: number;
  year: string;
  memoryCount: number;
}

export interface TileRow {
  type: 'tiles';
  startIndex: number;
  segments: SectionSegment[];
}

export type TimelineRow = YearRow | TileRow;
