import { getQueryTerms } from '@/shared/utils/tokenizeText';

import type { SqlFragment } from '../tables/sql';

/** Expressions over the `memories` table. */
interface TextMatch {
  condition: SqlFragment;
  /** Higher is better. Valid only for rows that satisfy `condition`. */
  score: SqlFragment;
}

const IS_MATCH = 'memories.rowId IN (SELECT rowid FROM searchIndex(?))';
const TERM_SCORE = `CASE WHEN ${IS_MATCH} THEN 3 WHEN ${IS_MATCH} THEN 2 ELSE 1 END`;

/** Exceeds any sum of term scores, so that a memory with more of the terms ranks higher. */
const MATCHED_TERM_SCORE = 1000;
const OPTIONAL_TERM_SCORE = `iif(${IS_MATCH}, ${MATCHED_TERM_SCORE} + ${TERM_SCORE}, 0)`;

// A term holds only letters, marks and digits, so it cannot close the quotes.
function createPrefixQuery(term: string): string {
  return `"${term}"*`;
}

/** Matches the memories that hold every term of `text`. Returns null when `text` has no terms. */
export function buildTextMatch(text = ''): TextMatch | null {
  const queries = getQueryTerms(text).map(createPrefixQuery);
  if (queries.length === 0) return null;
  return {
    condition: { sql: IS_MATCH, parameters: [queries.join(' AND ')] },
    score: {
      sql: `(${queries.map(() => TERM_SCORE).join(' + ')})`,
      parameters: queries.flatMap((query) => [`title:${query}`, `labels:${query}`]),
    },
  };
}

/** Matches the memories that hold any of `terms`, which must not be empty. */
export function buildPartialMatch(terms: string[]): TextMatch {
  const queries = terms.map(createPrefixQuery);
  return {
    condition: { sql: IS_MATCH, parameters: [queries.join(' OR ')] },
    score: {
      sql: `(${queries.map(() => OPTIONAL_TERM_SCORE).join(' + ')})`,
      parameters: queries.flatMap((query) => [query, `title:${query}`, `labels:${query}`]),
    },
  };
}
