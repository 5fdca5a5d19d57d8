import { createTestServices, listStoredFiles } from '@test/createTestServices';
import { drawQuadrants, importFixture } from '@test/imageFixtures';

import { getOriginalPath } from '../utils/imagePaths';
import { DamagedOriginalError, storeOriginal } from './storeOriginal';

let services;
let image;
let bytes;

beforeEach(async () => {
  services = await createTestServices();
  image = await importFixture(await createTestServices(), drawQuadrants().jpeg());
  bytes = await drawQuadrants().jpeg().toBuffer();
});

it('stores bytes that match the record', async () => {
  await storeOriginal(services, image, (path) => services.files.writeBytes(path, bytes));

  expect(listStoredFiles(services)).toEqual([getOriginalPath(image)]);
});

it.each([
  ['truncated', () => bytes.subarray(1)],
  ['altered', () => bytes.reverse()],
])('rejects %s bytes and stores nothing', async (_, getDamagedBytes) => {
  const writeFile = (path) => services.files.writeBytes(path, getDamagedBytes());

  await expect(storeOriginal(services, image, writeFile)).rejects.toThrow(DamagedOriginalError);
  expect(listStoredFiles(services)).toEqual([]);
});
