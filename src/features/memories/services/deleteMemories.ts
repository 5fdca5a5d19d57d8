import type { Services } from '@/lib/services/types';

import { readMemoryRecords } from '../records/readRecords';
import { deleteRecords, writeArchive } from '../records/writeArchive';
import { deleteExampleRecords } from './removeExample';

/** Deletes memories in one transaction. Deleting the example also deletes its labels. */
export function deleteMemories(services: Services, ids: string[]): Promise<void> {
  return writeArchive(services, async (writer) => {
    const memories = await readMemoryRecords(writer.transaction, ids);
    await deleteRecords(writer, memories);
    if (memories.some(({ isExample }) => isExample)) await deleteExampleRecords(writer);
  });
}
