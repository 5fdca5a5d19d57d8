import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import { INDEX_FILE_NAME } from '../../schema';
import type { BackupRoot, IndexEntry, ServicesWithBackup } from '../../types';
import { createIndexEntry } from '../../utils/createIndexEntry';
import { renderIndexPage } from '../../utils/renderIndexPage';
import { listDeletedMemoryDirectories, listIndexEntries } from '../catalog';
import { addTextFile } from '../directory/addFile';
import { findIndexPage } from '../directory/indexPage';
import { listBackupEntries } from '../directory/listEntries';
import { readMemoryDirectory } from './memoryDirectory';

/** This device keeps no text of a deleted memory, so its entry is read from the backup. */
async function readDeletedEntries(
  { database, externalStorage }: ServicesWithBackup,
  root: BackupRoot,
): Promise<IndexEntry[]> {
  const entries: IndexEntry[] = [];
  for (const row of await listDeletedMemoryDirectories(database, root.uri)) {
    // The user may have removed the directory too, and then the page must not show the memory.
    const [, directory] = await attemptAsync(() => readMemoryDirectory(externalStorage, row));
    if (directory?.documents.length)
      entries.push(createIndexEntry(directory.documents, row.relativePath));
  }
  return entries;
}

/** Replaces index.html with a page of every memory in the backup, those of other devices too. */
export async function writeIndexPage(
  services: ServicesWithBackup,
  root: BackupRoot,
  deletedIds: Set<string>,
): Promise<void> {
  const { database, externalStorage } = services;
  const entries = await listIndexEntries(database, root.uri);
  const html = renderIndexPage(
    [...entries, ...(await readDeletedEntries(services, root))],
    deletedIds,
  );
  const { files } = await listBackupEntries(externalStorage, root.uri);
  const previousPage = await findIndexPage(externalStorage, root, files);
  if (previousPage) {
    if ((await externalStorage.readText(previousPage.uri)) === html) return;
    // Some Android providers do not truncate a file that is written again.
    await externalStorage.deleteFile(previousPage.uri);
  }
  const directory = { uri: root.uri, files: files.filter((file) => file !== previousPage) };
  await addTextFile(externalStorage, directory, INDEX_FILE_NAME, html);
}
