import sharp from 'sharp';

import expectedCornersByName from '@dev/samples/photos/corners.json';
import { createTestServices } from '@test/createTestServices';
import { importFixture } from '@test/imageFixtures';

import { findPaperCorners, isImageBlurred } from './analyzeImage';

const FILE_NAME = 'birthday-garden-front.jpg';
const PHOTO_PATH = `dev/samples/photos/${FILE_NAME}`;

let services;

beforeEach(async () => {
  services = await createTestServices();
});

it('finds the corners in the original, whatever its edits', async () => {
  const image = await importFixture(services, sharp(PHOTO_PATH), { rotation: 90 });

  expect(await findPaperCorners(services, image)).toEqual(
    expectedCornersByName[FILE_NAME].map(([x, y]) => ({
      x: expect.closeTo(x, 1.5),
      y: expect.closeTo(y, 1.5),
    })),
  );
});

it('tells a blurred photo from a sharp one', async () => {
  const sharpImage = await importFixture(services, sharp(PHOTO_PATH));
  const blurredImage = await importFixture(services, sharp(PHOTO_PATH).blur(10));

  expect(await isImageBlurred(services, sharpImage)).toBe(false);
  expect(await isImageBlurred(services, blurredImage)).toBe(true);
});
