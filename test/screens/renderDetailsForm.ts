import { getDraft } from '@/features/editor/services/draftStore';
import type { MemoryDetails } from '@/features/memories/types';

import type { TestServices } from '../createTestServices';
import { createDraft } from '../draftFixtures';
import { renderApp } from './renderApp';

/** Opens the Details form of a new draft with one image. */
export async function renderDetailsForm(services: TestServices, details?: Partial<MemoryDetails>) {
  const draftId = await createDraft(services, 1, details);
  await renderApp(services, `/draft/${draftId}/details`);
  return { draftId, getDetails: () => getDraft(services, draftId).content.details };
}
