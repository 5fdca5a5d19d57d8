import { getOriginalPath } from '@/features/images/utils/imagePaths';
import { archiveRecordSchema } from '@/features/memories/records/schema';
import { countMemories } from '@/features/memories/services/countMemories';
import { listMemories } from '@/features/memories/services/listMemories';
import { listMemoryIds } from '@/features/memories/services/listMemoryIds';
import { readContent, takeQueuedRecords } from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';
import { getSampleUri } from '@test/getSampleUri';

import { loadArchiveScenario } from './loadArchiveScenario';
import { serveSharedSampleFiles } from './sharedSampleFiles';

async function createArchive(archiveOption) {
  const services = await createTestServices();
  await loadArchiveScenario(services, archiveOption, getSampleUri);
  return services;
}

it.each([
  ['samples', 18],
  ['40', 40],
])('loads "%s" as %i memories with readable covers', async (archiveOption, expectedCount) => {
  const services = await createArchive(archiveOption);
  const files = serveSharedSampleFiles(services.files);

  const covers = (await listMemories(services, {}, null)).items.map(({ cover }) => cover);

  expect(covers).toHaveLength(expectedCount);
  for (const cover of covers)
    expect(await files.getMd5(getOriginalPath(cover))).toBe(cover.original.md5);
});

it('generates records that sync and backup accept', async () => {
  const records = await takeQueuedRecords(await createArchive('40'));

  expect(archiveRecordSchema.array().parse(records)).toEqual(records);
});

it('puts a memory at every limit first in "extremes"', async () => {
  const services = await createArchive('extremes');

  const { details, images } = await readContent(services, (await listMemoryIds(services, {}))[0]);

  const lengths = [details.title, details.senders, details.notes, images].map(
    ({ length }) => length,
  );
  expect(lengths).toEqual([120, 12, 5000, 20]);
});

it('leaves an archive that has memories unchanged', async () => {
  const services = await createArchive('2');

  await loadArchiveScenario(services, 'samples', getSampleUri);

  expect((await countMemories(services, {})).memoryCount).toBe(2);
});
