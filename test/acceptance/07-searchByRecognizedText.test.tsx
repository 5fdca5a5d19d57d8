import { fireEvent, screen, within } from '@testing-library/react-native';

import { themeColors } from '@/shared/theme/colors';
import { addMemory } from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';
import { createFakeRecognizer } from '@test/fakeRecognizer';
import { renderApp } from '@test/renderApp';

import { addRenderableMemory } from '../archiveFixtures';

it('finds a card by the text in its image, and highlights the match', async () => {
  const services = await createTestServices({
    recognizer: createFakeRecognizer('Happy retirement'),
  });
  await addMemory(services, { title: 'Ferry ticket' });
  await addRenderableMemory(services, { title: 'Sailboat card' });
  await renderApp(services, '/search');

  fireEvent.changeText(await screen.findByLabelText('Search memories'), 'retire');

  const result = within(await screen.findByRole('button', { name: /Sailboat card/ }));
  expect(result.getByText('Happy retirement')).toBeOnTheScreen();
  expect(result.getByText('retire')).toHaveStyle({ backgroundColor: themeColors.light.highlight });
  expect(screen.queryByText('Ferry ticket')).toBeNull();
});
