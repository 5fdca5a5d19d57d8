import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { ArchiveQueryProvider } from '@/lib/query/ArchiveQueryProvider';
import { ServicesContext } from '@/lib/services/ServicesContext';
import { createTestServices, listStoredFiles } from '@test/createTestServices';
import { drawQuadrants, importFixture } from '@test/imageFixtures';

import { ensureThumbnail } from '../services/ensureImageFile';
import { rotateClockwise } from '../utils/imageEdits';
import { getOriginalPath, getThumbnailPath } from '../utils/imagePaths';
import { KeepsakeImage } from './KeepsakeImage';

let services;
let image;

beforeEach(async () => {
  services = await createTestServices();
  image = await importFixture(services, drawQuadrants().jpeg());
});

function createTile(tileImage) {
  return (
    <ServicesContext value={services}>
      <ArchiveQueryProvider>
        <KeepsakeImage
          image={tileImage}
          resolution="thumbnail"
          maxWidth={200}
          maxHeight={200}
          accessibilityLabel="Card"
        />
      </ArchiveQueryProvider>
    </ServicesContext>
  );
}

function expectThumbnailOf(expectedImage) {
  return waitFor(() =>
    expect(screen.getByLabelText('Card').props.source[0].uri).toContain(
      getThumbnailPath(expectedImage),
    ),
  );
}

it('shows the new thumbnail after a rotation', async () => {
  const rotatedImage = { ...image, edits: rotateClockwise(image.edits) };
  render(createTile(image));
  await expectThumbnailOf(image);

  screen.rerender(createTile(rotatedImage));

  await expectThumbnailOf(rotatedImage);
});

it('shows a placeholder until the original arrives from the cloud', async () => {
  await services.files.moveFile(getOriginalPath(image), 'cache/download');
  render(createTile({ ...image, hasOriginal: false }));
  expect(screen.getByText('Not downloaded yet')).toBeOnTheScreen();

  await act(() => delay(50));
  await services.files.moveFile('cache/download', getOriginalPath(image));
  screen.rerender(createTile({ ...image, hasOriginal: true }));

  await expectThumbnailOf(image);
});

it('shows the remaining copy of an original that was lost', async () => {
  await ensureThumbnail(services, image);
  await services.files.deleteFile(getOriginalPath(image));

  render(createTile({ ...image, hasOriginal: false }));

  await expectThumbnailOf(image);
});

it('labels an image whose original is missing', async () => {
  await services.files.deleteFile(getOriginalPath(image));

  render(createTile(image));

  expect(await screen.findByText('Image unavailable')).toBeOnTheScreen();
});

it('rebuilds a thumbnail that disappears while the app runs', async () => {
  render(createTile(image));
  await expectThumbnailOf(image);
  await services.files.deleteFile(getThumbnailPath(image));

  fireEvent(screen.getByLabelText('Card'), 'error', { nativeEvent: { error: 'ENOENT' } });

  await waitFor(() => expect(listStoredFiles(services)).toContain(getThumbnailPath(image)));
});

it('rebuilds the missing thumbnail of each edit of one image', async () => {
  render(createTile(image));

  for (const editedImage of [image, { ...image, edits: rotateClockwise(image.edits) }]) {
    screen.rerender(createTile(editedImage));
    await expectThumbnailOf(editedImage);
    await services.files.deleteFile(getThumbnailPath(editedImage));
    const failedView = screen.getByLabelText('Card');

    fireEvent(failedView, 'error', { nativeEvent: { error: 'ENOENT' } });

    await waitFor(() => expect(failedView).not.toBeOnTheScreen());
    expect(listStoredFiles(services)).toContain(getThumbnailPath(editedImage));
  }
});
