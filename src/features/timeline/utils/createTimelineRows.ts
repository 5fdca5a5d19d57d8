import type { SectionSegment, TimelineRow, TimelineSection, YearRow } from '../types';

// A month's heading needs the width of two tiles, and that of year-only memories three.
const MIN_COLUMN_SPAN = 2;
const MIN_YEAR_ONLY_COLUMN_SPAN = 3;

/** A month takes the whole row unless another could fit beside it. */
function getColumnSpan(period: string, memoryCount: number, columnCount: number): number {
  const minColumnSpan = period.endsWith('-00') ? MIN_YEAR_ONLY_COLUMN_SPAN : MIN_COLUMN_SPAN;
  const columnSpan = Math.max(memoryCount, minColumnSpan);
  return columnSpan + MIN_COLUMN_SPAN <= columnCount ? columnSpan : columnCount;
}

/**
 * Lays out the whole Timeline from the counts alone, so that the list can jump to any year before
 * its memories are read. Short months of one year share a row where there is room.
 */
export function createTimelineRows(
  sections: TimelineSection[],
  columnCount: number,
): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let yearRow: YearRow | undefined;
  let segments: SectionSegment[] = [];
  let freeColumnCount = 0;
  let startIndex = 0;

  for (const { period, memoryCount } of sections) {
    const year = period.slice(0, 4);
    if (yearRow?.year !== year) {
      yearRow = { type: 'year', startIndex, year, memoryCount: 0 };
      rows.push(yearRow);
      freeColumnCount = 0;
    }
    yearRow.memoryCount += memoryCount;

    const columnSpan = getColumnSpan(period, memoryCount, columnCount);
    for (let offset = 0; offset < memoryCount; offset += columnCount) {
      if (columnSpan > freeColumnCount) {
        segments = [];
        rows.push({ type: 'tiles', startIndex, segments });
        freeColumnCount = columnCount;
      }
      const tileCount = Math.min(columnCount, memoryCount - offset);
      segments.push({
        period,
        memoryCount,
        startIndex,
        tileCount,
        columnSpan,
        hasHeading: offset === 0,
      });
      freeColumnCount -= columnSpan;
      startIndex += tileCount;
    }
  }
  return rows;
}
