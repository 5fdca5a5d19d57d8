import { screen } from '@testing-library/react-native';
import sharp from 'sharp';

import { listMemoryIds } from '@/features/memories/services/listMemoryIds';
import { readContent } from '@test/archiveFixtures';
import { createTestServices } from '@test/createTestServices';
import { createPhotoUris, createUnreadableUri } from '@test/draftFixtures';
import { writePhoto } from '@test/imageFixtures';
import { renderApp } from '@test/screens/renderApp';
import { findAlert, pressButton, pressControl } from '@test/screens/screenActions';

let services;

async function pickPhotos(uris) {
  services = await createTestServices();
  services.photoLibrary.pickedUris = uris;
  await renderApp(services, '/batch/import');
}

async function saveGroups() {
  await pressButton(/^Save/);
  await screen.findByText(/Have a look/);
}

async function listRolesByMemory() {
  const memoryIds = (await listMemoryIds(services, {})).reverse();
  const contents = await Promise.all(memoryIds.map((id) => readContent(services, id)));
  return contents.map(({ images }) => images.map(({ role }) => role));
}

it('saves groups of the chosen size', async () => {
  await pickPhotos(await createPhotoUris(3));
  await pressControl('tab', '2 photos');

  await saveGroups();

  expect(await listRolesByMemory()).toEqual([['front', 'inside'], ['front']]);
});

it('resizes one group', async () => {
  await pickPhotos(await createPhotoUris(5));
  await pressButton('3 photos in keepsake 2');

  await saveGroups();

  expect(await listRolesByMemory()).toEqual([['front'], ['front', 'inside', 'back'], ['front']]);
});

it('uses the first 200 of a larger selection', async () => {
  await pickPhotos(await createPhotoUris(201));

  expect(await screen.findByText('Save 200 keepsakes')).toBeOnTheScreen();
});

it('names an unreadable photo and saves the others', async () => {
  await pickPhotos([createUnreadableUri('notes.jpg'), ...(await createPhotoUris(2))]);

  await saveGroups();

  expect(await findAlert(services)).toMatchObject({
    title: '2 of 3 keepsakes saved',
    message: expect.stringContaining('notes.jpg'),
  });
});

it('stops at a full disk', async () => {
  await pickPhotos(await createPhotoUris(2));
  services.files.getFreeByteCount = async () => 0;

  await pressButton(/^Save/);

  expect((await findAlert(services)).message).toContain('Not enough space on this device');
});

it('reviews a memory with a blurred image first', async () => {
  const blurredBytes = await sharp('dev/samples/photos/birthday-garden-inside.jpg')
    .blur(8)
    .toBuffer();
  await pickPhotos([...(await createPhotoUris(1)), writePhoto(blurredBytes).uri]);

  await saveGroups();

  await screen.findByText('Blurry? Retake');
  const [firstRetakeLabel] = screen.getAllByText(/Retake$/);
  expect(firstRetakeLabel).toHaveTextContent('Blurry? Retake');
});
