import { compact } from 'es-toolkit/array/compact';
import { escape } from 'es-toolkit/string/escape';

import { getCoverImage } from '@/features/memories/utils/getCoverImage';
import { formatMemoryDate } from '@/features/memories/utils/memoryDate';
import { backupStrings } from '@/shared/strings/backup';
import { commonStrings } from '@/shared/strings/common';

import type { IndexEntry } from '../types';

type IndexImage = IndexEntry['images'][number];

// With the `u` flag, the range matches only unpaired surrogates. UTF-8 cannot encode them, so
// they would fail the comparison when the file is read back.
const UNENCODABLE_PATTERN = /[\0\uD800-\uDFFF]/gu;

function toEncodable(text: string): string {
  return text.replace(UNENCODABLE_PATTERN, '\uFFFD');
}

function getFileUrl({ relativePath }: IndexEntry, fileName: string): string {
  const segments = [...relativePath.split('/'), fileName];
  return segments.map((segment) => encodeURIComponent(toEncodable(segment))).join('/');
}

function renderImage(
  entry: IndexEntry,
  { role, displayedName }: IndexImage,
  className: string,
): string {
  const url = getFileUrl(entry, displayedName);
  return `<a class="${className}" href="${url}"><img loading="lazy" src="${url}" alt="${commonStrings.roles[role]}"></a>`;
}

function renderCaption({ details: { occasion, memoryDate, treasured } }: IndexEntry): string {
  const parts = [
    occasion && escape(occasion),
    formatMemoryDate(memoryDate, 'long'),
    treasured && `<span class="treasured">${commonStrings.treasured}</span>`,
  ];
  return `<p class="caption">${compact(parts).join(' · ')}</p>`;
}

function renderNames(term: string, names: string[]): string {
  return names.length > 0 ? `<dt>${term}</dt><dd>${escape(names.join(', '))}</dd>` : '';
}

function renderText(text: string): string {
  return `<p class="text" dir="auto">${escape(text)}</p>`;
}

function renderOriginalLinks(entry: IndexEntry): string {
  const links = entry.images.map(
    ({ role, originalName }) =>
      `<a href="${getFileUrl(entry, originalName)}">${commonStrings.roles[role]}</a>`,
  );
  return `<p class="caption originals">${backupStrings.page.originals}: ${links.join(', ')}</p>`;
}

export function renderIndexEntry(entry: IndexEntry): string {
  const { title, senders, recipients, tags, notes, recognizedText } = entry.details;
  const cover = getCoverImage(entry.images);
  const strip = entry.images
    .filter((image) => image !== cover)
    .map((image) => renderImage(entry, image, 'thumbnail'))
    .join('');
  const names =
    renderNames(commonStrings.from, senders) +
    renderNames(commonStrings.to, recipients) +
    renderNames(backupStrings.page.tags, tags);

  const parts = [
    cover ? renderImage(entry, cover, 'cover') : '<div class="cover"></div>',
    `<h3 dir="auto">${escape(title)}</h3>`,
    renderCaption(entry),
    names && `<dl>${names}</dl>`,
    notes && renderText(notes),
    strip && `<div class="strip">${strip}</div>`,
    recognizedText &&
      `<details><summary>${backupStrings.page.recognizedText}</summary>${renderText(recognizedText)}</details>`,
    cover && renderOriginalLinks(entry),
  ];
  return toEncodable(`<article>${compact(parts).join('')}</article>`);
}
