import fc from 'fast-check';
import { range, sum, sumBy } from 'es-toolkit';

import { createTimelineRows } from './createTimelineRows';

function describeRows(countsByPeriod, columnCount) {
  const sections = Object.entries(countsByPeriod).map(([period, memoryCount]) => ({
    period,
    memoryCount,
  }));
  return createTimelineRows(sections, columnCount).map((row) =>
    row.type === 'year'
      ? `${row.year}: ${row.memoryCount}`
      : row.segments.map(
          ({ period, tileCount, hasHeading }) =>
            `${hasHeading ? period : 'continued'}: ${tileCount}`,
        ),
  );
}

it('starts each year with its total and wraps a long month under one heading', () => {
  expect(describeRows({ '2024-06': 4, '2024-01': 1, '2019-03': 2 }, 3)).toEqual([
    '2024: 5',
    ['2024-06: 3'],
    ['continued: 1'],
    ['2024-01: 1'],
    '2019: 2',
    ['2019-03: 2'],
  ]);
});

it('puts short months of one year side by side in a wide row', () => {
  expect(describeRows({ '2024-06': 3, '2024-05': 1, '2024-04': 1, '2019-03': 1 }, 6)).toEqual([
    '2024: 5',
    ['2024-06: 3', '2024-05: 1'],
    ['2024-04: 1'],
    '2019: 1',
    ['2019-03: 1'],
  ]);
});

it('gives every memory exactly one tile, in order, within the column count', () => {
  const counts = fc.array(fc.integer({ min: 1, max: 15 }), { maxLength: 9 });
  const property = fc.property(
    counts,
    fc.integer({ min: 1, max: 6 }),
    (memoryCounts, columnCount) => {
      const sections = memoryCounts.map((memoryCount, index) => ({
        period: `2024-0${9 - index}`,
        memoryCount,
      }));
      const rows = createTimelineRows(sections, columnCount).map(({ segments = [] }) => segments);
      const indices = rows
        .flat()
        .flatMap(({ startIndex, tileCount }) => range(startIndex, startIndex + tileCount));

      expect(indices).toEqual(range(sum(memoryCounts)));
      expect(
        rows.filter((segments) => sumBy(segments, ({ tileCount }) => tileCount) > columnCount),
      ).toEqual([]);
    },
  );

  fc.assert(property, { seed: 1 });
});
