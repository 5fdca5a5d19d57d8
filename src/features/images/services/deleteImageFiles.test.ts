import { createTestServices, listStoredFiles } from '@test/createTestServices';
import { drawQuadrants, importFixture, listImagePaths } from '@test/imageFixtures';

import { rotateClockwise } from '../utils/imageEdits';
import { getOriginalPath } from '../utils/imagePaths';
import { deleteImageFiles, deleteOutdatedCopies } from './deleteImageFiles';
import { ensureImageFile, ensureRenderedCopy, ensureThumbnail } from './ensureImageFile';
import { removeOrphanedFiles } from './removeOrphanedFiles';

let services;
let image;
let rotatedImage;

async function renderCopies(editedImage) {
  await ensureRenderedCopy(services, editedImage);
  await ensureThumbnail(services, editedImage);
  return editedImage;
}

async function addImage() {
  return renderCopies(await importFixture(services, drawQuadrants().jpeg()));
}

beforeEach(async () => {
  services = await createTestServices();
  image = await addImage();
  rotatedImage = await renderCopies({ ...image, edits: rotateClockwise(image.edits) });
});

describe('deleteImageFiles', () => {
  it('deletes every file of the given images and none of the others', async () => {
    await ensureImageFile(services, image, 'preview');
    const otherImage = await addImage();

    await deleteImageFiles(services, [image.id]);

    expect(listStoredFiles(services)).toEqual(listImagePaths([otherImage]));
  });
});

describe('deleteOutdatedCopies', () => {
  it('keeps only the original and the copies of the given edits', async () => {
    await ensureImageFile(services, image, 'preview');

    await deleteOutdatedCopies(services, [rotatedImage]);

    expect(listStoredFiles(services)).toEqual(listImagePaths([rotatedImage]));
  });
});

describe('removeOrphanedFiles', () => {
  it('deletes unreferenced images, outdated copies and stale temporary files', async () => {
    await addImage();
    await services.files.writeBytes('cache/imageWork/interrupted.tmp', new Uint8Array(1));

    await removeOrphanedFiles(services, async () => [image]);

    expect(listStoredFiles(services)).toEqual(listImagePaths([image]));
  });

  it('keeps the copies of both the saved and the draft edits of an image', async () => {
    const expectedPaths = listStoredFiles(services);

    await removeOrphanedFiles(services, async () => [image, rotatedImage]);

    expect(listStoredFiles(services)).toEqual(expectedPaths);
  });

  it('deletes nothing when the references cannot be read', async () => {
    const expectedPaths = listStoredFiles(services);

    const removal = removeOrphanedFiles(services, () => Promise.reject(new Error('SQLITE_IOERR')));

    await expect(removal).rejects.toThrow('SQLITE_IOERR');
    expect(listStoredFiles(services)).toEqual(expectedPaths);
  });

  it('lets an import finish during the removal, and keeps its image', async () => {
    const pendingImport = importFixture(services, drawQuadrants().jpeg());

    await removeOrphanedFiles(services, () => pendingImport.then(() => []));

    expect(listStoredFiles(services)).toEqual([getOriginalPath(await pendingImport)]);
  });
});
