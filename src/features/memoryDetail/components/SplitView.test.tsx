import { screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createTestServices } from '@test/createTestServices';
import { createDraft } from '@test/draftFixtures';
import { renderApp } from '@test/screens/renderApp';
import { renderGallery } from '@test/screens/renderGallery';
import { pressButton } from '@test/screens/screenActions';
import { setWindow } from '@test/screens/setWindow';

it('opens a memory as a screen on a phone', async () => {
  await renderGallery([{ title: 'Robin card' }]);
  await pressButton(/^Robin card/);

  expect(await screen.findByRole('button', { name: 'Back to Gallery' })).toBeOnTheScreen();
});

it('opens a newly saved memory beside Gallery on a tablet', async () => {
  setWindow({ width: 1180, height: 820 });
  const services = await createTestServices();
  const draftId = await createDraft(services, 1, { title: 'Robin card' });
  await renderApp(services, `/draft/${draftId}/details`);
  await pressButton('Save memory');

  const pane = within(await screen.findByLabelText('Memory details'));
  expect(await pane.findByText('Robin card')).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});
