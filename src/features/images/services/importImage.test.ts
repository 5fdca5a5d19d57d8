import { existsSync, truncateSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { createTestServices, listStoredFiles } from '@test/createTestServices';
import { drawQuadrants, drawSolid, importFixture, writePhoto } from '@test/imageFixtures';

import { getOriginalPath } from '../utils/imagePaths';
import { importCapturedImage, importImage } from './importImage';

let services;
let decodeImage;

beforeEach(async () => {
  services = await createTestServices();
  decodeImage = jest.spyOn(services.imageCodec, 'decodeImage');
});

describe('importImage', () => {
  it('stores the unchanged bytes', async () => {
    const bytes = await drawQuadrants().jpeg().toBuffer();
    const photo = writePhoto(bytes);

    const image = await importImage(services, photo);

    expect(listStoredFiles(services)).toEqual([getOriginalPath(image)]);
    expect(bytes.equals(await services.files.readBytes(getOriginalPath(image)))).toBe(true);
  });

  it('leaves the source file', async () => {
    const photo = writePhoto(await drawQuadrants().jpeg().toBuffer());

    await importImage(services, photo);

    expect(existsSync(fileURLToPath(photo.uri))).toBe(true);
  });

  it('takes the extension from the content rather than the file name', async () => {
    const photo = writePhoto(await drawQuadrants().webp().toBuffer(), 'card.jpeg');

    expect((await importImage(services, photo)).original.extension).toBe('webp');
  });

  it('reports the upright size of an almost square photo with EXIF orientation 6', async () => {
    const source = drawSolid(1001, 1000).withMetadata({ orientation: 6 }).jpeg();

    expect((await importFixture(services, source)).original).toMatchObject({
      width: 1000,
      height: 1001,
    });
  });

  it('reads the size that follows a megabyte of metadata', async () => {
    const jpeg = await drawSolid(5000, 100).jpeg().toBuffer();
    const segment = Buffer.concat([Buffer.from([0xff, 0xe2, 0xff, 0xff]), Buffer.alloc(0xfffd)]);
    const bytes = Buffer.concat([
      jpeg.subarray(0, 2),
      ...Array(16).fill(segment),
      jpeg.subarray(2),
    ]);

    const image = await importImage(services, writePhoto(bytes));

    expect(image.original).toMatchObject({ extension: 'jpg', width: 5000, height: 100 });
  });

  it('accepts a decodable file whose header is unknown', async () => {
    const photo = writePhoto('<svg width="600" height="300"></svg>', 'drawing');

    expect((await importImage(services, photo)).original).toMatchObject({
      width: 600,
      height: 300,
    });
  });

  it.each([
    ['text', 'Dear Clara'],
    ['empty', ''],
  ])('rejects a %s file by name and stores nothing', async (_, content) => {
    await expect(importImage(services, writePhoto(content, 'letter.jpg'))).rejects.toMatchObject({
      userMessage: '“letter.jpg” couldn’t be opened. It may be damaged, or not a photo.',
    });
    expect(listStoredFiles(services)).toEqual([]);
  });

  it('names a format that the device cannot decode', async () => {
    decodeImage.mockRejectedValue(new Error('Unsupported format'));

    await expect(importFixture(services, drawSolid(64, 64).avif())).rejects.toMatchObject({
      userMessage: expect.stringContaining('AVIF format'),
    });
  });

  it('rejects a file above 100 MB before decoding it', async () => {
    const photo = writePhoto(await drawQuadrants().jpeg().toBuffer());
    truncateSync(fileURLToPath(photo.uri), 100_000_001);

    await expect(importImage(services, { ...photo, isTemporary: true })).rejects.toMatchObject({
      userMessage: expect.stringContaining('up to 100 MB'),
    });
    expect(decodeImage).not.toHaveBeenCalled();
  });

  it('rejects an image above 250 megapixels before decoding it', async () => {
    const png = await drawQuadrants().png().toBuffer();
    png.writeUInt32BE(20_000, 16);
    png.writeUInt32BE(12_501, 20);

    await expect(importImage(services, writePhoto(png))).rejects.toMatchObject({
      userMessage: expect.stringContaining('up to 250 megapixels'),
    });
    expect(decodeImage).not.toHaveBeenCalled();
  });

  it('reports a localised write error as a full disk when no space is left', async () => {
    jest.spyOn(services.files, 'getFreeByteCount').mockResolvedValueOnce(1e9).mockResolvedValue(0);
    jest.spyOn(services.files, 'copyFromUri').mockRejectedValue(new Error('Espace insuffisant'));

    await expect(importFixture(services, drawQuadrants().jpeg())).rejects.toMatchObject({
      userMessage: 'Not enough space on this device',
    });
  });
});

describe('importCapturedImage', () => {
  it('reads the upright size without decoding', async () => {
    const { uri } = writePhoto(
      await drawQuadrants().withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );

    const image = await importCapturedImage(services, uri);

    expect(image.original).toMatchObject({ width: 200, height: 400 });
    expect(decodeImage).not.toHaveBeenCalled();
  });

  it('moves the temporary file', async () => {
    const { uri } = writePhoto(await drawQuadrants().jpeg().toBuffer());

    await importCapturedImage(services, uri);

    expect(existsSync(fileURLToPath(uri))).toBe(false);
  });
});
