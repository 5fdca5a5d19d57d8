import type { Services } from '@/lib/services/types';

import { applyDetails } from '../records/memoryRecords';
import { readMemoryRecord } from '../records/readRecords';
import { updateRecords, writeArchive } from '../records/writeArchive';
import type { MemoryDetails } from '../types';

/** Sets the given details and leaves the others. Rejects when the memory has been deleted. */
export function updateDetails(
  services: Services,
  id: string,
  details: Partial<MemoryDetails>,
): Promise<void> {
  return writeArchive(services, async (writer) => {
    const stored = await readMemoryRecord(writer.transaction, id);
    const record = await applyDetails(writer, stored, details);
    await updateRecords(writer, [stored], () => record);
  });
}
