import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';

import { hasTooManyJsonValues } from '@/shared/utils/hasTooManyJsonValues';

import { assertTextSize } from '../drive/cloudFiles';
import { syncRecordSchema } from '../schema';
import { SyncError } from '../SyncError';
import type { SyncRecord } from '../types';
import { getShard } from './cloudLayout';
import type { Shard } from './types';

const FORMAT_VERSION = 1;

const versionSchema = z.object({ formatVersion: z.int() });
const envelopeSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  records: z.array(z.unknown()),
});

/** A snapshot with more invalid records than this is not read further. */
const MAX_INVALID_RECORD_COUNT = 20;
/** A memory with 20 images has about 1,000 nested values. */
const MAX_RECORD_VALUE_COUNT = 50_000;

interface ParsedSnapshot {
  /** The valid records, even of a corrupt snapshot. */
  records: SyncRecord[];
  isCorrupt: boolean;
}

// zod allocates an issue for each invalid value, so a huge record would exhaust the memory.
function parseRecord(record: unknown): SyncRecord {
  const values = [record];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    for (const child of Array.isArray(value) ? value : Object.values(value)) {
      if (values.push(child) <= MAX_RECORD_VALUE_COUNT) continue;
      throw new Error(`record has more than ${MAX_RECORD_VALUE_COUNT} nested values`);
    }
  }
  return syncRecordSchema.parse(record);
}

/** Throws only for a newer `formatVersion`. */
export function parseSnapshot(text: string, shard: Shard): ParsedSnapshot {
  if (hasTooManyJsonValues(text)) return { records: [], isCorrupt: true };
  const [, json] = attempt((): unknown => JSON.parse(text));
  const formatVersion = versionSchema.safeParse(json).data?.formatVersion ?? 0;
  if (formatVersion > FORMAT_VERSION) {
    const message = `formatVersion is ${formatVersion}; expected at most ${FORMAT_VERSION}`;
    throw new SyncError('updateRequired', message);
  }
  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) return { records: [], isCorrupt: true };

  const records: SyncRecord[] = [];
  let invalidCount = 0;
  for (const value of envelope.records) {
    const [, record] = attempt(() => parseRecord(value));
    if (record && getShard(record) === shard) records.push(record);
    else if (++invalidCount > MAX_INVALID_RECORD_COUNT) break;
  }
  return { records, isCorrupt: invalidCount > 0 };
}

/** Throws rather than write a snapshot that no device could read. */
export function serializeSnapshot(records: SyncRecord[]): string {
  const text = JSON.stringify({
    formatVersion: FORMAT_VERSION,
    records: records.map(parseRecord),
  });
  assertTextSize(new TextEncoder().encode(text).length);
  if (hasTooManyJsonValues(text)) throw new Error(`${records.length} records hold too many values`);
  return text;
}
