import { getQueryTerms } from '@/shared/utils/tokenizeText';

import type { SqlFragment } from '../tables/sql';

export interface TextMatch {
  /** A WHERE condition on `memories`. */
  condition: SqlFragment;
  /** A FROM clause with the matching rows of `rankingKeys` and `memories`. */
  tables: SqlFragment;
  /** The score of a row of `tables`. Higher is better. */
  score: SqlFragment;
}

const MATCHING_ROW_IDS = '(SELECT rowid FROM searchIndex(?))';

// Both rows always exist. The joins are LEFT so that SQLite omits a table that is not read.
const MATCH_TABLES = `searchIndex(?)
  LEFT JOIN rankingKeys ON rankingKeys.rowId = searchIndex.rowid
  LEFT JOIN memories ON memories.rowId = searchIndex.rowid`;

/** Exceeds any sum of term scores, so that a memory with more of the terms ranks higher. */
const MATCHED_TERM_SCORE = 1000;

// A term holds only letters, marks and digits, so neither FTS5 nor GLOB needs it escaped.
function createPrefixQuery(term: string): string {
  return `"${term}"*`;
}

/** Valid only for a memory that holds `term`. */
function buildTermScore(term: string): SqlFragment {
  const pattern = `* ${term}*`;
  return {
    sql: 'CASE WHEN titleTerms GLOB ? THEN 3 WHEN labelTerms GLOB ? THEN 2 ELSE 1 END',
    parameters: [pattern, pattern],
  };
}

function buildOptionalTermScore(term: string): SqlFragment {
  const { sql, parameters } = buildTermScore(term);
  return {
    sql: `iif(rankingKeys.rowId IN ${MATCHING_ROW_IDS}, ${MATCHED_TERM_SCORE} + ${sql}, 0)`,
    parameters: [createPrefixQuery(term), ...parameters],
  };
}

function createTextMatch(matchQuery: string, termScores: SqlFragment[]): TextMatch {
  return {
    condition: { sql: `memories.rowId IN ${MATCHING_ROW_IDS}`, parameters: [matchQuery] },
    tables: { sql: MATCH_TABLES, parameters: [matchQuery] },
    score: {
      sql: `(${termScores.map(({ sql }) => sql).join(' + ')})`,
      parameters: termScores.flatMap(({ parameters }) => parameters),
    },
  };
}

/** Matches the memories that hold every term of `text`. Returns null when `text` has no terms. */
export function buildTextMatch(text = ''): TextMatch | null {
  const terms = getQueryTerms(text);
  if (terms.length === 0) return null;
  return createTextMatch(terms.map(createPrefixQuery).join(' AND '), terms.map(buildTermScore));
}

/** Matches the memories that hold any of `terms`, which must not be empty. */
export function buildPartialMatch(terms: string[]): TextMatch {
  return createTextMatch(
    terms.map(createPrefixQuery).join(' OR '),
    terms.map(buildOptionalTermScore),
  );
}
