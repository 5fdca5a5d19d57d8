import { isEqual } from 'es-toolkit/predicate/isEqual';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';

import { isTombstone } from './isTombstone';
import type { ArchiveRecord, Field, FieldMap, ImageRecord, ImageTombstone } from './types';

// Every function here is commutative, associative and idempotent, so that devices agree whatever
// the order in which versions arrive.

/** Sorts object keys, so that equal values give equal text on every device. */
function serializeValue(value: unknown): string {
  return JSON.stringify(value, (_key, item: unknown) =>
    isPlainObject(item)
      ? Object.fromEntries(
          Object.keys(item)
            .sort()
            .map((key) => [key, item[key]]),
        )
      : item,
  );
}

function isGreaterValue(first: unknown, second: unknown): boolean {
  return !isEqual(first, second) && serializeValue(first) > serializeValue(second);
}

/** Returns `entry` itself when it has all of `parts`, so that callers can skip unchanged ones. */
function replaceParts<Entry extends object>(entry: Entry, parts: Partial<Entry>): Entry {
  const names = Object.keys(parts) as (keyof Entry)[];
  return names.every((name) => parts[name] === entry[name]) ? entry : { ...entry, ...parts };
}

function mergeByKey<Value>(
  first: Record<string, Value>,
  second: Record<string, Value>,
  mergeValues: (first: Value, second: Value) => Value,
): Record<string, Value> {
  const changes: Record<string, Value> = {};
  for (const key of Object.keys(second)) {
    const value = key in first ? mergeValues(first[key], second[key]) : second[key];
    if (value !== first[key]) changes[key] = value;
  }
  return replaceParts(first, changes);
}

function mergeField(first: Field<unknown>, second: Field<unknown>): Field<unknown> {
  const isSecondLater =
    first.updatedAt === second.updatedAt
      ? isGreaterValue(second.value, first.value)
      : second.updatedAt > first.updatedAt;
  return isSecondLater ? second : first;
}

/** Keeps the later version of each field. A tie goes to the greater serialised value. */
export function mergeFields<Fields extends FieldMap>(first: Fields, second: Fields): Fields {
  return mergeByKey(first, second, mergeField) as Fields;
}

function pickEarliestDeletion<Entry extends ArchiveRecord | ImageRecord | ImageTombstone>(
  first: Entry,
  second: Entry,
): Entry {
  const [firstTime, secondTime] = [first, second].map((entry) =>
    isTombstone(entry) ? entry.deletedAt : Infinity,
  );
  return secondTime < firstTime ? second : first;
}

function mergeImages(
  first: ImageRecord | ImageTombstone,
  second: ImageRecord | ImageTombstone,
): ImageRecord | ImageTombstone {
  if (isTombstone(first) || isTombstone(second)) return pickEarliestDeletion(first, second);
  return replaceParts(first, {
    createdAt: Math.min(first.createdAt, second.createdAt),
    original: isGreaterValue(second.original, first.original) ? second.original : first.original,
    fields: mergeFields(first.fields, second.fields),
  });
}

/**
 * Merges two versions of one record: fields by timestamp, images by id, and a tombstone wins.
 * Returns `first` itself when `second` adds nothing.
 */
export function mergeRecords(first: ArchiveRecord, second: ArchiveRecord): ArchiveRecord {
  if (first.id !== second.id || first.kind !== second.kind) {
    throw new Error(`second is ${second.kind} ${second.id}; expected ${first.kind} ${first.id}`);
  }
  if (isTombstone(first) || isTombstone(second)) return pickEarliestDeletion(first, second);
  const isMemory = first.kind === 'memory' && second.kind === 'memory';
  return replaceParts<object>(first, {
    createdAt: Math.min(first.createdAt, second.createdAt),
    fields: mergeFields(first.fields, second.fields),
    ...(isMemory && { images: mergeByKey(first.images, second.images, mergeImages) }),
  }) as ArchiveRecord;
}
