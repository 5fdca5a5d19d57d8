import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { addMemory, storeStubImages } from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';
import { createSavedMemory } from '@test/draftFixtures';
import { playImage } from '@test/screens/playImage';
import { renderApp } from '@test/screens/renderApp';
import { pressButton } from '@test/screens/screenActions';
import { setAppState } from '@test/screens/setAppState';

import { MontageScreen } from './MontageScreen';

let services;

const openMontage = () => renderApp(services, '/montage?title=Gallery&query={}');

beforeEach(async () => {
  services = await createTestServices();
  await createSavedMemory(services, 2, { title: 'Robin', memoryDate: '1987-12' });
});

it('captions an image with its date at the stored precision', async () => {
  await openMontage();

  expect(await screen.findByText('December 1987')).toBeOnTheScreen();
});

it('plays at the default speed of the settings', async () => {
  await services.settings.saveState({ montageSeconds: 2 });
  await openMontage();

  await playImage('Robin', 2000);

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

it('plays at a speed that is chosen in the player', async () => {
  await openMontage();
  await pressButton(/^Montage speed/);
  await pressButton('Faster');
  await pressButton('Done');

  await playImage('Robin', 3000);

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

it('does not advance before the image is visible', async () => {
  await openMontage();
  await screen.findByLabelText('Robin');
  await pressButton('Pause');

  jest.useFakeTimers();
  fireEvent.press(screen.getByRole('button', { name: 'Play' }));
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  jest.useRealTimers();

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

it('replays from the first image after the end', async () => {
  await openMontage();
  await pressButton('Next photo');
  await pressButton('Next photo');

  await pressButton('Replay');

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

it('does not advance in the background', async () => {
  await openMontage();
  await screen.findByText('1 of 2');
  await setAppState('background');

  await playImage('Robin', 10_000);

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

it('lets the screen sleep once paused', async () => {
  const releaseScreen = jest.fn();
  services.keepScreenAwake = () => releaseScreen;
  await openMontage();

  await pressButton('Pause');

  expect(releaseScreen).toHaveBeenCalledTimes(1);
});

it('shows a labelled placeholder for an unreadable image', async () => {
  await addMemory(services, { title: 'Damaged' });
  await openMontage();

  expect(await screen.findByLabelText('Image unavailable')).toBeOnTheScreen();
});

it('mounts at most three images', async () => {
  await addMemory(services, {}, await storeStubImages(services, 20));
  await createSavedMemory(services, 5, { title: 'Garden' });
  await openMontage();

  await screen.findByLabelText('Garden');

  expect(screen.UNSAFE_getByType(MontageScreen).findAllByType(Image)).toHaveLength(3);
});
