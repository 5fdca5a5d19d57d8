import sharp from 'sharp';

import { expect, getButton, openApp, pickPhotos, test } from '../support/app';
import { openCamera, pressShutter, takePhoto } from '../support/camera';
import { saveScreenshots } from '../support/saveScreenshots';

test('guided and batch capture', async ({ page }) => {
  await openCamera(page, 'archive=samples');
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await saveScreenshots(page, 'capture-front');
  await takePhoto(page, 1);
  await saveScreenshots(page, 'capture-inside');
  await getButton(page, /of 1$/).click();
  await saveScreenshots(page, 'capture-image-menu');
  await page.keyboard.press('Escape');
  await page.getByRole('switch', { name: 'Several keepsakes', exact: true }).click();
  await saveScreenshots(page, 'capture-batch');
  await getButton(page, 'From Edith Hartwell').click();
  await getButton(page, 'Pin From Edith Hartwell').click();
  await getButton(page, 'Next item').click();
  await expect(getButton(page, '1 saved · Review')).toBeVisible();
  await saveScreenshots(page, 'capture-batch-pinned');
});

test('image limit and failed batch save', async ({ page }) => {
  await openCamera(page);
  for (let imageCount = 1; imageCount <= 20; imageCount++) await takePhoto(page, imageCount);
  await saveScreenshots(page, 'capture-limit');

  await page.getByRole('switch', { name: 'Several keepsakes', exact: true }).click();
  await page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 0, usage: 0 });
  });
  await getButton(page, 'Next item').click();
  await expect(page.getByText('A keepsake isn’t saved yet')).toBeVisible();
  await saveScreenshots(page, 'batch-save-failed');
});

test('camera permission prompt', async ({ page, context }) => {
  await context.clearPermissions();
  // A request that never settles is an unanswered prompt.
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
  });
  await openCamera(page);
  await expect(page.getByText('May we use the camera?')).toBeVisible();
  await saveScreenshots(page, 'capture-asking');
});

test('camera unavailable', async ({ page }) => {
  // The permission request passes `video: true`; the preview passes constraints.
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async ({ video }) => {
      if (video === true) return new MediaStream();
      throw new DOMException('The video source is in use', 'NotReadableError');
    };
  });
  await openCamera(page);
  await expect(page.getByText('The camera didn’t start')).toBeVisible();
  await saveScreenshots(page, 'capture-unavailable');
});

test('camera denied', async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openCamera(page);
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await saveScreenshots(page, 'capture-denied');
});

test('capture with a full disk', async ({ page }) => {
  await openCamera(page, 'disk=full');
  await pressShutter(page);
  await expect(page.getByText('Not enough space')).toBeVisible();
  await saveScreenshots(page, 'capture-disk-full');
});

test('batch import and review', async ({ page }) => {
  await openApp(page, '/people?archive=samples');
  await getButton(page, 'Add').click();
  await page.getByRole('switch').click();
  await pickPhotos(page, getButton(page, /^Photo library/), [
    'photos/retirement-sailboat-front.jpg',
    'retirement-sailboat-inside.jpg',
    'holiday-robin-front.jpg',
    'holiday-robin-inside.jpg',
  ]);
  await page.getByRole('tab', { name: '2 photos' }).click();
  await saveScreenshots(page, 'batch-import');
  await getButton(page, 'Save 2 keepsakes').click();
  await expect(getButton(page, /retirement/i)).toBeVisible({ timeout: 120_000 });
  await saveScreenshots(page, 'batch-review');
});

test('review of a blurred image', async ({ page }) => {
  const buffer = await sharp('dev/samples/holiday-robin-front.jpg').blur(12).toBuffer();
  await openApp(page, '/add?recognition=empty');
  await page.getByRole('switch').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Photo library/).click();
  await (await fileChooser).setFiles({ name: 'blurred.jpg', mimeType: 'image/jpeg', buffer });
  await getButton(page, 'Save 1 keepsake').click();
  await expect(getButton(page, 'Blurry? Retake')).toBeVisible({ timeout: 120_000 });
  await saveScreenshots(page, 'batch-review-blurred');
});
