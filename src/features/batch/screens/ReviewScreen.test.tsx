import { screen, waitFor } from '@testing-library/react-native';

import { readContent, takeQueuedRecords } from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';
import { createPhotoUris, createSavedMemory } from '@test/draftFixtures';
import { fakeCamera } from '@test/fakeCamera';
import { renderApp } from '@test/screens/renderApp';
import { pressAlertButton, pressButton, typeText } from '@test/screens/screenActions';

let services;
let memoryId;

const openReview = () => renderApp(services, `/batch/review?memoryIds=${memoryId}&source=camera`);
const readImage = async () => (await readContent(services, memoryId)).images[0];
const readTitle = async () => (await readContent(services, memoryId)).details.title;
const typeTitle = (text) => typeText('What’s on the front?', text);

beforeEach(async () => {
  services = await createTestServices();
  memoryId = await createSavedMemory(services, 1, { title: 'Keepsake 1' });
  fakeCamera.takePicture = async () => ({ uri: (await createPhotoUris(1))[0] });
});

it('saves a typed title', async () => {
  await openReview();

  await typeTitle('Robin in the snow');

  await waitFor(async () => expect(await readTitle()).toBe('Robin in the snow'));
});

it('restores the generated title when the field is emptied', async () => {
  await openReview();
  await typeTitle('Robin');
  await waitFor(async () => expect(await readTitle()).toBe('Robin'));

  await typeTitle('');

  await waitFor(async () => expect(await readTitle()).toBe('Keepsake 1'));
});

it('shows the limit at a title of 121 characters', async () => {
  await openReview();

  await typeTitle('a'.repeat(121));

  expect(await screen.findByText(/120 characters/)).toBeOnTheScreen();
});

it('rotates twice on two quick taps', async () => {
  await openReview();

  await pressButton('Rotate');
  await pressButton('Rotate');

  await waitFor(async () => expect((await readImage()).edits.rotation).toBe(180));
});

it('undoes a rotation on Reset crop', async () => {
  await openReview();
  await pressButton('Rotate');

  await pressButton('Reset crop');

  await waitFor(async () => expect((await readImage()).edits.rotation).toBe(0));
});

it('replaces a retaken image', async () => {
  const { id: initialImageId } = await readImage();
  await openReview();

  await pressButton('Retake');
  await pressButton('Take photo');

  await screen.findByText(/Have a look/);
  expect((await readImage()).id).not.toBe(initialImageId);
});

it('retakes an image again after the first retake could not be saved', async () => {
  const { id: initialImageId } = await readImage();
  await openReview();
  await pressButton('Retake');
  const { moveFile } = services.files;
  services.files.moveFile = (source, path) =>
    path.includes('/rendered/') ? Promise.reject(new Error('ENOSPC')) : moveFile(source, path);
  await pressButton('Take photo');
  await pressAlertButton(services, 'OK');
  services.files.moveFile = moveFile;

  await pressButton('Retake');
  await pressButton('Take photo');

  await waitFor(async () => expect((await readImage()).id).not.toBe(initialImageId));
  expect((await readContent(services, memoryId)).images).toHaveLength(1);
});

it('offers a backup for memories without a second copy', async () => {
  await openReview();
  await pressButton('Done');

  await pressAlertButton(services, 'Back up now');

  await waitFor(() => expect(screen).toHavePathname('/settings/backup'));
});

it('closes without an offer when the memories are synced', async () => {
  services.recognizer.result = new Error('Recognition would queue the memory again');
  await takeQueuedRecords(services);
  await openReview();

  await pressButton('Done');

  await waitFor(() => expect(screen).toHavePathname('/'));
});
