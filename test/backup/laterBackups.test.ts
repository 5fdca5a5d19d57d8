import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { deleteMemories } from '@/features/memories/services/deleteMemories';
import { updateDetails } from '@/features/memories/services/updateDetails';

import { addRenderableMemory, updateImages } from '../archiveFixtures';
import { restartServices } from '../createTestServices';
import {
  alterFile,
  backUpTo,
  createBackedUpArchive,
  findFiles,
  interceptWrites,
  listImageCounts,
  readChecksums,
  readIndexPage,
  restoreFrom,
} from './backupFixtures';

async function listWrittenNames(services, directory) {
  const names = [];
  const observedServices = interceptWrites(services, (_writeNumber, write, path) => {
    names.push(basename(path).replace(/-[\da-f-]{8,}(?=[-.])/, ''));
    return write();
  });
  await backUpTo(observedServices, directory);
  return names;
}

describe('a later backup to the same directory', () => {
  it('writes nothing when nothing has changed', async () => {
    const { services, directory } = await createBackedUpArchive();

    expect(await listWrittenNames(services, directory)).toEqual([]);
  });

  it('continues the backup when its own directory is picked', async () => {
    const { services, rootPath } = await createBackedUpArchive();

    expect(await listWrittenNames(services, rootPath)).toEqual([]);
  });

  it('continues a backup that was renamed', async () => {
    const { services, directory, rootPath } = await createBackedUpArchive();
    fs.renameSync(rootPath, join(directory, 'Mum’s cards'));

    expect(await listWrittenNames(services, directory)).toEqual([]);
  });

  it('does not read unchanged images again', async () => {
    const { services, directory } = await createBackedUpArchive();
    const getMd5 = jest.spyOn(services.externalStorage, 'getMd5');

    await backUpTo(services, directory);

    expect(getMd5).not.toHaveBeenCalled();
  });

  it('does not read the documents of unchanged memories again', async () => {
    const { services, directory } = await createBackedUpArchive();
    const readText = jest.spyOn(services.externalStorage, 'readText');

    await backUpTo(services, directory);

    expect(readText).not.toHaveBeenCalledWith(expect.stringContaining('/memory-'));
  });

  it('writes only a document and the index for a changed title', async () => {
    const { services, directory, robinId } = await createBackedUpArchive();
    await updateDetails(services, robinId, { title: 'Robin in the snow', memoryDate: '1990' });

    expect(await listWrittenNames(services, directory)).toEqual(['memory.json', 'index.html']);
  });

  it('adds a rendered copy, and no original, for a rotated image', async () => {
    const { services, directory, ticketId } = await createBackedUpArchive();
    await updateImages(services, ticketId, ([image]) => [
      { ...image, edits: { ...image.edits, rotation: 90 } },
    ]);

    expect(await listWrittenNames(services, directory)).toEqual([
      'memory.json',
      'front.jpg',
      'index.html',
    ]);
  });

  it('leaves every earlier image and document as it was after edits and deletions', async () => {
    const { services, directory, robinId, ticketId } = await createBackedUpArchive();
    const expectedChecksums = readChecksums(directory, /\.(jpg|json)$/);
    await updateImages(services, robinId, ([front]) => [front]);
    await deleteMemories(services, [ticketId]);

    await backUpTo(services, directory);

    expect(readChecksums(directory)).toMatchObject(expectedChecksums);
  });

  it.each([
    ['removed', fs.rmSync],
    ['altered', alterFile],
  ])('copies again an original that was %s', async (_name, damageFile) => {
    const { services, freshServices, directory } = await createBackedUpArchive();
    damageFile(findFiles(directory, /back-.*-original/)[0]);

    await backUpTo(services, directory);

    expect((await restoreFrom(freshServices, directory)).problems).toEqual([]);
  });

  it('replaces a damaged document without copying its images again', async () => {
    const { services, directory } = await createBackedUpArchive();
    fs.writeFileSync(findFiles(directory, /robin.*json/)[0], 'damaged');

    expect(await listWrittenNames(services, directory)).toEqual(['memory.json']);
  });

  it('follows a memory directory that was renamed', async () => {
    const { services, directory, rootPath } = await createBackedUpArchive();
    fs.renameSync(dirname(findFiles(directory, /robin/)[0]), join(rootPath, '1987/Gran #1'));

    expect(await listWrittenNames(services, directory)).toEqual(['memory.json', 'index.html']);
    expect(readIndexPage(rootPath)).toContain('src="1987/Gran%20%231/front-');
  });

  it('keeps newer work when a stale device backs up', async () => {
    const { services, freshServices, directory, rootPath, robinId } = await createBackedUpArchive();
    const staleServices = await restartServices(services);
    await updateDetails(services, robinId, { title: 'Newer title' });
    await backUpTo(services, directory);

    await backUpTo(staleServices, directory);
    await restoreFrom(freshServices, directory);

    expect(await listImageCounts(freshServices)).toContainEqual(['Newer title', 2]);
    expect(readIndexPage(rootPath)).toContain('Newer title');
  });

  it('keeps the memories of another device in index.html', async () => {
    const { freshServices, directory, rootPath } = await createBackedUpArchive();
    await addRenderableMemory(freshServices, { title: 'Drawing' });

    await backUpTo(freshServices, directory);

    expect(readIndexPage(rootPath).match(/<article>/g)).toHaveLength(3);
  });

  it('moves a deleted memory to the end of index.html', async () => {
    const { services, directory, rootPath, robinId } = await createBackedUpArchive();
    await deleteMemories(services, [robinId]);

    await backUpTo(services, directory);

    expect(readIndexPage(rootPath)).toMatch(/>Ticket<.*<h2>Deleted from the app.*>Robin</s);
  });

  it('keeps the notes of a deleted memory in the backup, and not on this device', async () => {
    const { services, directory, rootPath, robinId } = await createBackedUpArchive();
    await updateDetails(services, robinId, { notes: 'confidential' });
    await backUpTo(services, directory);

    await deleteMemories(services, [robinId]);
    fs.renameSync(rootPath, join(directory, 'Moved'));
    await backUpTo(services, directory);

    const databasePaths = findFiles(services.rootDirectory, /^archive\.db/);
    expect(databasePaths.filter((path) => fs.readFileSync(path).includes('confidential'))).toEqual(
      [],
    );
    expect(readIndexPage(join(directory, 'Moved'))).toContain('confidential');
  });

  it('drops a deleted memory from index.html once its directory is removed', async () => {
    const { services, directory, rootPath, robinId } = await createBackedUpArchive();
    await deleteMemories(services, [robinId]);
    fs.rmSync(join(rootPath, '1987'), { recursive: true });

    await backUpTo(services, directory, { scope: 'changed' });

    expect(readIndexPage(rootPath)).not.toContain('Robin');
  });

  it('leaves an index.html that the app did not write', async () => {
    const { services, directory, rootPath } = await createBackedUpArchive();
    fs.writeFileSync(join(rootPath, 'index.html'), 'My own page');

    await backUpTo(services, directory);

    expect(readIndexPage(rootPath)).toBe('My own page');
  });
});
