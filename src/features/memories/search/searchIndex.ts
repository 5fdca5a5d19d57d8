import { uniq } from 'es-toolkit';

import type { SqlExecutor } from '@/lib/database/types';
import { tokenizeText } from '@/shared/utils/tokenizeText';

interface SearchDocument {
  rowId: number;
  title: string;
  /** The names of the memory's people, tags and occasion. */
  labelNames: string[];
  /** The notes and the recognised text. */
  bodyText: string;
}

function getColumnText(text: string): string {
  return uniq(tokenizeText(text).map(({ term }) => term)).join(' ');
}

/** Adds or replaces the entries of `documents`. An entry whose terms are unchanged is not written. */
export async function indexMemories(
  transaction: SqlExecutor,
  documents: SearchDocument[],
): Promise<void> {
  if (documents.length === 0) return;
  const rows = documents.map(({ rowId, title, labelNames, bodyText }) => [
    rowId,
    ...[title, labelNames.join(' '), bodyText].map(getColumnText),
  ]);
  await transaction.query(
    `INSERT OR REPLACE INTO searchIndex (rowid, title, labels, body)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)
     WHERE NOT EXISTS (
       SELECT 1 FROM searchIndex
       WHERE searchIndex.rowid = value ->> 0
         AND (title, labels, body) IS (value ->> 1, value ->> 2, value ->> 3)
     )
     ORDER BY 1`,
    [JSON.stringify(rows)],
  );
}

/** Replaces the label names of memories that are already indexed. */
export async function indexLabelNames(
  transaction: SqlExecutor,
  documents: Pick<SearchDocument, 'rowId' | 'labelNames'>[],
): Promise<void> {
  if (documents.length === 0) return;
  const rows = documents.map(({ rowId, labelNames }) => [
    rowId,
    getColumnText(labelNames.join(' ')),
  ]);
  await transaction.query(
    `INSERT OR REPLACE INTO searchIndex (rowid, title, labels, body)
     SELECT searchIndex.rowid, title, value ->> 1, body
     FROM json_each(?) CROSS JOIN searchIndex ON searchIndex.rowid = value ->> 0
     WHERE labels IS NOT value ->> 1
     ORDER BY 1`,
    [JSON.stringify(rows)],
  );
}

export async function unindexMemories(transaction: SqlExecutor, rowIds: number[]): Promise<void> {
  if (rowIds.length === 0) return;
  await transaction.query(
    'DELETE FROM searchIndex WHERE rowid IN (SELECT value FROM json_each(?))',
    [JSON.stringify(rowIds)],
  );
}
