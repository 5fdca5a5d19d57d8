import { screen } from '@testing-library/react-native';

import { createTestServices } from '../createTestServices';
import { createSavedMemory } from '../draftFixtures';
import { renderApp } from '../screens/renderApp';
import { listVisibleTexts } from '../screens/screenActions';

it('places a memory by its month, and an undated one by its creation date', async () => {
  const services = await createTestServices({
    getCurrentTime: () => new Date(2024, 5, 14).getTime(),
  });
  await createSavedMemory(services, 1, { title: 'Drawing', memoryDate: '2019-03' });
  await createSavedMemory(services, 1, { title: 'Lemons' });

  await renderApp(services, '/timeline');
  await screen.findByText('Drawing');

  expect(listVisibleTexts(/^(\d{4}|June|March|Drawing|Lemons|date unknown)$/)).toEqual([
    '2024',
    'June',
    'Lemons',
    'date unknown',
    '2019',
    'March',
    'Drawing',
  ]);
});
