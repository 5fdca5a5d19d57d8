import { uniq } from 'es-toolkit/array/uniq';

import { normalizeTerm } from './normalizeTerm';

/** A normalised term, and the range of the source text that it was read from. */
export interface Token {
  term: string;
  start: number;
  end: number;
}

const UNSPACED_SCRIPTS = ['Han', 'Hiragana', 'Katakana', 'Thai', 'Lao', 'Khmer', 'Myanmar'];
// The Japanese length and half-width voicing marks belong to no script.
const UNSPACED_CHARACTER = `[${UNSPACED_SCRIPTS.map((name) => `\\p{Script=${name}}`).join('')}ーｰﾞﾟ]`;
const UNSPACED_RUN = `(?:(?=[\\p{L}\\p{N}])${UNSPACED_CHARACTER}\\p{M}*)+`;
const LETTER_RUN = `(?:(?!${UNSPACED_CHARACTER})[\\p{L}\\p{N}]\\p{M}*)+`;
// Apostrophes and soft hyphens do not end a word. The bound limits the tokens of one word.
const GENERAL_WORD = `${LETTER_RUN}(?:['’‘´\`\\u00ad]${LETTER_RUN}){0,8}`;
// A subset of GENERAL_WORD that covers most text, and is several times faster without a JIT.
const ASCII_WORD = '[a-zA-Z0-9]+(?=[\\s.,!?]|$)';

const WORD_PATTERN = new RegExp(`(${ASCII_WORD})|(${UNSPACED_RUN})|${GENERAL_WORD}`, 'gu');

/** An apostrophe before a word of its own (O'Dea, l'été), and not before an English ending. */
const ELISION_PATTERN = /['’‘´`](?!(?:s|t|d|m|ll|re|ve)?$)/gi;

/** In code points. It keeps the index of a long run linear in size. */
const MAX_UNSPACED_TERM_LENGTH = 8;
const UNSPACED_TERM_PATTERN = new RegExp(`(?:\\P{M}\\p{M}*){1,${MAX_UNSPACED_TERM_LENGTH}}`, 'gu');
const UNSPACED_SUFFIX_PATTERN = new RegExp(`(?=(${UNSPACED_TERM_PATTERN.source}))`, 'gu');

function createToken(word: string, start: number): Token {
  return { term: normalizeTerm(word), start, end: start + word.length };
}

/**
 * Returns a token for each position of `text` at which a match can start: a word, the part after
 * an elision, and every character of a script without spaces.
 */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  for (const { 0: word, 1: asciiWord, 2: unspacedRun, index: start } of text.matchAll(
    WORD_PATTERN,
  )) {
    if (asciiWord) {
      tokens.push({ term: word.toLowerCase(), start, end: start + word.length });
    } else if (unspacedRun) {
      for (const suffix of word.matchAll(UNSPACED_SUFFIX_PATTERN)) {
        tokens.push(createToken(suffix[1], start + suffix.index));
      }
    } else {
      tokens.push(createToken(word, start));
      for (const { index } of word.matchAll(ELISION_PATTERN)) {
        tokens.push(createToken(word.slice(index + 1), start + index + 1));
      }
    }
  }
  return tokens.filter(({ term }) => term !== '');
}

/** Returns the distinct terms of typed text. Punctuation alone gives none. */
export function getQueryTerms(queryText: string): string[] {
  const terms: string[] = [];
  let coveredLength = 0;
  for (const { term, start, end } of tokenizeText(queryText)) {
    if (start < coveredLength) continue;
    terms.push(term);
    coveredLength = end;
  }
  return uniq(terms);
}
