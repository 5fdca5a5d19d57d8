import { expect, getButton, openApp, test } from './support/app';
import { dragFingers } from './support/gestures';

test.beforeEach(({ page }) => openApp(page, '/montage?archive=samples&title=Gallery&query={}'));

test('advances by itself', async ({ page }) => {
  await expect(page.getByText('3 of 25', { exact: true })).toBeVisible({ timeout: 60_000 });
});

test('shows the next image on a swipe while paused', async ({ page }) => {
  await getButton(page, 'Pause').click();
  const position = parseInt(await page.getByText(/^\d+ of 25$/).innerText());

  await dragFingers(page, [{ from: { x: 320, y: 400 }, to: { x: 60, y: 400 } }]);

  await expect(page.getByText(`${position + 1} of 25`, { exact: true })).toBeVisible();
});
