import { chunk } from 'es-toolkit/array/chunk';
import { groupBy } from 'es-toolkit/array/groupBy';
import { orderBy } from 'es-toolkit/array/orderBy';
import { partition } from 'es-toolkit/array/partition';
import { sumBy } from 'es-toolkit/math/sumBy';

import { backupStrings } from '@/shared/strings/backup';
import { commonStrings } from '@/shared/strings/common';

import { FORMAT_HEADER } from '../schema';
import type { IndexEntry } from '../types';
import { mapTargetIds } from './derivedIds';
import { INDEX_STYLES } from './indexStyles';
import { renderIndexEntry } from './renderIndexEntry';

/** The first bytes of the page. Only a file that starts with them is ever replaced. */
export const INDEX_SIGNATURE = `<!doctype html><!-- ${FORMAT_HEADER.format} -->`;

// A multiple of every column count, so that consecutive grids look like one.
const ENTRIES_PER_GRID = 24;

interface Section {
  anchor: string;
  heading: string;
  entries: IndexEntry[];
}

function createSections(entries: IndexEntry[], deletedIds: Set<string>): Section[] {
  // A deleted memory that was brought back appears once, under its derived id.
  const shownIds = new Set(
    mapTargetIds(
      entries.map(({ id }) => id),
      (id) => deletedIds.has(id),
    ).values(),
  );
  const sortedEntries = orderBy(
    entries.filter(({ id }) => shownIds.has(id)),
    [({ details }) => details.memoryDate ?? '', 'createdAt', 'id'],
    ['desc'],
  );
  const [deleted, live] = partition(sortedEntries, ({ id }) => deletedIds.has(id));
  const { undated = [], ...entriesByYear } = groupBy(
    live,
    ({ details }) => details.memoryDate?.slice(0, 4) ?? 'undated',
  );
  const years = Object.keys(entriesByYear).sort().reverse();
  return [
    ...years.map((year) => ({
      anchor: `year-${year}`,
      heading: year,
      entries: entriesByYear[year],
    })),
    { anchor: 'undated', heading: backupStrings.page.undated, entries: undated },
    { anchor: 'deleted', heading: backupStrings.page.deleted, entries: deleted },
  ].filter((section) => section.entries.length > 0);
}

function renderGrid(entries: IndexEntry[]): string {
  return `<div class="grid" style="--count: ${entries.length}">
${entries.map(renderIndexEntry).join('\n')}
</div>`;
}

function renderSection({ anchor, heading, entries }: Section): string {
  return `<section id="${anchor}">
<h2>${heading} <small>${commonStrings.formatMemoryCount(entries.length)}</small></h2>
${chunk(entries, ENTRIES_PER_GRID).map(renderGrid).join('\n')}
</section>`;
}

/** Renders a page that needs no script and no network, with the newest year first. */
export function renderIndexPage(entries: IndexEntry[], deletedIds: Set<string>): string {
  const sections = createSections(entries, deletedIds);
  const shownEntries = sections.flatMap((section) => section.entries);
  const imageCount = sumBy(shownEntries, ({ images }) => images.length);
  const links = sections.map(({ anchor, heading }) => `<a href="#${anchor}">${heading}</a>`);

  return `${INDEX_SIGNATURE}<!-- memoryCount: ${entries.length} -->
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src 'self' file: content:; style-src 'unsafe-inline'">
<title>${commonStrings.appName}</title>
<style>${INDEX_STYLES}</style>
</head>
<body>
<header>
<h1>${commonStrings.appName}</h1>
<p>${commonStrings.formatMemoryAndPhotoCounts(shownEntries.length, imageCount)}. ${backupStrings.page.hint}</p>
<nav aria-label="${backupStrings.page.years}">${links.join('')}</nav>
</header>
<main>
${sections.map(renderSection).join('\n')}
</main>
<footer>${backupStrings.page.footer}</footer>
</body>
</html>
`;
}
