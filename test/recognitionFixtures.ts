import type { ImageRole } from '@/features/images/types';
import type { MemoryDetails } from '@/features/memories/types';
import type { Services } from '@/lib/services/types';

import { addMemory } from './archiveFixtures';
import { drawSolid, importFixture } from './imageFixtures';

/** Saves a memory whose images can be rendered, as recognition requires, and returns its id. */
export async function addRecognizableMemory(
  services: Services,
  details: Partial<MemoryDetails> = {},
  roles: ImageRole[] = ['front'],
): Promise<string> {
  const images = await Promise.all(
    roles.map(async (role) => ({
      ...(await importFixture(services, drawSolid(30, 40).jpeg())),
      role,
    })),
  );
  return addMemory(services, details, images);
}

/** Suspends the next recognition. Resolves, once it has started, with a function that finishes it. */
export function suspendNextRecognition({ recognizer }: Services): Promise<(text: string) => void> {
  return new Promise((onStart) => {
    jest
      .spyOn(recognizer, 'recognizeText')
      .mockImplementationOnce(() => new Promise((resolve) => onStart(resolve)));
  });
}
