import { listImagesByMemory } from '@/features/memories/services/listImagesByMemory';
import { listMemories } from '@/features/memories/services/listMemories';
import type { MemoryCursor } from '@/features/memories/tables/memorySelection';
import type { MemoryQuery, MemorySummary, SavedImage } from '@/features/memories/types';
import type { Page } from '@/lib/query/usePagedArchiveQuery';
import type { Services } from '@/lib/services/types';

export interface Slide {
  memory: MemorySummary;
  image: SavedImage;
}

/** Lists every image of one page of memories, in display order. */
export async function listSlides(
  services: Services,
  query: MemoryQuery,
  cursor: MemoryCursor | null,
): Promise<Page<Slide, MemoryCursor>> {
  const { items: memories, nextCursor } = await listMemories(services, query, cursor);
  const imagesByMemoryId = await listImagesByMemory(
    services,
    memories.map(({ id }) => id),
  );
  const items = memories.flatMap((memory) =>
    (imagesByMemoryId.get(memory.id) ?? []).map((image) => ({ memory, image })),
  );
  return { items, nextCursor };
}
