import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { updateDetails } from '@/features/memories/services/updateDetails';

import { addRenderableMemory } from '../archiveFixtures';
import { createTestServices } from '../createTestServices';
import {
  backUpTo,
  createArchive,
  createBackedUpArchive,
  findFiles,
  readAllRecords,
  restoreFrom,
} from './backupFixtures';

function addSystemFiles(rootPath) {
  for (const path of findFiles(rootPath)) {
    for (const name of ['.DS_Store', 'Thumbs.db', 'desktop.ini', `._${basename(path)}`]) {
      fs.writeFileSync(join(dirname(path), name), '\0\u0005\u0016\u0007');
    }
  }
}

function addByteOrderMarksAndCrlf(rootPath) {
  for (const path of findFiles(rootPath, /\.json$/)) {
    fs.writeFileSync(path, `\uFEFF${fs.readFileSync(path, 'utf8').replaceAll('\n', '\r\n')}`);
  }
}

function renameFiles(rootPath, getName) {
  findFiles(rootPath).forEach((path, index) =>
    fs.renameSync(path, join(dirname(path), getName(basename(path), index))),
  );
}

function getRobinPath(rootPath) {
  return dirname(findFiles(rootPath, /robin/)[0]);
}

function copyDirectory(path) {
  fs.cpSync(path, `${path} copy`, { recursive: true });
}

describe('a backup that was modified outside the app', () => {
  it.each([
    ['it is renamed', (path) => fs.renameSync(path, join(dirname(path), 'Omas Grüße 100%'))],
    ['it lies beside a copy of itself', copyDirectory],
    ['a memory directory is duplicated', (path) => copyDirectory(getRobinPath(path))],
    [
      'a memory directory is moved',
      (path) => fs.renameSync(getRobinPath(path), join(path, 'Favourite')),
    ],
    ['operating systems have added files', addSystemFiles],
    ['its JSON has a byte-order mark and CRLF', addByteOrderMarksAndCrlf],
    ['a provider has appended .txt', (path) => renameFiles(path, (name) => `${name}.txt`)],
    ['its file names are upper case', (path) => renameFiles(path, (name) => name.toUpperCase())],
    ['its files have lost their names', (path) => renameFiles(path, (_name, index) => `${index}`)],
    ['its marker is removed', (path) => fs.rmSync(join(path, 'keepsake-archive.json'))],
    [
      'its records directory is removed',
      (path) => fs.rmSync(join(path, 'records'), { recursive: true }),
    ],
    [
      'it holds unrelated JSON',
      (path) => fs.writeFileSync(join(getRobinPath(path), 'photo.json'), '{"rating":5}'),
    ],
  ])('restores equal records when %s', async (_name, modifyBackup) => {
    const { services, freshServices, directory, rootPath } = await createBackedUpArchive();
    modifyBackup(rootPath);

    expect((await restoreFrom(freshServices, directory)).problems).toEqual([]);
    expect(await readAllRecords(freshServices)).toEqual(await readAllRecords(services));
  });

  it('restores when the backup directory itself is picked', async () => {
    const { freshServices, rootPath } = await createBackedUpArchive();

    expect(await restoreFrom(freshServices, rootPath)).toMatchObject({ addedMemoryCount: 2 });
  });

  it('takes an original from the copy that still has it', async () => {
    const { freshServices, directory, rootPath } = await createBackedUpArchive();
    copyDirectory(rootPath);
    fs.rmSync(findFiles(rootPath, /back-.*-original/)[0]);

    expect((await restoreFrom(freshServices, directory)).problems).toEqual([]);
  });
});

describe('a provider that hides names', () => {
  function hideNames(services) {
    const { listEntries, createDirectory } = services.externalStorage;
    const hideName = (entry) => ({
      ...entry,
      name: createHash('md5').update(entry.uri).digest('hex'),
    });
    Object.assign(services.externalStorage, {
      listEntries: async (uri) => (await listEntries(uri)).map(hideName),
      createDirectory: async (uri, name) => hideName(await createDirectory(uri, name)),
    });
    return services;
  }

  it('receives only what changed, from either of two devices', async () => {
    const { services, directory, robinId } = await createArchive();
    await backUpTo(hideNames(services), directory);
    const fileCount = findFiles(directory).length;
    const otherServices = hideNames(await createTestServices());
    await restoreFrom(otherServices, directory);
    await updateDetails(otherServices, robinId, { treasured: true });
    await addRenderableMemory(otherServices, { title: 'Wreath', memoryDate: '1987' });

    expect((await backUpTo(otherServices, directory)).problems).toEqual([]);
    expect((await backUpTo(services, directory)).problems).toEqual([]);
    // A document for Robin; a document, an original and a rendered copy for Wreath.
    expect(findFiles(directory)).toHaveLength(fileCount + 4);
  });

  it('receives a truncated original again, once, under a new name', async () => {
    const { services, directory } = await createArchive();
    await backUpTo(hideNames(services), directory);
    fs.truncateSync(findFiles(directory, /back-.*-original/)[0], 10);

    await backUpTo(services, directory);

    expect((await backUpTo(services, directory)).problems).toEqual([]);
    expect(findFiles(directory, /back-.*-original/)).toHaveLength(2);
  });
});
