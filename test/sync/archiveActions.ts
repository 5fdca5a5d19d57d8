import { createHash } from 'node:crypto';

import { NO_EDITS } from '@/features/images/utils/imageEdits';
import { getOriginalPath } from '@/features/images/utils/imagePaths';
import { getMemory } from '@/features/memories/services/getMemory';
import type { Memory, MemoryDetails, MemoryImage } from '@/features/memories/types';
import type { Services } from '@/lib/services/types';

import { addMemory, updateImages } from '../archiveFixtures';

/** Stores an original whose bytes repeat its id. Sync never decodes an image. */
async function storeImage(services: Services, byteCount = 4000): Promise<MemoryImage> {
  const id = services.createId();
  const bytes = Buffer.alloc(byteCount, id);
  const md5 = createHash('md5').update(bytes).digest('hex');
  const original = { extension: 'jpg', byteCount, md5, width: 400, height: 300 };
  await services.files.writeBytes(getOriginalPath({ id, original }), bytes);
  return { id, original, edits: NO_EDITS, role: 'extra' };
}

/** Saves a memory whose originals pass the size and checksum verification of a download. */
export async function addSyncableMemory(
  services: Services,
  details: Partial<MemoryDetails> = {},
  imageCount = 1,
): Promise<Memory> {
  const images = await Promise.all(Array.from({ length: imageCount }, () => storeImage(services)));
  return getMemory(services, await addMemory(services, details, images));
}

export async function addImage(services: Services, memoryId: string): Promise<MemoryImage> {
  const image = await storeImage(services);
  await updateImages(services, memoryId, (images) => [...images, image]);
  return image;
}

export async function removeImage(
  services: Services,
  memoryId: string,
  imageId: string,
): Promise<void> {
  await updateImages(services, memoryId, (images) => images.filter(({ id }) => id !== imageId));
}

/** Lists, sorted, the ids of the memory's images whose original is stored with the right bytes. */
export async function listIntactImageIds(services: Services, memoryId: string): Promise<string[]> {
  const ids: string[] = [];
  for (const image of (await getMemory(services, memoryId))?.images ?? []) {
    const md5 = image.hasOriginal && (await services.files.getMd5(getOriginalPath(image)));
    if (md5 === image.original.md5) ids.push(image.id);
  }
  return ids.sort();
}

export function getSortedIds(items: { id: string }[]): string[] {
  return items.map(({ id }) => id).sort();
}
