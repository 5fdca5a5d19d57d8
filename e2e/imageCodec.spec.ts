import { expect, getButton, openApp, pickPhotos, test } from './support/app';

// Option codec=expo runs the phones' adapter on the browser build of expo-image-manipulator.
for (const codec of ['expo', 'worker']) {
  test(`the ${codec} codec renders a rotated copy at full size`, async ({ page }) => {
    await openApp(page, `/add?codec=${codec}&recognition=empty`);
    await pickPhotos(page, getButton(page, 'Photo library'), ['ferry-ticket-front.jpg']);
    await getButton(page, 'Rotate').click();
    await getButton(page, 'Next').click();
    await page.getByLabel('Title').fill('Ferry ticket');

    await getButton(page, 'Save memory').click();

    const listImageSizes = () =>
      page.evaluate(() =>
        [...document.images].map((image) => [image.naturalWidth, image.naturalHeight]),
      );
    await expect.poll(listImageSizes).toContainEqual([740, 1400]);
  });
}
