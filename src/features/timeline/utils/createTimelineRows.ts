import { sumBy } from 'es-toolkit';

import type { SectionSegment, TimelineRow, TimelineSection, YearRow } from '../types';

// A month's heading needs the width of two tiles.
const MIN_COLUMN_SPAN = 2;

function splitSection(
  section: TimelineSection,
  startIndex: number,
  columnCount: number,
): SectionSegment[] {
  const { period, memoryCount } = section;
  const segments: SectionSegment[] = [];
  for (let offset = 0; offset < memoryCount; offset += columnCount) {
    const tileCount = Math.min(columnCount, memoryCount - offset);
    const hasHeading = offset === 0;
    const columnSpan = Math.min(columnCount, Math.max(memoryCount, MIN_COLUMN_SPAN));
    segments.push({
      period,
      memoryCount,
      startIndex: startIndex + offset,
      tileCount,
      columnSpan,
      hasHeading,
    });
  }
  return segments;
}

function appendSegment(rows: TimelineRow[], segment: SectionSegment, columnCount: number): void {
  const lastRow = rows[rows.length - 1];
  const fitsInLastRow =
    lastRow.type === 'tiles' &&
    sumBy(lastRow.segments, ({ columnSpan }) => columnSpan) + segment.columnSpan <= columnCount;
  if (fitsInLastRow) lastRow.segments.push(segment);
  else rows.push({ type: 'tiles', startIndex: segment.startIndex, segments: [segment] });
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
  let startIndex = 0;
  for (const section of sections) {
    const year = section.period.slice(0, 4);
    if (yearRow?.year !== year) {
      yearRow = { type: 'year', startIndex, year, memoryCount: 0 };
      rows.push(yearRow);
    }
    for (const segment of splitSection(section, startIndex, columnCount)) {
      appendSegment(rows, segment, columnCount);
    }
    yearRow.memoryCount += section.memoryCount;
    startIndex += section.memoryCount;
  }
  return rows;
}
