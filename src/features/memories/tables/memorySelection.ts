import type { SqlValue } from '@/lib/database/types';

import { buildTextMatch, type TextMatch } from '../search/textMatch';
import type { MemoryQuery } from '../types';
import {
  buildIdCondition,
  buildMemoryFilter,
  buildPersonCondition,
  joinConditions,
} from './memoryFilter';
import type { SqlFragment } from './sql';

/** The sort key of the last memory of a page. */
export type MemoryCursor = SqlValue[];

interface OrderedSource {
  /** A FROM clause that includes `memories`. */
  tables: SqlFragment;
  conditions: SqlFragment[];
  sortColumns: string[];
}

// Reading one label's links in index order costs one page, however many memories it has.
function createLinkSource(
  table: string,
  linkCondition: SqlFragment,
  filter: SqlFragment,
): OrderedSource {
  return {
    tables: {
      sql: `${table} link CROSS JOIN memories ON memories.rowId = link.memoryRowId`,
      parameters: [],
    },
    conditions: [linkCondition, filter],
    sortColumns: ['link.createdAt', 'link.memoryRowId'],
  };
}

function createRankedSource({ tables, score }: TextMatch, filter: SqlFragment): OrderedSource {
  return {
    tables: {
      sql: `(SELECT rankingKeys.rowId, rankingKeys.id, rankingKeys.createdAt, ${score.sql} AS score
             FROM ${tables.sql} WHERE ${filter.sql}) memories`,
      parameters: [...score.parameters, ...tables.parameters, ...filter.parameters],
    },
    conditions: [],
    sortColumns: ['score', 'createdAt', 'rowId'],
  };
}

function chooseSource(query: MemoryQuery, now: number): OrderedSource {
  const { personIds, tagIds, order = 'added' } = query;
  const textMatch = buildTextMatch(query.text);
  if (textMatch)
    return createRankedSource(textMatch, buildMemoryFilter({ ...query, text: '' }, now));

  if (order === 'added' && personIds?.length === 1) {
    const filter = buildMemoryFilter({ ...query, personIds: [] }, now);
    return createLinkSource('memoryPeople', buildPersonCondition(query), filter);
  }
  if (order === 'added' && tagIds?.length === 1) {
    const filter = buildMemoryFilter({ ...query, tagIds: [] }, now);
    return createLinkSource('memoryTags', buildIdCondition('tagId', tagIds), filter);
  }
  return {
    tables: { sql: 'memories', parameters: [] },
    conditions: [buildMemoryFilter(query, now)],
    sortColumns: [...(order === 'timeline' ? ['timelineDate'] : []), 'createdAt', 'rowId'],
  };
}

/**
 * Builds a statement that selects `rowId`, `id` and `sortKey` (a JSON `MemoryCursor`) of the
 * memories that match `query` and follow `cursor`, in display order.
 */
export function buildMemorySelection(
  query: MemoryQuery,
  now: number,
  cursor: MemoryCursor | null,
): SqlFragment {
  const { tables, conditions, sortColumns } = chooseSource(query, now);
  const sortKey = sortColumns.join();
  if (cursor) {
    conditions.push({
      sql: `(${sortKey}) < (${cursor.map(() => '?').join()})`,
      parameters: cursor,
    });
  }
  const where = joinConditions(conditions);
  // A person can be linked to one memory as both sender and recipient.
  const distinct = query.personIds?.length === 1 ? 'DISTINCT' : '';
  return {
    sql: `SELECT ${distinct} memories.rowId AS rowId, memories.id AS id, json_array(${sortKey}) AS sortKey
          FROM ${tables.sql} WHERE ${where.sql}
          ORDER BY ${sortColumns.map((column) => `${column} DESC`).join()}`,
    parameters: [...tables.parameters, ...where.parameters],
  };
}
