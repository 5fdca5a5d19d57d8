import { normalizeTerm } from '@/shared/utils/normalizeTerm';
import { tokenizeText, type Token } from '@/shared/utils/tokenizeText';

import type { TextSegment } from '../types';

const CHARACTER_PATTERN = /\P{M}\p{M}*/gu;

/** Normalising can change a length (ß, Nan’s), so `queryTerm.length` is no offset into `word`. */
function getMatchedLength(word: string, queryTerm: string): number {
  let length = 0;
  for (const character of word.match(CHARACTER_PATTERN) ?? []) {
    length += character.length;
    if (normalizeTerm(word.slice(0, length)).startsWith(queryTerm)) break;
  }
  return length;
}

/** Returns the ranges of `text` that `queryTerms` match, in text order. Ranges can overlap. */
export function findMatches(text: string, queryTerms: string[]): Token[] {
  const matches: Token[] = [];
  for (const { term, start, end } of tokenizeText(text)) {
    for (const queryTerm of queryTerms) {
      if (!term.startsWith(queryTerm)) continue;
      const length = getMatchedLength(text.slice(start, end), queryTerm);
      matches.push({ term: queryTerm, start, end: start + length });
    }
  }
  return matches;
}

/** Splits `text`, in its original spelling, into the parts that `queryTerms` match and the rest. */
export function highlightMatches(text: string, queryTerms: string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;

  function addSegment(end: number, isMatch: boolean): void {
    if (end <= offset) return;
    segments.push({ text: text.slice(offset, end), isMatch });
    offset = end;
  }

  for (const { start, end } of findMatches(text, queryTerms)) {
    addSegment(start, false);
    addSegment(end, true);
  }
  addSegment(text.length, false);
  return segments;
}
