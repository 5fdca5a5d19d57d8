import type { Services } from '@/lib/services/types';

import { addMemoryRecord } from '../records/memoryRecords';
import { readMemoryRecord, readRecords } from '../records/readRecords';
import { writeArchive } from '../records/writeArchive';
import type { MemoryContent } from '../types';

/**
 * Saves a new memory whose originals are already stored. Does nothing when the memory `id` exists,
 * and rejects when it has been deleted.
 */
export function createMemory(
  services: Services,
  id: string,
  content: MemoryContent,
): Promise<void> {
  return writeArchive(services, async (writer) => {
    const isNew = (await readRecords(writer.transaction, [id])).length === 0;
    if (isNew) await addMemoryRecord(writer, id, content, false);
    else await readMemoryRecord(writer.transaction, id);
  });
}
