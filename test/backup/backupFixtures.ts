import { noop } from 'es-toolkit';
import fs from 'node:fs';
import { join } from 'node:path';

import { backUpArchive } from '@/features/backup/services/backUpArchive';
import { previewRestore } from '@/features/backup/services/previewRestore';
import { restoreArchive } from '@/features/backup/services/restoreArchive';
import { EMPTY_DETAILS } from '@/features/memories/schema';
import { createMemory } from '@/features/memories/services/createMemory';
import { getMemory } from '@/features/memories/services/getMemory';
import { updateMemory } from '@/features/memories/services/updateMemory';
import { queryJson } from '@/features/memories/tables/sql';
import { getMemoryContent } from '@/features/memories/utils/getMemoryContent';

import { getFileMd5, toDirectoryEntry } from '../createTestBackupServices';
import { createTestServices } from '../createTestServices';
import { drawSolid, importFixture } from '../imageFixtures';
import { createTemporaryDirectory } from '../node/createTemporaryDirectory';

let imageWidth = 20;

/** Each image has a width of its own, and so a checksum of its own. */
export async function createImage(services, role) {
  return {
    ...(await importFixture(services, drawSolid(imageWidth++, 20).jpeg({ quality: 50 }))),
    role,
  };
}

export async function addMemory(services, title, { roles = ['front'], ...details } = {}) {
  const id = services.createId();
  const images = await Promise.all(roles.map((role) => createImage(services, role)));
  await createMemory(services, id, { details: { ...EMPTY_DETAILS, title, ...details }, images });
  return id;
}

export async function updateImages(services, memoryId, update) {
  const before = getMemoryContent(await getMemory(services, memoryId));
  await updateMemory(services, memoryId, before, { ...before, images: update(before.images) });
}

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
  const robinId = await addMemory(services, 'Robin', {
    roles: ['front', 'back'],
    memoryDate: '1987-12',
    senders: ['Edith'],
  });
  const ticketId = await addMemory(services, 'Ticket');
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

/** For tests that cause failures on purpose, whose causes are logged. */
export function silenceWarnings() {
  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(noop));
}
