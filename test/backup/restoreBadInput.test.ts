import fs from 'node:fs';
import { dirname, join } from 'node:path';

import { listStoredFiles } from '../createTestServices';
import { createTemporaryDirectory } from '../node/createTemporaryDirectory';
import {
  alterFile,
  backUpTo,
  createBackedUpArchive,
  editJson,
  findFiles,
  listImageCounts,
  readAllRecords,
  readChecksums,
  restoreFrom,
} from './backupFixtures';

function findRobinDocument(directory) {
  return findFiles(directory, /robin.*json/)[0];
}

function editRobinDocument(edit) {
  return ({ directory }) => editJson(findRobinDocument(directory), edit);
}

describe('a backup with a damaged part', () => {
  it.each([
    ['missing', fs.rmSync],
    ['altered', alterFile],
  ])('reports a %s image by title and restores the rest', async (_name, damageFile) => {
    const { freshServices, directory } = await createBackedUpArchive();
    damageFile(findFiles(directory, /back-.*-original/)[0]);

    const { problems } = await restoreFrom(freshServices, directory);

    expect(problems).toEqual([{ name: 'Robin', reason: 'originalNotInBackup' }]);
    expect(await listImageCounts(freshServices)).toEqual([
      ['Robin', 1],
      ['Ticket', 1],
    ]);
  });

  it('adds the missing image from an intact backup later', async () => {
    const { services, freshServices, directory } = await createBackedUpArchive();
    fs.rmSync(findFiles(directory, /back-.*-original/)[0]);
    await restoreFrom(freshServices, directory);
    const intactDirectory = createTemporaryDirectory();
    await backUpTo(services, intactDirectory);

    await restoreFrom(freshServices, intactDirectory);

    expect(await readAllRecords(freshServices)).toEqual(await readAllRecords(services));
  });

  it.each([
    ['truncated', (path) => fs.truncateSync(path, 300), 'damagedDocument'],
    ['empty', (path) => fs.truncateSync(path, 0), 'damagedDocument'],
    [
      'invalid',
      (path) => editJson(path, ({ record }) => (record.fields.title = 5)),
      'damagedDocument',
    ],
    ['missing', fs.rmSync, 'missingDocument'],
  ])(
    'reports %s JSON by directory name and restores the rest',
    async (_name, damageFile, reason) => {
      const { freshServices, directory, robinId } = await createBackedUpArchive();
      damageFile(findRobinDocument(directory));

      const { problems } = await restoreFrom(freshServices, directory);

      expect(problems).toEqual([{ name: `1987/robin-${robinId.slice(-8)}`, reason }]);
      expect(await listImageCounts(freshServices)).toEqual([['Ticket', 1]]);
    },
  );

  it('reports how many memories a partly copied backup lacks', async () => {
    const { freshServices, directory, rootPath } = await createBackedUpArchive();
    fs.rmSync(join(rootPath, '1987'), { recursive: true });

    expect(await restoreFrom(freshServices, directory)).toMatchObject({
      addedMemoryCount: 1,
      problems: [{ name: '1 memory', reason: 'missingDirectories' }],
    });
  });

  it('refuses a memory that claims the images of another', async () => {
    const { services, directory } = await createBackedUpArchive();
    editJson(findRobinDocument(directory), ({ record }) => (record.id = services.createId()));

    expect(await restoreFrom(services, directory)).toMatchObject({
      addedMemoryCount: 0,
      problems: [{ name: 'Robin', reason: 'damagedDocument' }],
    });
  });

  it('keeps a stored original that the backup describes differently', async () => {
    const { services, directory } = await createBackedUpArchive();
    editJson(findRobinDocument(directory), ({ record }) => {
      const [front, back] = Object.values(record.images);
      [front.original, back.original] = [back.original, front.original];
    });
    const expectedRecords = await readAllRecords(services);
    const expectedChecksums = readChecksums(services.rootDirectory, /originals/);

    await restoreFrom(services, directory);

    expect(await readAllRecords(services)).toEqual(expectedRecords);
    expect(readChecksums(services.rootDirectory, /originals/)).toEqual(expectedChecksums);
  });
});

describe('a backup that cannot be used', () => {
  function replaceWithUnrelatedFiles({ directory, rootPath }) {
    fs.rmSync(rootPath, { recursive: true });
    fs.mkdirSync(join(directory, 'records'));
    fs.writeFileSync(join(directory, 'records/records-2024.json'), '{"formatVersion":7}');
  }

  it.each([
    ['an unrelated directory', 'There is no backup in that folder', replaceWithUnrelatedFiles],
    [
      'a newer marker',
      'newer version of the app',
      ({ rootPath }) =>
        editJson(join(rootPath, 'keepsake-archive.json'), (marker) => marker.formatVersion++),
    ],
    [
      'a newer document',
      'newer version of the app',
      editRobinDocument((document) => document.formatVersion++),
    ],
    [
      'a memory id that leaves the directory',
      'points outside the backup',
      editRobinDocument(({ record }) => (record.id = '../../archive')),
    ],
    [
      'an image id that leaves the directory',
      'points outside the backup',
      editRobinDocument(
        ({ record }) => (record.images['..\\archive'] = Object.values(record.images)[0]),
      ),
    ],
    [
      'a file name that leaves the directory',
      'points outside the backup',
      editRobinDocument(({ images }) => (images[0].original.fileName = '../photo.jpg')),
    ],
    [
      'an extension that leaves the directory',
      'points outside the backup',
      editRobinDocument(
        ({ record }) => (Object.values(record.images)[0].original.extension = 'x/../../y'),
      ),
    ],
    [
      'an absolute path',
      'points outside the backup',
      editRobinDocument((document) => (document.relativePath = '/photos')),
    ],
    [
      'a JSON file above 64 MB',
      'larger than 64 MB',
      ({ directory }) => fs.truncateSync(findRobinDocument(directory), 64 * 2 ** 20 + 1),
    ],
    [
      'a file that iCloud has not downloaded',
      'still in iCloud',
      ({ directory }) =>
        fs.writeFileSync(join(dirname(findRobinDocument(directory)), '.front.jpg.icloud'), ''),
    ],
    [
      'too little space',
      'Not enough space on this device',
      ({ freshServices }) =>
        jest.spyOn(freshServices.files, 'getFreeByteCount').mockResolvedValue(30_000_000),
    ],
  ])('changes nothing for %s, and says "%s"', async (_name, expectedText, prepareInput) => {
    const archive = await createBackedUpArchive();
    const { freshServices, directory } = archive;
    const expectedRecords = await readAllRecords(freshServices);
    prepareInput(archive);

    await expect(restoreFrom(freshServices, directory)).rejects.toMatchObject({
      userMessage: expect.stringContaining(expectedText),
    });
    expect(await readAllRecords(freshServices)).toEqual(expectedRecords);
    expect(listStoredFiles(freshServices)).toEqual([]);
  });
});
