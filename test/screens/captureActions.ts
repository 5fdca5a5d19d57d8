import { screen, waitFor } from '@testing-library/react-native';

import { createPhotoUris } from '../draftFixtures';
import { fakeCamera } from '../fakeCamera';
import { renderApp } from './renderApp';
import { pressButton, setSwitch } from './screenActions';

/** Opens Add › Camera from Timeline. `cameraOverrides` replace the defaults of a working camera. */
export async function openCamera(services, cameraOverrides: Partial<typeof fakeCamera> = {}) {
  Object.assign(fakeCamera, {
    permissionStatus: 'granted',
    isAvailable: true,
    takePicture: async () => ({ uri: (await createPhotoUris(1))[0] }),
    ...cameraOverrides,
  });
  await renderApp(services, '/timeline');
  await pressButton('Add');
  await pressButton(/^Camera/);
}

export async function openBatchCamera(...args: Parameters<typeof openCamera>) {
  await openCamera(...args);
  await setSwitch('Several keepsakes', true);
}

/** Presses the shutter and waits until the capture has ended. */
export async function takePhoto() {
  const countThumbnails = () => screen.queryAllByLabelText(/\d+ of \d+$/).length;
  const initialCount = countThumbnails();
  await pressButton('Take photo');
  await waitFor(() => {
    expect(countThumbnails()).toBe(initialCount + 1);
    expect(screen.getByLabelText('Close')).toBeEnabled();
  });
}

export async function startNextItem() {
  await pressButton('Next item');
  await screen.findByText('Start with the front');
}
