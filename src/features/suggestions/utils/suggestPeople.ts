import { difference } from 'es-toolkit/array/difference';
import { takeWhile } from 'es-toolkit/array/takeWhile';
import { uniq } from 'es-toolkit/array/uniq';

import { tokenizeText } from '@/shared/utils/tokenizeText';

import type { ImageText } from '../types';
import { indexPeople, matchPersonNames } from './matchPersonNames';
import { createTermSet, listTerms, splitLines } from './textLines';

const SALUTATION_PATTERN =
  /^\W*(?:(?:to|for|my|our|dear|dearest|darling|hi|hello|querid[oa]s?|ch[eè]re?s?|liebe[rs]?|congratulations|thank you|(?:happy|merry) (?:\w+ )?(?:birthday|anniversary|christmas))[\s,:]+)+/i;
const RECIPIENT_LABEL_PATTERN = /^(to:|passenger( name)?:?)$/i;
const FROM_PATTERN = /\b(?:with )?(?:love )?from\b/i;

/** A closing, such as "With lots of love from", has a key term and otherwise only filler terms. */
const CLOSING_KEY_TERMS = createTermSet(`
  love from by wishes regards yours sincerely hugs kisses fondly carino besos bises bisous
`);
const CLOSING_FILLER_TERMS = createTermSet(`
  with all my our lots of much and best warm warmest kind kindest fond fondest always ever truly
  big con todo mi
`);

/** The text after a closing that starts the line, or null when there is no such closing. */
function removeClosing(line: string): string | null {
  const tokens = takeWhile(
    tokenizeText(line),
    ({ term }) => CLOSING_KEY_TERMS.has(term) || CLOSING_FILLER_TERMS.has(term),
  );
  const hasKeyTerm = tokens.some(({ term }) => CLOSING_KEY_TERMS.has(term));
  return hasKeyTerm ? line.slice(tokens[tokens.length - 1].end) : null;
}

function isUnsignedClosing(line: string): boolean {
  const signature = removeClosing(line);
  return signature !== null && listTerms(signature).length === 0;
}

function findSenderLists({ role, text }: ImageText): string[] {
  return splitLines(text).flatMap((line, index, lines) => {
    if (SALUTATION_PATTERN.test(line)) return line.split(FROM_PATTERN).slice(1);
    const signature = removeClosing(line);
    if (signature !== null) return [signature];
    if (index === 0) return [];
    const previousLine = lines[index - 1];
    const followsMessage =
      role !== 'front' &&
      index === lines.length - 1 &&
      /[.,!]$/.test(previousLine) &&
      !SALUTATION_PATTERN.test(previousLine);
    return followsMessage || isUnsignedClosing(previousLine) ? [line] : [];
  });
}

function findRecipientLists({ role, text }: ImageText): string[] {
  return splitLines(text).flatMap((line, index, lines) => {
    if (SALUTATION_PATTERN.test(line)) {
      // A lower-case "to" or "for" further down continues a sentence.
      const isContinuation = index > 0 && /^[a-z]/.test(line);
      return isContinuation ? [] : [line.replace(SALUTATION_PATTERN, '').split(FROM_PATTERN)[0]];
    }
    if (index === 0) return role !== 'front' && line.endsWith(',') ? [line] : [];
    return RECIPIENT_LABEL_PATTERN.test(lines[index - 1]) ? [line] : [];
  });
}

/** People who sign or are addressed. Anyone who is merely mentioned, or is both, is left out. */
export function suggestPeople(
  imageTexts: ImageText[],
  personNames: string[],
): { senders: string[]; recipients: string[] } {
  const people = indexPeople(personNames);
  const [senders, recipients] = [findSenderLists, findRecipientLists].map((findLists) =>
    uniq(imageTexts.flatMap(findLists).flatMap((nameList) => matchPersonNames(nameList, people))),
  );
  return { senders: difference(senders, recipients), recipients: difference(recipients, senders) };
}
