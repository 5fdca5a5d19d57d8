import { screen } from '@testing-library/react-native';

import type { MemoryDetails } from '@/features/memories/types';

import { addMemory } from '../archiveFixtures';
import { createTestServices } from '../createTestServices';
import { renderApp } from './renderApp';

/** Saves one memory for each item of `memories`, oldest first, and waits for Gallery to list them. */
export async function renderGallery(memories: (Partial<MemoryDetails> & { createdAt?: number })[]) {
  let currentTime: number | undefined;
  const services = await createTestServices({ getCurrentTime: () => currentTime ?? Date.now() });
  for (const [index, { createdAt, ...details }] of memories.entries()) {
    currentTime = createdAt ?? Date.now() - memories.length + index;
    await addMemory(services, details);
  }
  currentTime = undefined;
  await renderApp(services);
  await screen.findByRole('button', { name: 'Select' });
  return services;
}
