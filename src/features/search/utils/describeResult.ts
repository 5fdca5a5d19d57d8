import { compact } from 'es-toolkit/array/compact';
import { difference } from 'es-toolkit/array/difference';

import type { Label, Memory } from '@/features/memories/types';
import { formatMemoryDate } from '@/features/memories/utils/memoryDate';
import { commonStrings } from '@/shared/strings/common';

import type { TextSegment } from '../types';
import { createSnippet } from './createSnippet';
import { findMatches, highlightMatches } from './highlightMatches';

interface ResultDescription {
  title: TextSegment[];
  caption: TextSegment[];
  snippet: TextSegment[];
}

const SEPARATOR = ' · ';

function formatPeople(prefix: string, people: Label[]): string | null {
  return people.length > 0 ? `${prefix} ${people.map(({ name }) => name).join(', ')}` : null;
}

// The date is not searched, so it is not highlighted.
function createCaption({ memoryDate }: Memory, name: string, queryTerms: string[]): TextSegment[] {
  const date = formatMemoryDate(memoryDate, 'short');
  const unbrokenDate = date.replaceAll(' ', '\u00a0');
  return [
    ...highlightMatches(name, queryTerms),
    { text: name ? SEPARATOR + unbrokenDate : unbrokenDate, isMatch: false },
  ];
}

function listLabelTexts({ senders, recipients, occasion, tags }: Memory): string[] {
  return compact([
    formatPeople(commonStrings.from, senders),
    formatPeople(commonStrings.to, recipients),
    tags.map(({ name }) => commonStrings.formatTag(name)).join(SEPARATOR),
    occasion?.name,
  ]);
}

function findSnippet(texts: string[], queryTerms: string[]): string | null {
  for (const text of texts) {
    const firstMatch = findMatches(text, queryTerms).at(0);
    if (firstMatch) return createSnippet(text, firstMatch.start);
  }
  return null;
}

/** Builds the lines of a result. The snippet prefers a term that the other two lines do not show. */
export function describeResult(memory: Memory, queryTerms: string[]): ResultDescription {
  const captionName = (memory.senders.at(0) ?? memory.occasion)?.name ?? '';
  const shownTerms = findMatches(`${memory.title} ${captionName}`, queryTerms).map(
    ({ term }) => term,
  );
  // An empty line separates the texts of two images, which a snippet must not join.
  const paragraphs = [memory.recognizedText, memory.notes].flatMap((text) => text.split('\n\n'));
  const snippet =
    findSnippet([...paragraphs, ...listLabelTexts(memory)], difference(queryTerms, shownTerms)) ??
    findSnippet(paragraphs, shownTerms) ??
    createSnippet(memory.notes || memory.recognizedText, 0);

  return {
    title: highlightMatches(memory.title, queryTerms),
    caption: createCaption(memory, captionName, queryTerms),
    snippet: highlightMatches(snippet, queryTerms),
  };
}
