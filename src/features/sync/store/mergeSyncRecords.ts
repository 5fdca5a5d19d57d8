import { isEqual } from 'es-toolkit/predicate/isEqual';

import { mergeFields, mergeRecords } from '@/features/memories/records/mergeRecords';

import type { SyncRecord } from '../types';

export type RecordsById = Map<string, SyncRecord>;

function mergeVersions(first: SyncRecord, second: SyncRecord): SyncRecord {
  if (first.kind !== 'settings' && second.kind !== 'settings') return mergeRecords(first, second);
  if (first.kind === 'settings' && second.kind === 'settings') {
    return { ...first, fields: mergeFields(first.fields, second.fields) };
  }
  throw new Error(`record ${first.id} has kinds ${first.kind} and ${second.kind}; expected one`);
}

/** Merges every version of each record. */
export function mergeSyncRecords(records: SyncRecord[]): RecordsById {
  const recordsById: RecordsById = new Map();
  for (const record of records) {
    const previous = recordsById.get(record.id);
    recordsById.set(record.id, previous ? mergeVersions(previous, record) : record);
  }
  return recordsById;
}

export function areRecordsEqual(records: SyncRecord[], recordsById: RecordsById): boolean {
  return (
    new Set(records.map(({ id }) => id)).size === recordsById.size &&
    records.every((record) => isEqual(record, recordsById.get(record.id)))
  );
}
