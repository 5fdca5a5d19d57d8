import fs from 'node:fs';
import { join } from 'node:path';

import { backUpArchive } from '@/features/backup/services/backUpArchive';
import { previewRestore } from '@/features/backup/services/previewRestore';
import { restoreArchive } from '@/features/backup/services/restoreArchive';
import { queryJson } from '@/features/memories/tables/sql';

import { addRenderableMemory } from '../archiveFixtures';
import { getFileMd5, toDirectoryEntry } from '../createTestBackupServices';
import { createTestServices } from '../createTestServices';
import { createTemporaryDirectory } from '../node/createTemporaryDirectory';

export function backUpTo(services, directory, options = {}) {
  return backUpArchive(
    services,
    { directory: toDirectoryEntry(directory) },
    { scope: 'all', ...options },
  );
}

export async function summarizeBackup(services, directory) {
  return (await previewRestore(services, toDirectoryEntry(directory))).summary;
}

export async function restoreFrom(services, directory, options = {}) {
  const { contents } = await previewRestore(services, toDirectoryEntry(directory));
  return restoreArchive(services, contents, options);
}

/** "Robin", from Edith, with a front and a back; "Ticket", with a front; and an empty directory. */
export async function createArchive() {
  const services = await createTestServices();
  const robinDetails = { title: 'Robin', memoryDate: '1987-12', senders: ['Edith'] };
  const robinId = await addRenderableMemory(services, robinDetails, ['front', 'back']);
  const ticketId = await addRenderableMemory(services, { title: 'Ticket' });
  const directory = createTemporaryDirectory();
  return { services, robinId, ticketId, directory, rootPath: join(directory, 'Keepsake Archive') };
}

/** The same archive, backed up to `directory`, and a fresh install. */
export async function createBackedUpArchive() {
  const archive = await createArchive();
  await backUpTo(archive.services, archive.directory);
  return { ...archive, freshServices: await createTestServices() };
}

/** Lists the absolute paths of the files below `directory` whose relative path matches. */
export function findFiles(directory, pattern = /./) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((path) => pattern.test(path))
    .map((path) => join(directory, path))
    .filter((path) => fs.statSync(path).isFile())
    .sort();
}

export function readChecksums(directory, pattern = /./) {
  return Object.fromEntries(
    findFiles(directory, pattern).map((path) => [path.slice(directory.length), getFileMd5(path)]),
  );
}

export function readIndexPage(rootPath) {
  return fs.readFileSync(join(rootPath, 'index.html'), 'utf8');
}

export function editJson(path, edit) {
  const value = JSON.parse(fs.readFileSync(path, 'utf8'));
  edit(value);
  fs.writeFileSync(path, JSON.stringify(value));
}

/** Changes one byte, and so the checksum but not the size. */
export function alterFile(path) {
  const bytes = fs.readFileSync(path);
  bytes[bytes.length - 3] ^= 1;
  fs.writeFileSync(path, bytes);
}

export function readAllRecords({ database }) {
  return queryJson(database, 'SELECT json FROM records WHERE NOT isExample ORDER BY id');
}

/** Returns `[title, imageCount]` for each memory, by title. */
export async function listImageCounts({ database }) {
  const rows = await database.query('SELECT title, imageCount FROM memories ORDER BY title');
  return rows.map(({ title, imageCount }) => [title, imageCount]);
}

/** Calls `onWrite(writeNumber, write, path)` in place of each file write to the backup. */
export function interceptWrites(services, onWrite) {
  const { writeText, exportFile } = services.externalStorage;
  let writeCount = 0;
  const externalStorage = {
    ...services.externalStorage,
    writeText: (uri, name, text) =>
      onWrite(++writeCount, () => writeText(uri, name, text), join(uri, name)),
    exportFile: (source, uri, name) =>
      onWrite(++writeCount, () => exportFile(source, uri, name), join(uri, name)),
  };
  return { ...services, externalStorage };
}
