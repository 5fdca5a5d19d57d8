import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeCloud } from '@dev/fakeSyncStore';

import { listTitles } from '../archiveFixtures';
import { createPhotoUris } from '../draftFixtures';
import { renderApp } from '../screens/renderApp';
import { pressAlertButton, pressButton, typeText } from '../screens/screenActions';
import { createFakeCloudDevice } from '../sync/devices';

it('adds, finds and deletes a memory in airplane mode, and reports being offline', async () => {
  const device = await createFakeCloudDevice(createFakeCloud('offline'));
  device.photoLibrary.pickedUris = await createPhotoUris(1);
  await renderApp(device);

  await pressButton('Add your first memory');
  await pressButton('Photo library');
  await pressButton('Next');
  await typeText('Title', 'Boarding pass');
  await pressButton('Save memory');
  await screen.findByRole('heading', { name: 'Boarding pass' });

  act(() => router.dismissTo('/search'));
  await typeText('Search memories', 'board');
  await pressButton(/Boarding pass/);

  await pressButton('Delete memory');
  await pressAlertButton(device, 'Delete');
  expect(await screen.findByText('Nothing matched')).toBeOnTheScreen();
  expect(await listTitles(device)).toEqual([]);

  act(() => router.navigate('/settings'));
  expect(await screen.findByText('Unavailable – offline')).toBeOnTheScreen();
});
