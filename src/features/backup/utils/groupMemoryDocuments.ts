import { groupBy } from 'es-toolkit/array/groupBy';

import type { BackupDocument, MemoryDocument } from '../types';

/** Returns the versions of each memory. A directory holds several memories only if merged by hand. */
export function groupMemoryDocuments(documents: BackupDocument[]): MemoryDocument[][] {
  const memoryDocuments = documents.filter((document) => document.kind === 'memory');
  return Object.values(groupBy(memoryDocuments, ({ record }) => record.id));
}
