import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestServices } from '../createTestServices';
import { createSavedMemory } from '../draftFixtures';
import { playImage } from '../screens/playImage';
import { renderApp } from '../screens/renderApp';
import { pressButton, pressControl } from '../screens/screenActions';

beforeEach(async () => {
  const services = await createTestServices();
  for (const title of ['Oldest', 'Middle', 'Newest']) {
    await createSavedMemory(services, 1, { title, treasured: true });
  }
  await createSavedMemory(services, 1, { title: 'Ordinary' });
  await renderApp(services);
  await pressControl('tab', 'Treasured');
  await pressButton('Play montage');
  await screen.findByText('1 of 3');
});

it('keeps an image until 4 seconds have passed', async () => {
  await playImage('Newest', 3999);

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

it('plays the treasured images at 4 seconds each', async () => {
  await playImage('Newest', 4000);
  await playImage('Middle', 4000);

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  expect(screen.getByText('Oldest')).toBeOnTheScreen();
});

it('pauses on a tap', async () => {
  await act(async () => fireGestureHandler(getByGestureTestId('montage-tap')));

  await playImage('Newest', 10_000);

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});
