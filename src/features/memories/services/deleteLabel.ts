import type { Services } from '@/lib/services/types';

import { readLabelRecords } from '../records/labelRecords';
import { deleteRecords, writeArchive } from '../records/writeArchive';
import type { LabelKind } from '../types';

/** Deletes a label and keeps its memories. Does nothing once it is deleted or merged into another. */
export function deleteLabel(services: Services, kind: LabelKind, id: string): Promise<void> {
  return writeArchive(services, async (writer) => {
    await deleteRecords(writer, await readLabelRecords(writer.transaction, kind, id));
  });
}
