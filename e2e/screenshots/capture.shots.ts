import { expect, getButton, openApp, pickPhotos, test } from '../support/app';
import { openCamera, pressShutter, takePhoto } from '../support/camera';
import { saveScreenshots } from '../support/saveScreenshots';

test('guided and batch capture', async ({ page }) => {
  await openCamera(page, 'archive=samples');
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await saveScreenshots(page, 'capture-front');
  await takePhoto(page, 1);
  await saveScreenshots(page, 'capture-inside');
  await page.getByRole('switch', { name: 'Several keepsakes', exact: true }).click();
  await saveScreenshots(page, 'capture-batch');
  await getButton(page, 'From Edith Hartwell').click();
  await getButton(page, 'Pin From Edith Hartwell').click();
  await getButton(page, 'Next item').click();
  await expect(getButton(page, '1 saved · Review')).toBeVisible();
  await saveScreenshots(page, 'capture-batch-pinned');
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
