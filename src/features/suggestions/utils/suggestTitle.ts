import { dropWhile } from 'es-toolkit/array/dropWhile';
import { upperFirst } from 'es-toolkit/string/upperFirst';

import type { ImageText } from '../types';
import { createTermSet, listTerms, splitLines } from './textLines';

/** Plain text has no type sizes, so the headline of a ticket or letter cannot be identified. */
const MAX_FRONT_LINE_COUNT = 5;
const MAX_HEADLINE_LENGTH = 48;
const MIN_HEADLINE_LENGTH = 5;

const MINOR_TERMS = createTermSet('a an and at for from in of on the to with');
/** A headline does not end with one of these or a minor term. */
const LEADING_TERMS = createTermSet(`
  happy merry your my our very best warmest deepest special wonderful lovely new good thank get
`);
/** A headline needs one of these. Without a dictionary, other text may be misread artwork. */
const GREETING_TERMS = createTermSet(`
  happy merry best good well special wonderful lovely love loving thank thanks sorry hello welcome
  hooray cheers congratulations congrats celebrate wishes wishing greetings joy peace luck farewell
  you youre your my our birthday anniversary wedding married engagement baby christening christmas
  easter hanukkah diwali eid holidays valentines graduation retirement sympathy party invitation
  day today year years home friend mum mom mummy mommy dad daddy grandma grandpa
  feliz felicidades gracias joyeux joyeuses merci frohe danke buon auguri
`);
/** A line that is only one of these completes the line before it. */
const TRAILING_LINE_PATTERN = /^(day|anniversary|birthday|wishes|greetings|soon)\W*$/i;
const DEDICATION_PATTERN = /^(dear|dearest|by|from|love from)\b|^(to|for)\b.*\bfrom\b/i;

const WORD_PATTERN =
  /^(\p{Lu}?\p{Ll}+|\p{Lu}+|\p{Lo}[\p{Lo}\p{M}]*|\d{1,4}(st|nd|rd|th|ST|ND|RD|TH)?)$/u;
const UNPRONOUNCEABLE_PATTERN = /^(?!(mrs?|dr|st)$)[b-df-hj-np-tv-xz]+$/i;

/** False for the stray symbols and letters that recognition reads into artwork. */
function isLegible(line: string): boolean {
  const words = line
    .replace(/['’]\p{L}+/gu, '')
    .split(/[\s.,!?¡¿&"“”-]+/)
    .filter((word) => word !== '');
  const isWellFormed = words.every(
    (word) => WORD_PATTERN.test(word) && !UNPRONOUNCEABLE_PATTERN.test(word),
  );
  return (
    isWellFormed &&
    words.some(
      (word) => word.length > 2 || (word.length === 2 && MINOR_TERMS.has(word.toLowerCase())),
    )
  );
}

function isIncomplete(headline: string): boolean {
  const lastTerm = listTerms(headline).at(-1) ?? '';
  return (
    !/[.!?]$/.test(headline) &&
    (MINOR_TERMS.has(lastTerm) || LEADING_TERMS.has(lastTerm) || headline.endsWith('&'))
  );
}

function isUpperCase(text: string): boolean {
  return text === text.toUpperCase();
}

function continuesHeadline(headline: string, line: string): boolean {
  if (isIncomplete(headline)) return true;
  if (/[.!?]$/.test(headline) || DEDICATION_PATTERN.test(line)) return false;
  if (TRAILING_LINE_PATTERN.test(line)) return true;
  const hasSameCase = isUpperCase(headline) === isUpperCase(line);
  return hasSameCase && (!headline.includes(' ') || /^\p{Ll}/u.test(line));
}

function normalizeCase(line: string): string {
  if (!isUpperCase(line)) return line;
  const words = line.toLowerCase().split(' ');
  return words.map((word) => (MINOR_TERMS.has(word) ? word : upperFirst(word))).join(' ');
}

/** The greeting that starts the front, joined across line breaks, or null. */
export function suggestTitle(imageTexts: ImageText[]): string | null {
  const lines = splitLines(imageTexts.find(({ role }) => role === 'front')?.text ?? '')
    .map((line) => line.replace(/^[^\p{L}\p{N}¡¿]+|[^\p{L}\p{M}\p{N}.!?&)]+$/gu, ''))
    .filter((line) => line.length > 1);
  const [firstLine, ...otherLines] = dropWhile(lines, (line) => !isLegible(line));
  if (!firstLine || lines.length > MAX_FRONT_LINE_COUNT || DEDICATION_PATTERN.test(firstLine))
    return null;

  const headlineLines = [firstLine];
  for (const line of otherLines) {
    if (!isLegible(line) || !continuesHeadline(headlineLines.join(' '), line)) break;
    headlineLines.push(line);
  }
  const title = upperFirst(headlineLines.map(normalizeCase).join(' '));
  const hasUsableLength =
    title.length >= MIN_HEADLINE_LENGTH && title.length <= MAX_HEADLINE_LENGTH;
  const isGreeting = listTerms(title).some((term) => GREETING_TERMS.has(term));
  return hasUsableLength && isGreeting && !isIncomplete(title) ? title : null;
}
