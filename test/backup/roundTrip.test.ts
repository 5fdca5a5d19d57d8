import fs from 'node:fs';
import { dirname, join } from 'node:path';

import { getBackupStatus } from '@/features/backup/services/backupStatus';
import { addExample } from '@/features/memories/services/addExample';
import { createLabel } from '@/features/memories/services/createLabel';
import { listLabels } from '@/features/memories/services/listLabels';
import { mergeLabels } from '@/features/memories/services/mergeLabels';
import { loadArchiveScenario } from '@dev/sampleData/loadArchiveScenario';

import { addRenderableMemory, readContent, TILTED_CORNERS, updateImages } from '../archiveFixtures';
import { createTestServices, listStoredFiles } from '../createTestServices';
import { getSampleUri } from '../getSampleUri';
import { createTemporaryDirectory } from '../node/createTemporaryDirectory';
import {
  backUpTo,
  createArchive,
  findFiles,
  readAllRecords,
  readChecksums,
  restoreFrom,
} from './backupFixtures';

describe('the sample archive, backed up and restored on a fresh install', () => {
  let source, target, directory, html;

  beforeAll(async () => {
    source = await createTestServices();
    await loadArchiveScenario(source, 'samples', getSampleUri);
    await addExample(source);
    for (const title of [
      'Grüße / Oma? 🎂',
      'Grüße / Oma? 🎂',
      '<script>',
      '祝奶奶生日快乐',
      '../../CON',
    ]) {
      await addRenderableMemory(source, { title, notes: '../notes', tags: ['/tag'] });
    }
    await createLabel(source, 'tag', 'unused');
    const [firstPerson, secondPerson] = (await listLabels(source, 'person')).filter(
      ({ isExample }) => !isExample,
    );
    await mergeLabels(source, 'person', firstPerson.id, secondPerson.id);

    directory = createTemporaryDirectory();
    await backUpTo(source, directory);
    html = fs.readFileSync(join(directory, 'Keepsake Archive/index.html'), 'utf8');
    target = await createTestServices();
    await restoreFrom(target, directory);
  });

  it('gives equal records, without the example', async () => {
    expect(await readAllRecords(target)).toEqual(await readAllRecords(source));
  });

  it('gives byte-identical originals', () => {
    const paths = listStoredFiles(target).filter((path) => path.includes('originals'));

    expect(paths).toHaveLength(30);
    for (const path of paths) {
      const [expectedBytes, bytes] = [source, target].map(({ rootDirectory }) =>
        fs.readFileSync(join(rootDirectory, path)),
      );
      expect(bytes.equals(expectedBytes)).toBe(true);
    }
  });

  it('renders every image again', () => {
    expect(findFiles(target.rootDirectory, /^documents\/rendered/)).toHaveLength(30);
  });

  it('counts the restored memories as backed up', async () => {
    expect(await getBackupStatus(target)).toMatchObject({ memoryCount: 23, unprotectedCount: 0 });
  });

  it('uses only ASCII letters, digits and hyphens in names', () => {
    const paths = fs.readdirSync(join(directory, 'Keepsake Archive'), { recursive: true });

    expect(paths.filter((path) => !/^[a-z0-9/-]+(\.[a-z]+)?$/.test(path))).toEqual([]);
  });

  it('gives memories with one title a readable directory each', () => {
    expect(new Set(findFiles(directory, /\/grusse-oma-\w{8}\//).map(dirname)).size).toBe(2);
  });

  it('shows every memory in index.html, with titles escaped', () => {
    expect(html.match(/<article>/g)).toHaveLength(23);
    expect(html).toContain('&lt;script&gt;');
    expect(html).not.toContain('<script');
  });

  it('links index.html only to files of the backup', () => {
    const urls = [...html.matchAll(/(?:src|href)="([^#"][^"]*)"/g)].map(([, url]) => url);

    expect(new Set(urls.map((url) => join(directory, 'Keepsake Archive', url)))).toEqual(
      new Set(findFiles(directory, /\.jpg$/)),
    );
  });

  it('writes nothing when the restored device backs up to the same directory', async () => {
    const expectedChecksums = readChecksums(directory);

    await backUpTo(target, directory);

    expect(readChecksums(directory)).toEqual(expectedChecksums);
  });
});

it('restores the corners of a straightened image', async () => {
  const { services, ticketId, directory } = await createArchive();
  await updateImages(services, ticketId, ([image]) => [
    { ...image, edits: { ...image.edits, corners: TILTED_CORNERS } },
  ]);
  await backUpTo(services, directory);
  const freshServices = await createTestServices();

  await restoreFrom(freshServices, directory);

  const { images } = await readContent(freshServices, ticketId);
  expect(images[0].edits.corners).toEqual(TILTED_CORNERS);
});
