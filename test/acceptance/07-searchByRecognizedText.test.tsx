import { screen, within } from '@testing-library/react-native';

import { themeColors } from '@/shared/theme/colors';

import { addMemory, addRenderableMemory } from '../archiveFixtures';
import { createTestServices } from '../createTestServices';
import { createFakeRecognizer } from '../fakeRecognizer';
import { renderApp } from '../screens/renderApp';
import { typeText } from '../screens/screenActions';

it('finds a card by the text in its image, and highlights the match', async () => {
  const services = await createTestServices({
    recognizer: createFakeRecognizer('Happy retirement'),
  });
  await addMemory(services, { title: 'Ferry ticket' });
  await addRenderableMemory(services, { title: 'Sailboat card' });
  await renderApp(services, '/search');

  await typeText('Search memories', 'retire');

  const result = within(await screen.findByRole('button', { name: /Sailboat card/ }));
  expect(result.getByText('Happy retirement')).toBeOnTheScreen();
  expect(result.getByText('retire')).toHaveStyle({ backgroundColor: themeColors.light.highlight });
  expect(screen.queryByText('Ferry ticket')).toBeNull();
});
