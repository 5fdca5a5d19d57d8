import { rmSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { createTestServices, listStoredFiles } from '@test/createTestServices';
import { drawQuadrants, drawSolid, importFixture, readPixels } from '@test/imageFixtures';

import { getOriginalPath } from '../utils/imagePaths';
import { deleteImageFiles } from './deleteImageFiles';
import { ensureImageFile, ensureRenderedCopy, ensureThumbnail } from './ensureImageFile';
import { getImageUri } from './getImageUri';

let services;
let image;

beforeEach(async () => {
  services = await createTestServices();
  image = await importFixture(services, drawQuadrants(1200, 600).jpeg());
});

function importLargeImages(imageCount) {
  return Promise.all(
    Array.from({ length: imageCount }, () => importFixture(services, drawSolid(2600, 1800).jpeg())),
  );
}

function trackBitmaps() {
  const counts = { current: 0, max: 0 };
  const { decodeImage } = services.imageCodec;
  services.imageCodec.decodeImage = async (...args) => {
    counts.max = Math.max(counts.max, ++counts.current);
    return { ...(await decodeImage(...args)), release: async () => counts.current-- };
  };
  return counts;
}

function interceptCodecOutput(onOutput) {
  const { moveFromUri } = services.files;
  services.files.moveFromUri = async (uri, path) => {
    await onOutput(fileURLToPath(uri));
    await moveFromUri(uri, path);
  };
}

it('renders once for concurrent and repeated requests', async () => {
  const decodeImage = jest.spyOn(services.imageCodec, 'decodeImage');

  await Promise.all([ensureRenderedCopy(services, image), ensureRenderedCopy(services, image)]);
  await ensureRenderedCopy(services, image);

  expect(decodeImage).toHaveBeenCalledTimes(1);
});

it('gives a rotated image a new thumbnail path', async () => {
  const oldPath = await ensureThumbnail(services, image);

  const newPath = await ensureThumbnail(services, {
    ...image,
    edits: { ...image.edits, rotation: 90 },
  });

  expect(newPath).not.toBe(oldPath);
  expect(await readPixels(services, newPath)).toMatchObject({ width: 256, height: 512 });
});

it('rebuilds a thumbnail after the cache is emptied, without a full-size render', async () => {
  await ensureThumbnail(services, image);
  rmSync(join(services.rootDirectory, 'cache'), { recursive: true });

  const path = await ensureThumbnail(services, image);

  expect(listStoredFiles(services)).toEqual([path, getOriginalPath(image)]);
});

it('holds one full-size bitmap at a time and releases each', async () => {
  const images = await importLargeImages(3);
  const bitmapCounts = trackBitmaps();

  await Promise.all(images.map((largeImage) => ensureRenderedCopy(services, largeImage)));

  expect(bitmapCounts).toEqual({ current: 0, max: 1 });
});

it('renders a thumbnail while full-size renders are queued', async () => {
  const images = await importLargeImages(2);
  const { decodeImage } = services.imageCodec;
  const completedEdges = [];
  services.imageCodec.decodeImage = async (uri, maxEdge) => {
    if (maxEdge > 512) await ensureThumbnail(services, image);
    completedEdges.push(maxEdge);
    return decodeImage(uri, maxEdge);
  };

  await Promise.all(images.map((largeImage) => ensureRenderedCopy(services, largeImage)));

  expect(completedEdges).toEqual([512, 2600, 2600]);
});

it('skips a request that is aborted while it is queued', async () => {
  const controller = new AbortController();

  const request = ensureImageFile(services, image, 'thumbnail', controller.signal);
  controller.abort();

  await expect(request).rejects.toThrow('aborted');
  expect(listStoredFiles(services)).toEqual([getOriginalPath(image)]);
});

it('rejects truncated encoder output and stores nothing', async () => {
  interceptCodecOutput((path) => truncateSync(path, 500));

  await expect(ensureRenderedCopy(services, image)).rejects.toThrow('without a jpeg trailer');
  expect(listStoredFiles(services)).toEqual([getOriginalPath(image)]);
});

it('reports a full disk and releases the bitmap when a write fails', async () => {
  const bitmapCounts = trackBitmaps();
  interceptCodecOutput(() => Promise.reject(new Error('No space left on device')));

  await expect(ensureRenderedCopy(services, image)).rejects.toMatchObject({
    userMessage: 'Not enough space on this device',
  });
  expect(bitmapCounts.current).toBe(0);
});

it('shows the rendered copy when the disk is too full to rebuild a thumbnail', async () => {
  const renderedPath = await ensureRenderedCopy(services, image);
  jest.spyOn(services.files, 'getFreeByteCount').mockResolvedValue(0);

  expect(await getImageUri(services, image, 'thumbnail')).toContain(renderedPath);
});

it('leaves no copy of an image that is deleted during its render', async () => {
  interceptCodecOutput(() => deleteImageFiles(services, [image.id]));

  await ensureRenderedCopy(services, image);

  expect(listStoredFiles(services)).toEqual([]);
});

it('explains a missing original', async () => {
  await services.files.deleteFile(getOriginalPath(image));

  await expect(ensureThumbnail(services, image)).rejects.toMatchObject({
    userMessage: expect.stringContaining('isn’t on this device'),
  });
});
