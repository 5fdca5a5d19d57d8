import { deleteImageFiles } from '@/features/images/services/deleteImageFiles';
import { importImage } from '@/features/images/services/importImage';
import type { ExampleImageRole, Services } from '@/lib/services/types';
import { exampleMemory } from '@/shared/strings/exampleMemory';

import { addMemoryRecord } from '../records/memoryRecords';
import { writeArchive, type ArchiveWriter } from '../records/writeArchive';
import type { MemoryImage } from '../types';
import { getExampleId } from './getExampleId';
import { writeImageText } from './setImageText';

type ExampleImage = MemoryImage & { role: ExampleImageRole };

const EXAMPLE_ROLES: ExampleImageRole[] = ['front', 'inside', 'back'];

/** Returns `id`, or the id of an example that a concurrent call has added. */
async function writeExample(
  writer: ArchiveWriter,
  id: string,
  images: ExampleImage[],
): Promise<string> {
  const existingId = await getExampleId({ database: writer.transaction });
  if (existingId) return existingId;
  await addMemoryRecord(writer, id, { details: exampleMemory.details, images }, true);
  for (const image of images) {
    await writeImageText(writer, image.id, exampleMemory.imageTexts[image.role]);
  }
  return id;
}

/** Adds the bundled example unless the archive has it, and returns its id. */
export async function addExample(services: Services): Promise<string> {
  let exampleId = await getExampleId(services);
  if (exampleId) return exampleId;

  const newId = services.createId();
  const images: ExampleImage[] = [];
  try {
    for (const role of EXAMPLE_ROLES) {
      const uri = await services.getExampleImageUri(role);
      const image = await importImage(services, { uri, fileName: null, isTemporary: false });
      images.push({ ...image, role });
    }
    exampleId = await writeArchive(services, (writer) => writeExample(writer, newId, images));
    return exampleId;
  } finally {
    const imageIds = images.map(({ id }) => id);
    if (exampleId !== newId) await deleteImageFiles(services, imageIds);
  }
}
