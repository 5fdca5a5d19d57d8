import sharp from 'sharp';

import { expect, getButton, test } from './support/app';
import { CARD_PHOTOS, dragBy, openImageEditor } from './support/imageEditor';

const CROPPED_PHOTO = 'cat-painting-front.jpg';

function readDraftImages(page) {
  return page.evaluate(() => {
    const [draft] = Object.values(JSON.parse(localStorage.drafts).state.draftsById);
    return draft.content.images;
  });
}

async function readEdits(page) {
  return (await readDraftImages(page))[0].edits;
}

async function measureBrightness(locator) {
  const { channels } = await sharp(await locator.screenshot()).stats();
  return channels[1].mean;
}

test('crops by dragging a corner of the frame', async ({ page }) => {
  await openImageEditor(page, [CROPPED_PHOTO]);
  await getButton(page, 'Free').click();
  const { width, height } = await getButton(page, 'Crop area').boundingBox();

  await dragBy(getButton(page, 'Top left corner'), width / 2, height / 4);

  const isNear = (value) => expect.closeTo(value, 1);
  await expect(page.getByRole('img', { name: 'Cropped image' })).toBeVisible();
  expect((await readEdits(page)).crop).toEqual({
    x: isNear(0.5),
    y: isNear(0.25),
    w: isNear(0.5),
    h: isNear(0.75),
  });
});

test('moves one detected corner and leaves the others', async ({ page }) => {
  await openImageEditor(page, CARD_PHOTOS.slice(0, 1));
  await expect(page.getByRole('img', { name: 'Cropped image' })).toBeVisible();
  const [topLeft, ...otherCorners] = (await readEdits(page)).corners;

  await dragBy(getButton(page, 'Top left corner'), 60, 60);

  await expect
    .poll(async () => (await readEdits(page)).corners[0].x)
    .toBeGreaterThan(topLeft.x + 0.1);
  expect((await readEdits(page)).corners.slice(1)).toEqual(otherCorners);
});

test('brightens the preview as the slider is dragged', async ({ page }) => {
  await openImageEditor(page, [CROPPED_PHOTO]);
  await getButton(page, 'Adjust').click();
  const preview = page.getByRole('img', { name: 'Whole image' });
  await expect.poll(() => measureBrightness(preview)).toBeGreaterThan(100);
  const initialBrightness = await measureBrightness(preview);

  await dragBy(page.getByRole('slider', { name: 'Brightness' }), 120, 0);

  await expect(getButton(page, 'Reset brightness')).toHaveText('+100');
  await expect.poll(() => measureBrightness(preview)).toBeGreaterThan(initialBrightness + 20);
});

test('reorders images by dragging a thumbnail', async ({ page }) => {
  await openImageEditor(page, CARD_PHOTOS);

  await dragBy(getButton(page, 'Front, image 1 of 3'), 125, 0, 700);

  await expect(getButton(page, 'Front, image 3 of 3')).toBeVisible();
  expect((await readDraftImages(page)).map(({ role }) => role)).toEqual([
    'extra',
    'extra',
    'front',
  ]);
});

test('selects a thumbnail that is held and released in place', async ({ page }) => {
  await openImageEditor(page, CARD_PHOTOS.slice(0, 2));
  const thumbnail = getButton(page, 'Extra, image 2 of 2');

  await dragBy(thumbnail, 0, 0, 700);

  await expect(thumbnail).toHaveAttribute('aria-selected', 'true');
});
