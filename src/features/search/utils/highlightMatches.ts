import { ASCII_WORD_PATTERN, normalizeTerm } from '@/shared/utils/normalizeTerm';
import { tokenizeText, type Token } from '@/shared/utils/tokenizeText';

import type { TextSegment } from '../types';

const CHARACTER_PATTERN = /\P{M}\p{M}*/gu;

/** Normalising can change a length (ß, Nan’s), so the match is measured in `word` itself. */
function getMatchedLength(word: string, queryTerm: string): number {
  if (ASCII_WORD_PATTERN.test(word)) return queryTerm.length;
  let length = 0;
  for (const character of word.match(CHARACTER_PATTERN) ?? []) {
    length += character.length;
    if (normalizeTerm(word.slice(0, length)).startsWith(queryTerm)) break;
  }
  return length;
}

/** Returns the ranges of `text` that `queryTerms` match, in text order. Ranges can overlap. */
export function findMatches(text: string, queryTerms: string[]): Token[] {
  if (queryTerms.length === 0) return [];
  // Terms need no escaping. Without a JIT, one pattern rejects a token faster than a loop does.
  const prefixPattern = new RegExp(`^(?:${queryTerms.join('|')})`);
  const matchedTokens = tokenizeText(text).filter(({ term }) => prefixPattern.test(term));
  return matchedTokens.flatMap(({ term, start, end }) =>
    queryTerms
      .filter((queryTerm) => term.startsWith(queryTerm))
      .map((queryTerm) => ({
        term: queryTerm,
        start,
        end: start + getMatchedLength(text.slice(start, end), queryTerm),
      })),
  );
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
