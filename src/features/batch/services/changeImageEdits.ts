import type { ImageEdits } from '@/features/images/types';
import { getMemory } from '@/features/memories/services/getMemory';
import { updateMemory } from '@/features/memories/services/updateMemory';
import { createMemoryDeletedError } from '@/features/memories/utils/createMemoryDeletedError';
import { getMemoryContent } from '@/features/memories/utils/getMemoryContent';
import type { Services } from '@/lib/services/types';

export type EditsChange = (edits: ImageEdits) => ImageEdits;

export async function changeImageEdits(
  services: Services,
  memoryId: string,
  imageId: string,
  changeEdits: EditsChange,
): Promise<void> {
  const memory = await getMemory(services, memoryId);
  if (!memory) throw createMemoryDeletedError(memoryId);

  const before = getMemoryContent(memory);
  const images = before.images.map((image) =>
    image.id === imageId ? { ...image, edits: changeEdits(image.edits) } : image,
  );
  await updateMemory(services, memoryId, before, { ...before, images });
}
