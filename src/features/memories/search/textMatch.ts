import type { SqlValue } from '@/lib/database/types';
import { getQueryTerms } from '@/shared/utils/tokenizeText';

interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/** Expressions over the `memories` table. */
export interface TextMatch {
  condition: SqlFragment;
  /** Higher is better. Valid only for rows that satisfy `condition`. */
  score: SqlFragment;
}

const MATCH_CONDITION = 'memories.rowId IN (SELECT rowid FROM searchIndex(?))';
const TERM_SCORE = `CASE WHEN ${MATCH_CONDITION} THEN 3 WHEN ${MATCH_CONDITION} THEN 2 ELSE 1 END`;

// A term holds only letters, marks and digits, so it cannot close the quotes.
function createPrefixQuery(term: string): string {
  return `"${term}"*`;
}

/** Matches the memories that hold every term of `text`. Returns null when `text` has no terms. */
export function buildTextMatch(text = ''): TextMatch | null {
  const prefixQueries = getQueryTerms(text).map(createPrefixQuery);
  if (prefixQueries.length === 0) return null;
  return {
    condition: { sql: MATCH_CONDITION, parameters: [prefixQueries.join(' AND ')] },
    score: {
      sql: `(${prefixQueries.map(() => TERM_SCORE).join(' + ')})`,
      parameters: prefixQueries.flatMap((query) => [`title:${query}`, `labels:${query}`]),
    },
  };
}
