import { expect, getButton, openApp, pressAlertButton, test } from '../support/app';
import { getCenter } from '../support/gestures';
import { CARD_PHOTOS, dragBy, openImageEditor } from '../support/imageEditor';
import { saveScreenshots } from '../support/saveScreenshots';

test('tools', async ({ page }) => {
  await openImageEditor(page, CARD_PHOTOS);
  await getButton(page, 'Side').click();
  await getButton(page, 'Extra, image 3 of 3').click();
  await page.getByRole('radio', { name: 'Back' }).click();
  await getButton(page, 'Extra, image 2 of 3').click();
  await page.getByRole('radio', { name: 'Inside' }).click();
  await expect(page.getByRole('img', { name: 'Cropped image' })).toBeVisible();
  await saveScreenshots(page, 'imageEditor-side');

  await getButton(page, 'Front, image 1 of 3').click();
  await getButton(page, 'Crop').click();
  await saveScreenshots(page, 'imageEditor-edges');

  await getButton(page, 'Adjust').click();
  await dragBy(page.getByRole('slider', { name: 'Brightness' }), 16, 0);
  await dragBy(page.getByRole('slider', { name: 'Warmth' }), -34, 0);
  await saveScreenshots(page, 'imageEditor-adjust');

  await getButton(page, 'Crop').click();
  await getButton(page, 'Free').click();
  await getButton(page, 'Rotate').click();
  await saveScreenshots(page, 'imageEditor-free');

  await getButton(page, 'Ratio').click();
  await page.getByRole('radio', { name: '5:7' }).click();
  await getButton(page, 'Ratio, 5:7').click();
  await saveScreenshots(page, 'imageEditor-ratio');
});

test('last image', async ({ page }) => {
  await openImageEditor(page, ['cat-painting-front.jpg']);
  await getButton(page, 'Delete').click();
  await saveScreenshots(page, 'imageEditor-delete');
});

test('no images', async ({ page }) => {
  await openApp(page, '/add?photoAccess=denied');
  await getButton(page, /Photo library/).click();
  await page.waitForURL(/library/);
  // A reload would discard the empty draft, so the route changes within the page.
  await page.evaluate(() => {
    history.pushState(null, '', location.pathname.replace('library', 'images'));
    dispatchEvent(new PopStateEvent('popstate'));
  });
  await expect(page.getByText('No images yet')).toBeVisible();
  await saveScreenshots(page, 'imageEditor-empty');
});

test('magnifier', async ({ page }) => {
  await openImageEditor(page, CARD_PHOTOS.slice(0, 1));
  await expect(page.getByRole('img', { name: 'Cropped image' })).toBeVisible();
  const { x, y } = await getCenter(getButton(page, 'Top right corner'));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 6, y - 6, { steps: 6 });
  // Resizing the window would end the drag, so this state has one size.
  await page.screenshot({ path: 'screenshots/imageEditor-magnifier.jpg' });
});

test('twenty images, a loading preview and a failed one', async ({ page }) => {
  await openImageEditor(page, Array(20).fill('ferry-ticket-front.jpg'));
  await getButton(page, 'Add images').click();
  await saveScreenshots(page, 'imageEditor-limit');
  await pressAlertButton(page, 'OK');

  // A render starts by checking the free space, so this leaves the next preview loading.
  await page.evaluate(() => {
    navigator.storage.estimate = () => new Promise(() => {});
  });
  await getButton(page, 'Extra, image 10 of 20').click();
  await saveScreenshots(page, 'imageEditor-loading');

  await openApp(page, `${page.url().split('?')[0]}?disk=full`);
  await getButton(page, 'Extra, image 10 of 20').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await saveScreenshots(page, 'imageEditor-error');
});
