import { drawOffscreen, makeOffscreenSurface } from '@shopify/react-native-skia';
import { meanBy, range } from 'es-toolkit';
import { makeMutable } from 'react-native-reanimated';
import sharp from 'sharp';

import { ensureImageFile, ensureRenderedCopy } from '@/features/images/services/ensureImageFile';
import { NO_EDITS } from '@/features/images/utils/imageEdits';
import { createTestServices } from '@test/createTestServices';
import { importFixture, readPixels } from '@test/imageFixtures';

import { getKeptCorners } from '../utils/cropEdits';
import { PreviewImage } from './PreviewImage';

// Skia's default mock draws nothing. Its headless build draws components with CanvasKit.
jest.mock('@shopify/react-native-skia', () => {
  const { JsiSkApi } = jest.requireActual('@shopify/react-native-skia/lib/module/skia/web');
  globalThis.SkiaApi = JsiSkApi(globalThis.CanvasKit);
  return jest.requireActual('@shopify/react-native-skia/lib/module/headless');
});

// Skia's reconciler is not the test renderer, and drawOffscreen waits for it.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

// Out of 255. JPEG compression accounts for about 2.
const MAX_MEAN_DIFFERENCE = 3;
const CROP = { x: 0.2, y: 0.1, w: 0.5, h: 0.6 };
const CORNERS = [
  { x: 0.2, y: 0.13 },
  { x: 0.85, y: 0.16 },
  { x: 0.86, y: 0.89 },
  { x: 0.11, y: 0.85 },
];

async function drawPreview(services, image, { width, height }) {
  const { skia, files } = services;
  const path = await ensureImageFile(services, { ...image, edits: NO_EDITS }, 'preview');
  const snapshot = await drawOffscreen(
    makeOffscreenSurface(width, height),
    <PreviewImage
      source={skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(await files.readBytes(path)))}
      corners={getKeptCorners(image.edits)}
      rotation={image.edits.rotation}
      rect={{ x: 0, y: 0, w: width, h: height }}
      adjustments={makeMutable(image.edits)}
    />,
  );
  return snapshot.readPixels();
}

it.each([
  ['a crop', { crop: CROP }],
  ['a rotation', { rotation: 270 }],
  ['colour adjustments', { brightness: 40, contrast: -30, warmth: 70 }],
  ['a crop, a rotation and colour together', { crop: CROP, rotation: 90, brightness: -50 }],
  ['corners and a rotation', { corners: CORNERS, rotation: 180 }],
])('draws the same pixels as the rendered copy for %s', async (_, edits) => {
  const services = await createTestServices();
  const source = sharp('dev/samples/photos/birthday-garden-front.jpg').resize(600);
  const image = await importFixture(services, source, edits);

  const rendered = await readPixels(services, await ensureRenderedCopy(services, image));
  const previewData = await drawPreview(services, image, rendered);

  const getDifference = (index) => Math.abs(rendered.data[index] - previewData[index]);
  expect(meanBy(range(rendered.data.length), getDifference)).toBeLessThan(MAX_MEAN_DIFFERENCE);
});
