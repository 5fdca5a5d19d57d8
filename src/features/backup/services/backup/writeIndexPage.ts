import { INDEX_FILE_NAME } from '../../schema';
import type { BackupRoot, ServicesWithBackup } from '../../types';
import { renderIndexPage } from '../../utils/renderIndexPage';
import { listIndexEntries } from '../catalog';
import { addTextFile } from '../directory/addFile';
import { findIndexPage } from '../directory/indexPage';
import { listBackupEntries } from '../directory/listEntries';

/** Replaces index.html with a page of every memory in the backup, those of other devices too. */
export async function writeIndexPage(
  { database, externalStorage }: ServicesWithBackup,
  root: BackupRoot,
  deletedIds: Set<string>,
): Promise<void> {
  const html = renderIndexPage(await listIndexEntries(database, root.uri), deletedIds);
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
