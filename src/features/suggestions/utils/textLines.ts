import { tokenizeText } from '@/shared/utils/tokenizeText';

/** The non-empty lines of `text`, with single spaces. */
export function splitLines(text: string): string[] {
  return text
    .normalize('NFKC')
    .split(/[\r\n]+/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter((line) => line !== '');
}

/** The words of `text` in order, without case, accents or punctuation. */
export function listTerms(text: string): string[] {
  return tokenizeText(text).map(({ term }) => term);
}

export function createTermSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}
