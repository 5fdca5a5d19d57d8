import sharp from 'sharp';

import { createTestServices } from '@test/createTestServices';
import {
  drawQuadrants,
  drawSolid,
  drawSvg,
  getCornerColors,
  getRgb,
  importFixture,
  readPixels,
} from '@test/imageFixtures';

import { getOriginalPath } from '../utils/imagePaths';
import { ensureRenderedCopy, ensureThumbnail } from './ensureImageFile';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function renderPixels(image) {
  return readPixels(services, await ensureRenderedCopy(services, image));
}

async function renderFixture(source, edits) {
  return renderPixels(await importFixture(services, source, edits));
}

describe('geometry', () => {
  it.each([
    [1, ['red', 'green', 'blue', 'yellow']],
    [2, ['green', 'red', 'yellow', 'blue']],
    [3, ['yellow', 'blue', 'green', 'red']],
    [4, ['blue', 'yellow', 'red', 'green']],
    [5, ['red', 'blue', 'green', 'yellow']],
    [6, ['blue', 'red', 'yellow', 'green']],
    [7, ['yellow', 'green', 'blue', 'red']],
    [8, ['green', 'yellow', 'red', 'blue']],
  ])(
    'applies EXIF orientation %i to every copy, with rotation 0',
    async (orientation, expectedColors) => {
      const image = await importFixture(
        services,
        drawQuadrants().withMetadata({ orientation }).jpeg(),
      );
      const thumbnail = await readPixels(services, await ensureThumbnail(services, image));

      expect(getCornerColors(await renderPixels(image))).toEqual(expectedColors);
      expect(getCornerColors(thumbnail)).toEqual(expectedColors);
      expect(image).toMatchObject({
        original: { width: orientation < 5 ? 400 : 200 },
        edits: { rotation: 0 },
      });
    },
  );

  it('crops before it rotates', async () => {
    const crop = { x: 0, y: 0.5, w: 0.5, h: 0.5 };

    const pixels = await renderFixture(drawQuadrants().jpeg(), { crop, rotation: 90 });

    expect([pixels.width, pixels.height]).toEqual([100, 200]);
    expect(getCornerColors(pixels)).toEqual(['blue', 'blue', 'blue', 'blue']);
  });

  it('keeps the right half of an odd width inside the image', async () => {
    const crop = { x: 0.5, y: 0, w: 0.5, h: 1 };

    expect((await renderFixture(drawSolid(1001, 100).jpeg(), { crop })).width).toBe(500);
  });

  it('renders rotations 270 and 90 together without either affecting the other', async () => {
    const results = await Promise.all(
      [270, 90].map((rotation) => renderFixture(drawQuadrants().jpeg(), { rotation })),
    );

    expect(results.map(getCornerColors)).toEqual([
      ['green', 'yellow', 'red', 'blue'],
      ['blue', 'red', 'yellow', 'green'],
    ]);
  });

  it.each([
    [0, ['red', 'green', 'red', 'green']],
    [90, ['red', 'red', 'green', 'green']],
  ])('straightens the paper inside corners at rotation %i', async (rotation, expectedColors) => {
    const paper =
      '<path d="M120 80H200V320H40Z" fill="red"/><path d="M200 80H280L360 320H200Z" fill="green"/>';
    const corners = [
      { x: 0.3, y: 0.2 },
      { x: 0.7, y: 0.2 },
      { x: 0.9, y: 0.8 },
      { x: 0.1, y: 0.8 },
    ];

    const pixels = await renderFixture(drawSvg(400, 400, paper).jpeg(), { corners, rotation });

    expect(getCornerColors(pixels)).toEqual(expectedColors);
  });

  it('renders the whole image when corners are degenerate', async () => {
    const corners = Array(4).fill({ x: 0.5, y: 0.5 });

    const pixels = await renderFixture(drawQuadrants().jpeg(), { corners });

    expect(getCornerColors(pixels)).toEqual(['red', 'green', 'blue', 'yellow']);
  });
});

describe('resolution', () => {
  it('downsamples a 200-megapixel JPEG to 4096 pixels while decoding', async () => {
    const decodeImage = jest.spyOn(services.imageCodec, 'decodeImage');

    const pixels = await renderFixture(drawSolid(16_320, 12_240).jpeg({ optimiseCoding: false }));

    expect([pixels.width, pixels.height]).toEqual([4096, 3072]);
    expect(Math.max(...decodeImage.mock.calls.map(([, maxEdge]) => maxEdge))).toBe(4096);
  });

  it('keeps a one-pixel line in a small crop of an 8000-pixel photo', async () => {
    const elements =
      '<rect width="100%" height="100%" fill="white"/><rect x="4201" width="1" height="100%"/>';
    const crop = { x: 0.5, y: 0, w: 0.05, h: 1 };

    const pixels = await renderFixture(drawSvg(8000, 200, elements).jpeg(), { crop });

    expect([pixels.width, pixels.height]).toEqual([400, 200]);
    expect(getRgb(pixels, 201.5 / 400, 0.5)[0]).toBeLessThan(20);
  });
});

describe('colour', () => {
  it.each([ensureRenderedCopy, ensureThumbnail])(
    'puts a transparent PNG on white in %p',
    async (ensureCopy) => {
      const line = '<rect x="48" width="32" height="128"/>';
      const image = await importFixture(services, drawSvg(128, 128, line).png());

      const pixels = await readPixels(services, await ensureCopy(services, image));

      expect(getRgb(pixels, 0.1, 0.5)).toEqual([255, 255, 255]);
      expect(getRgb(pixels, 0.5, 0.5)).toEqual([0, 0, 0]);
    },
  );

  it.each([
    [{ brightness: 50 }, [1, 1, 1]],
    [{ brightness: -50 }, [-1, -1, -1]],
    [{ contrast: 50 }, [1, 1, -1]],
    [{ warmth: 50 }, [1, 0, -1]],
    [{ warmth: -50 }, [-1, 0, 1]],
  ])('moves red, green and blue with %j in directions %j', async (edits, expectedDirections) => {
    const originalRgb = [180, 170, 80];

    const pixels = await renderFixture(drawSolid(32, 32, `rgb(${originalRgb})`).jpeg(), edits);

    const differences = getRgb(pixels, 0.5, 0.5).map(
      (value, channel) => value - originalRgb[channel],
    );
    expect(
      differences.map((difference) => (Math.abs(difference) <= 3 ? 0 : Math.sign(difference))),
    ).toEqual(expectedDirections);
  });
});

it('writes a JPEG without location metadata', async () => {
  const source = drawQuadrants().withExif({
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
  });
  const image = await importFixture(services, source.jpeg(), { warmth: 20 });

  const path = await ensureRenderedCopy(services, image);

  const { format, exif } = await sharp(
    Buffer.from(await services.files.readBytes(path)),
  ).metadata();
  expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined });
});

it('leaves the original unchanged', async () => {
  const source = drawQuadrants().withExif({ IFD3: { GPSLatitudeRef: 'N' } });
  const image = await importFixture(services, source.jpeg(), { warmth: 20 });

  await ensureRenderedCopy(services, image);

  expect(await services.files.getMd5(getOriginalPath(image))).toBe(image.original.md5);
});
