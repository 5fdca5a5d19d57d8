import type { Services } from '@/lib/services/types';

import { readMemoryRecord } from '../records/readRecords';
import { updateFields } from '../records/updateFields';
import { updateRecords, writeArchive } from '../records/writeArchive';

/** Stores the user's version of the recognised text. Null returns to the images' own text. */
export function setEditedText(
  services: Services,
  id: string,
  editedText: string | null,
): Promise<void> {
  return writeArchive(services, async (writer) => {
    const stored = await readMemoryRecord(writer.transaction, id);
    await updateRecords(writer, [stored], (record) =>
      updateFields(record, { editedText }, writer.now),
    );
  });
}
