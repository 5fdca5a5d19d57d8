import { expect, getButton, test } from './support/app';
import { openCamera, takePhoto } from './support/camera';

test('saves a photographed card cropped to its own proportions', async ({ page }) => {
  await openCamera(page, 'recognition=empty');
  await takePhoto(page, 1);
  await getButton(page, 'Done').click();
  await getButton(page, 'Next').click();
  await page.getByLabel('Title').fill('Garden card');
  await getButton(page, 'Save memory').click();
  await expect(page).toHaveURL(/\/memory\//);

  const { width, height } = await page.locator('img:visible').first().boundingBox();

  expect(width / height).toBeGreaterThan(5 / 7 - 0.02);
  expect(width / height).toBeLessThan(5 / 7 + 0.02);
});

test('stays in the camera while a batch item is saved', async ({ page }) => {
  await openCamera(page, 'recognition=empty');
  await page.getByRole('switch', { name: 'Several keepsakes', exact: true }).click();
  await takePhoto(page, 1);

  await getButton(page, 'Next item').click();

  await expect(getButton(page, '1 saved · Review')).toBeVisible({ timeout: 60_000 });
  await expect(getButton(page, 'Take photo')).toBeEnabled();
});
