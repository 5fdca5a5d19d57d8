import dayjs from 'dayjs';

import type { SqlValue } from '@/lib/database/types';

import { buildTextMatch } from '../search/textMatch';
import type { MemoryQuery } from '../types';
import { JSON_LIST, type SqlFragment } from './sql';

const RECENT_DAY_COUNT = 30;

/** Sorts after every date that starts with the text before it. */
const PERIOD_END = '-99';

function createCondition(sql: string, ...parameters: SqlValue[]): SqlFragment {
  return { sql, parameters };
}

export function joinConditions(conditions: SqlFragment[]): SqlFragment {
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(' AND ') || 'true',
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

// Only an equality lets SQLite read an index in the order of its following columns.
export function buildIdCondition(column: string, ids: string[]): SqlFragment {
  return ids.length === 1
    ? createCondition(`${column} = ?`, ids[0])
    : createCondition(`${column} IN ${JSON_LIST}`, JSON.stringify(ids));
}

/** Builds the condition on `memoryPeople` for `personIds` and `direction`. */
export function buildPersonCondition({ personIds = [], direction }: MemoryQuery): SqlFragment {
  const conditions = [buildIdCondition('personId', personIds)];
  if (direction) conditions.push(createCondition('direction = ?', direction));
  return joinConditions(conditions);
}

function buildLinkCondition(table: string, { sql, parameters }: SqlFragment): SqlFragment {
  return { sql: `memories.rowId IN (SELECT memoryRowId FROM ${table} WHERE ${sql})`, parameters };
}

function listLabelConditions(query: MemoryQuery): SqlFragment[] {
  const { occasionIds, tagIds, personIds } = query;
  const conditions: SqlFragment[] = [];
  if (occasionIds?.length) conditions.push(buildIdCondition('occasionId', occasionIds));
  if (tagIds?.length) {
    conditions.push(buildLinkCondition('memoryTags', buildIdCondition('tagId', tagIds)));
  }
  if (personIds?.length) {
    conditions.push(buildLinkCondition('memoryPeople', buildPersonCondition(query)));
  }
  return conditions;
}

function formatYear(year: number): string {
  return String(year).padStart(4, '0');
}

function buildPeriodCondition(first: string, last: string): SqlFragment {
  return createCondition('timelineDate BETWEEN ? AND ?', first, last + PERIOD_END);
}

function listDateConditions(query: MemoryQuery, now: number): SqlFragment[] {
  const { recentlyAdded, period, fromYear, toYear } = query;
  const conditions: SqlFragment[] = [];
  if (recentlyAdded) {
    const startTime = dayjs(now).subtract(RECENT_DAY_COUNT, 'day').valueOf();
    conditions.push(createCondition('memories.createdAt >= ?', startTime));
  }
  if (period) conditions.push(buildPeriodCondition(period, period));
  if (fromYear !== undefined || toYear !== undefined) {
    conditions.push(
      createCondition('memoryDate IS NOT NULL'),
      buildPeriodCondition(formatYear(fromYear ?? 0), formatYear(toYear ?? 9999)),
    );
  }
  return conditions;
}

/** Builds the WHERE condition on `memories` for every property of `query`, `text` included. */
export function buildMemoryFilter(query: MemoryQuery, now: number): SqlFragment {
  const conditions = [...listLabelConditions(query), ...listDateConditions(query, now)];
  if (query.memoryIds) conditions.push(buildIdCondition('memories.id', query.memoryIds));
  // These two repeat the conditions of partial indexes.
  if (query.treasured) conditions.push(createCondition('treasured'));
  if (query.needsDetails) conditions.push(createCondition('memoryDate IS NULL OR NOT hasPeople'));
  const textMatch = buildTextMatch(query.text);
  if (textMatch) conditions.push(textMatch.condition);
  return joinConditions(conditions);
}
