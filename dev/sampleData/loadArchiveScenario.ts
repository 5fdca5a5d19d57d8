import type { OriginalFile } from '@/features/images/types';
import { NO_EDITS } from '@/features/images/utils/imageEdits';
import { getOriginalPath } from '@/features/images/utils/imagePaths';
import { countMemories } from '@/features/memories/services/countMemories';
import type { StoredPath } from '@/lib/services/fileStorage';
import type { Services } from '@/lib/services/types';

import { generateMemories } from './generateMemories';
import { createExtremeMemory, listSampleMemories, SAMPLE_IMAGES } from './sampleMemories';
import { createSharedImageId, getSharedFilePath } from './sharedSampleFiles';
import { storeSampleMemories } from './storeSampleMemories';
import type { GetSampleUri, SampleImage, SampleMemory } from './types';

async function copySampleFile(
  { files }: Services,
  getSampleUri: GetSampleUri,
  { file, width, height }: SampleImage,
  path: StoredPath,
): Promise<OriginalFile> {
  await files.copyFromUri(await getSampleUri(file), path);
  const byteCount = (await files.getByteCount(path)) ?? 0;
  return { extension: 'jpg', byteCount, md5: await files.getMd5(path), width, height };
}

function loadWithOwnFiles(
  services: Services,
  memories: SampleMemory[],
  getSampleUri: GetSampleUri,
): Promise<void> {
  return storeSampleMemories(services, memories, async (image) => {
    const id = services.createId();
    const temporaryPath: StoredPath = `cache/samples/${id}`;
    const original = await copySampleFile(services, getSampleUri, image, temporaryPath);
    await services.files.moveFile(temporaryPath, getOriginalPath({ id, original }));
    return { id, original, edits: NO_EDITS };
  });
}

async function loadWithSharedFiles(
  services: Services,
  memories: SampleMemory[],
  getSampleUri: GetSampleUri,
): Promise<void> {
  const originals = await Promise.all(
    SAMPLE_IMAGES.map((image, index) =>
      copySampleFile(services, getSampleUri, image, getSharedFilePath(index)),
    ),
  );
  await storeSampleMemories(services, memories, async (image) => {
    const fileIndex = SAMPLE_IMAGES.findIndex(({ file }) => file === image.file);
    const id = createSharedImageId(services.createId(), fileIndex);
    return { id, original: originals[fileIndex], edits: NO_EDITS };
  });
}

/**
 * Fills an empty archive. `archiveOption` is `samples`, `extremes` or a number of memories to
 * generate. Generated images can be read only through `serveSharedSampleFiles`.
 */
export async function loadArchiveScenario(
  services: Services,
  archiveOption: string,
  getSampleUri: GetSampleUri,
): Promise<void> {
  if ((await countMemories(services, {})).memoryCount > 0) return;
  const now = services.getCurrentTime();

  if (archiveOption === 'samples') {
    await loadWithOwnFiles(services, listSampleMemories(now), getSampleUri);
  } else if (archiveOption === 'extremes') {
    await loadWithOwnFiles(
      services,
      [createExtremeMemory(now), ...listSampleMemories(now)],
      getSampleUri,
    );
  } else if (/^\d+$/.test(archiveOption)) {
    await loadWithSharedFiles(services, generateMemories(Number(archiveOption), now), getSampleUri);
  } else {
    throw new Error(`archiveOption is "${archiveOption}"; expected samples, extremes or a number`);
  }
}
