import { uniq } from 'es-toolkit/array/uniq';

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

/** A null column keeps its indexed terms. */
type EntryChange = [rowId: number, title: string | null, labels: string, body: string | null];

/** Above this entry count, rewriting the whole index is faster than `secure-delete`. */
const MAX_SECURE_DELETE_COUNT = 25;

/** Every term follows a space, so that ranking can find the start of a term as a substring. */
function getColumnText(text: string): string {
  return uniq(tokenizeText(text).map(({ term }) => ` ${term}`)).join('');
}

/** Removes the entries of `rowIds`, and leaves none of their terms in the index. */
export async function unindexMemories(transaction: SqlExecutor, rowIds: number[]): Promise<void> {
  if (rowIds.length === 0) return;
  const shouldRewrite = rowIds.length > MAX_SECURE_DELETE_COUNT;
  if (shouldRewrite) {
    await transaction.query(
      `INSERT INTO searchIndex (searchIndex, rank) VALUES ('secure-delete', 0)`,
    );
  }
  await transaction.query(
    'DELETE FROM searchIndex WHERE rowid IN (SELECT value FROM json_each(?))',
    [JSON.stringify(rowIds)],
  );
  if (shouldRewrite) {
    await transaction.query(`INSERT INTO searchIndex (searchIndex) VALUES ('optimize')`);
    await transaction.query(
      `INSERT INTO searchIndex (searchIndex, rank) VALUES ('secure-delete', 1)`,
    );
  }
}

async function insertEntries(transaction: SqlExecutor, entriesJson: string): Promise<void> {
  await transaction.query(
    `INSERT INTO searchIndex (rowid, title, labels, body)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
    [entriesJson],
  );
  await transaction.query(
    `INSERT OR REPLACE INTO rankingKeys (rowId, id, createdAt, titleTerms, labelTerms)
     SELECT memories.rowId, memories.id, createdAt, value ->> 1, value ->> 2
     FROM json_each(?) CROSS JOIN memories ON memories.rowId = value ->> 0`,
    [entriesJson],
  );
}

async function writeChangedEntries(
  transaction: SqlExecutor,
  changes: EntryChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const changedRows = await transaction.query<{ oldRowId: number | null; entryJson: string }>(
    `SELECT searchIndex.rowid AS oldRowId, json_array(
       value ->> 0, ifnull(value ->> 1, title), value ->> 2, ifnull(value ->> 3, body)
     ) AS entryJson
     FROM json_each(?) LEFT JOIN searchIndex ON searchIndex.rowid = value ->> 0
     WHERE entryJson != json_array(searchIndex.rowid, title, labels, body)
     ORDER BY value ->> 0`,
    [JSON.stringify(changes)],
  );
  if (changedRows.length === 0) return;
  await unindexMemories(
    transaction,
    changedRows.flatMap(({ oldRowId }) => oldRowId ?? []),
  );
  await insertEntries(transaction, `[${changedRows.map(({ entryJson }) => entryJson).join()}]`);
}

/** Adds or replaces the entries of `documents`. An entry whose terms are unchanged is not written. */
export function indexMemories(
  transaction: SqlExecutor,
  documents: SearchDocument[],
): Promise<void> {
  return writeChangedEntries(
    transaction,
    documents.map(({ rowId, title, labelNames, bodyText }) => [
      rowId,
      getColumnText(title),
      getColumnText(labelNames.join(' ')),
      getColumnText(bodyText),
    ]),
  );
}

/** Replaces the label names of memories that are already indexed. */
export function indexLabelNames(
  transaction: SqlExecutor,
  documents: Pick<SearchDocument, 'rowId' | 'labelNames'>[],
): Promise<void> {
  return writeChangedEntries(
    transaction,
    documents.map(({ rowId, labelNames }) => [
      rowId,
      null,
      getColumnText(labelNames.join(' ')),
      null,
    ]),
  );
}
