import type { ExternalEntry, ExternalStorage } from '../../externalStorage';
import { INDEX_FILE_NAME } from '../../schema';
import type { BackupRoot } from '../../types';
import { INDEX_SIGNATURE } from '../../utils/renderIndexPage';
import { listEntries } from './listEntries';
import { readHead } from './readDocuments';

export async function findIndexPage(
  storage: ExternalStorage,
  root: BackupRoot,
  files: ExternalEntry[],
): Promise<ExternalEntry | null> {
  const candidates = files.filter(
    ({ name }) => !root.areNamesVisible || /^index(-\d+)?\.html/.test(name),
  );
  for (const file of candidates) {
    const head = await readHead(storage, file);
    const isInterruptedWrite = head === '' && file.name === INDEX_FILE_NAME;
    if (head.startsWith(INDEX_SIGNATURE) || isInterruptedWrite) return file;
  }
  return null;
}

/** Returns how many memories the backup held when index.html was written, or 0 without that page. */
export async function readIndexedMemoryCount(
  storage: ExternalStorage,
  root: BackupRoot,
): Promise<number> {
  const { files } = await listEntries(storage, root.uri);
  const page = await findIndexPage(storage, root, files);
  const head = page ? await readHead(storage, page) : '';
  return Number(/memoryCount: (\d+)/.exec(head)?.[1] ?? 0);
}
