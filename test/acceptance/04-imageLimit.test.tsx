import { screen } from 'expo-router/testing-library';

import { createTestServices } from '../createTestServices';
import { createSavedMemory, getDraftImages } from '../draftFixtures';
import { renderApp } from '../screens/renderApp';
import { findAlert, pressButton } from '../screens/screenActions';

it('blocks an import into a memory with 20 images and states the limit', async () => {
  const services = await createTestServices();
  const memoryId = await createSavedMemory(services, 20);
  await renderApp(services, `/memory/${memoryId}`);

  await pressButton('Edit');
  await pressButton('Edit images');
  await pressButton('Add images');

  expect((await findAlert(services)).message).toBe('A memory can hold up to 20 images.');
  expect(screen).toHavePathname(`/draft/${memoryId}/images`);
  expect(getDraftImages(services, memoryId)).toHaveLength(20);
});
