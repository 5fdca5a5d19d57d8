import type { Services } from '@/lib/services/types';

import { readRecords } from '../records/readRecords';
import { deleteRecords, writeArchive, type ArchiveWriter } from '../records/writeArchive';

export async function deleteExampleRecords(writer: ArchiveWriter): Promise<void> {
  const rows = await writer.transaction.query<{ id: string }>(
    'SELECT id FROM records WHERE isExample',
  );
  const ids = rows.map(({ id }) => id);
  await deleteRecords(writer, await readRecords(writer.transaction, ids));
}

/** Removes the example with its people, tags and files, and leaves no tombstone. */
export function removeExample(services: Services): Promise<void> {
  return writeArchive(services, deleteExampleRecords);
}
