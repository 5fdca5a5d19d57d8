import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';

import { isTombstone } from '@/features/memories/records/isTombstone';
import { readMemoryRecords, readRecords } from '@/features/memories/records/readRecords';
import type { LabelRecord, MemoryRecord } from '@/features/memories/records/types';
import { getMemory } from '@/features/memories/services/getMemory';
import type { Memory } from '@/features/memories/types';
import { getMemoryContent } from '@/features/memories/utils/getMemoryContent';
import type { Services } from '@/lib/services/types';

import type { MemoryDocument } from '../../types';

export interface MemorySource extends Pick<MemoryDocument, 'details' | 'record' | 'labels'> {
  revision: number;
}

/** Reads the labels that the user chose, and those into which they have been merged. */
async function readLabels(
  { database }: Services,
  { fields }: MemoryRecord,
  memory: Memory,
): Promise<LabelRecord[]> {
  const chosenIds = [
    fields.occasionId,
    fields.senderIds,
    fields.recipientIds,
    fields.tagIds,
  ].flatMap(({ value }) => value ?? []);
  const resolvedLabels = compact([
    memory.occasion,
    ...memory.senders,
    ...memory.recipients,
    ...memory.tags,
  ]);
  const storedRecords = await readRecords(database, [
    ...chosenIds,
    ...resolvedLabels.map(({ id }) => id),
  ]);
  const labels = storedRecords.flatMap(({ record }) =>
    isTombstone(record) || record.kind === 'memory' ? [] : record,
  );
  return sortBy(labels, ['id']);
}

/** Returns null when the memory has been deleted since the backup started. */
export async function readMemorySource(
  services: Services,
  memoryId: string,
): Promise<MemorySource | null> {
  const stored = (await readMemoryRecords(services.database, [memoryId])).at(0);
  const memory = await getMemory(services, memoryId);
  if (!stored || !memory) return null;
  return {
    revision: stored.revision,
    record: stored.record,
    details: { ...getMemoryContent(memory).details, recognizedText: memory.recognizedText },
    labels: await readLabels(services, stored.record, memory),
  };
}
