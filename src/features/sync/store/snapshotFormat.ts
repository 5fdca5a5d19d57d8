import { attempt } from 'es-toolkit';
import { z } from 'zod';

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

/** Reporting an invalid record is slow, so a snapshot with more than this is not read further. */
const MAX_INVALID_RECORD_COUNT = 100;

export interface ParsedSnapshot {
  /** The valid records, even of a corrupt snapshot. */
  records: SyncRecord[];
  isCorrupt: boolean;
}

/** Throws only for a newer `formatVersion`. */
export function parseSnapshot(text: string, shard: Shard): ParsedSnapshot {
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
    const record = syncRecordSchema.safeParse(value).data;
    if (record && getShard(record) === shard) records.push(record);
    else if (++invalidCount > MAX_INVALID_RECORD_COUNT) break;
  }
  return { records, isCorrupt: invalidCount > 0 };
}

/** Throws rather than write a snapshot that no device could read. */
export function serializeSnapshot(records: SyncRecord[]): string {
  const text = JSON.stringify({
    formatVersion: FORMAT_VERSION,
    records: records.map((record) => syncRecordSchema.parse(record)),
  });
  assertTextSize(new TextEncoder().encode(text).length);
  return text;
}
