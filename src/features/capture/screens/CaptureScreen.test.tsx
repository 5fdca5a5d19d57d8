import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listDrafts } from '@/features/editor/services/draftStore';
import { createTestServices, restartServices } from '@test/createTestServices';
import { createDraft } from '@test/draftFixtures';
import { CameraView, fakeCamera } from '@test/fakeCamera';
import { openCamera, takePhoto } from '@test/screens/captureActions';
import { findAlert, pressButton } from '@test/screens/screenActions';
import { setAppState } from '@test/screens/setAppState';

let services;

const listImages = (source = services) => listDrafts(source)[0].content.images;

beforeEach(async () => {
  services = await createTestServices();
});

it('disables Done until the first capture', async () => {
  await openCamera(services);

  expect(await screen.findByRole('button', { name: 'Done' })).toBeDisabled();
});

it('keeps a capture when the process ends', async () => {
  await openCamera(services);

  await takePhoto();

  expect(listImages(await restartServices(services))).toHaveLength(1);
});

it('replaces a retaken image at its index', async () => {
  await openCamera(services);
  await takePhoto();
  await takePhoto();
  const [front, inside] = listImages();

  await pressButton(/^Front/);
  await pressButton('Retake');
  await pressButton('Take photo');

  await waitFor(() => expect(listImages()[0].id).not.toBe(front.id));
  expect(listImages()).toMatchObject([{ role: 'front' }, { id: inside.id }]);
});

it('returns to the step of a removed image', async () => {
  await openCamera(services);
  await takePhoto();

  await pressButton(/^Front/);
  await pressButton('Remove');

  expect(await screen.findByText('Start with the front')).toBeOnTheScreen();
  expect(listImages()).toEqual([]);
});

it('turns the light on', async () => {
  await openCamera(services);

  await pressButton(/light on/i);

  expect(screen.UNSAFE_getByType(CameraView).props.enableTorch).toBe(true);
});

it('zooms in for a small keepsake', async () => {
  await openCamera(services);

  await pressButton(/zoom/i);

  expect(screen.UNSAFE_getByType(CameraView).props.zoom).toBeGreaterThan(0);
});

it('asks before leaving with a capture', async () => {
  await openCamera(services);
  await takePhoto();

  await pressButton('Close');

  expect((await findAlert(services)).buttonLabels).toContain('Discard');
});

it('reports a failed capture', async () => {
  await openCamera(services, { takePicture: () => Promise.reject(new Error('Out of memory')) });

  await pressButton('Take photo');

  expect(await screen.findByText(/That photo didn’t work/)).toBeOnTheScreen();
});

it('reports a full disk when a capture resolves without a uri', async () => {
  services.files.getFreeByteCount = async () => 0;
  await openCamera(services, { takePicture: async () => ({}) });

  await pressButton('Take photo');

  expect(await screen.findByText('Not enough space on this device')).toBeOnTheScreen();
});

it('explains a camera that fails to mount', async () => {
  await openCamera(services, { isAvailable: false });

  expect(await screen.findByText('The camera didn’t start')).toBeOnTheScreen();
});

it('checks the permission again on return to the foreground', async () => {
  await openCamera(services, { permissionStatus: 'denied' });
  await screen.findByText('The camera is turned off');

  await setAppState('background');
  fakeCamera.permissionStatus = 'granted';
  await setAppState('active');

  expect(await screen.findByText('Start with the front')).toBeOnTheScreen();
});

it('disables the shutter at 20 images', async () => {
  const draftId = await createDraft(services, 20);
  await openCamera(services);
  await screen.findByText('Start with the front');

  act(() => router.push(`/draft/${draftId}/capture`));

  expect(await screen.findByText('A memory can hold up to 20 images.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});
