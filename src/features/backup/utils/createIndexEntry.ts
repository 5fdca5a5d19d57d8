import { sortBy } from 'es-toolkit/array/sortBy';

import { isTombstone } from '@/features/memories/records/isTombstone';
import type { ArchiveRecord, ImageRecord, ImageTombstone } from '@/features/memories/records/types';

import type { IndexEntry, MemoryDocument } from '../types';

function getLatestTimestamp(entries: (ArchiveRecord | ImageRecord | ImageTombstone)[]): number {
  return entries
    .flatMap((entry) =>
      isTombstone(entry)
        ? entry.deletedAt
        : Object.values(entry.fields).map(({ updatedAt }) => updatedAt),
    )
    .reduce((latest, timestamp) => Math.max(latest, timestamp), 0);
}

/** Describes the most recently changed of a memory's `documents`; on a tie, the last one. */
export function createIndexEntry(documents: MemoryDocument[], relativePath: string): IndexEntry {
  const [{ record, details, images }] = sortBy(documents, [
    (document) => getLatestTimestamp([document.record, ...Object.values(document.record.images)]),
    (document) => getLatestTimestamp(document.labels),
  ]).reverse();
  return {
    id: record.id,
    createdAt: record.createdAt,
    relativePath,
    details,
    images: images.map(({ role, original, rendered }) => ({
      role,
      originalName: original.fileName,
      displayedName: (rendered ?? original).fileName,
    })),
  };
}
