import { screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../createTestServices';
import { createPhotoUris } from '../draftFixtures';
import { openCamera } from '../screens/captureActions';
import { pressButton } from '../screens/screenActions';

let services;

beforeEach(async () => {
  services = await createTestServices({ openSystemSettings: jest.fn() });
  await openCamera(services, { permissionStatus: 'denied' });
  await screen.findByText('The camera is turned off');
});

it('opens the system settings from the explanation', async () => {
  await pressButton('Open settings');

  await waitFor(() => expect(services.openSystemSettings).toHaveBeenCalled());
});

it('still imports from the photo library', async () => {
  services.photoLibrary.pickedUris = await createPhotoUris(2);

  await pressButton('Photo library');

  expect(await screen.findByText('2 of 20')).toBeOnTheScreen();
});
