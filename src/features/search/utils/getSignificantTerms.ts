import { getQueryTerms } from '@/shared/utils/tokenizeText';

const STOP_WORDS = new Set(
  `a about an and are as at be but by card cards for from had has have he her his i in is it its me
   my of on one or our said says sent she that the their them they this to us was we were what when
   where which who with you your`.split(/\s+/),
);

const POSSESSIVE_PATTERN = /['’]s\b/gi;

/** Returns the terms of `queryText` that can identify a memory, without possessive endings. */
export function getSignificantTerms(queryText: string): string[] {
  return getQueryTerms(queryText.replace(POSSESSIVE_PATTERN, '')).filter(
    (term) => !STOP_WORDS.has(term),
  );
}
