import { expect, getButton, openApp, test } from './support/app';
import { dragFingers } from './support/gestures';

const CENTER = { x: 195, y: 400 };
const SWIPE_DOWN = [{ from: { x: 195, y: 300 }, to: { x: 195, y: 620 } }];
const PINCH_OUT = [
  { from: { x: 175, y: 400 }, to: { x: 60, y: 400 } },
  { from: { x: 215, y: 400 }, to: { x: 330, y: 400 } },
];

const getImageBox = (page) =>
  page
    .getByRole('img', { name: /^Front/ })
    .last()
    .boundingBox();

async function expectZoomedIn(page) {
  await expect.poll(async () => (await getImageBox(page)).width).toBeGreaterThan(780);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, '/?archive=samples');
  await getButton(page, /Garden card for my 40th/).click();
  await getButton(page, 'View full screen').click();
  await expect.poll(async () => (await getImageBox(page)).width).toBe(390);
});

test('zooms on a pinch', async ({ page }) => {
  await dragFingers(page, PINCH_OUT);

  await expectZoomedIn(page);
});

test('zooms on a double tap', async ({ page }) => {
  await page.mouse.dblclick(CENTER.x, CENTER.y);

  await expectZoomedIn(page);
});

test('shows the next image on a swipe', async ({ page }) => {
  await dragFingers(page, [{ from: { x: 370, y: 400 }, to: { x: 20, y: 400 } }]);

  await expect(page.getByRole('heading', { name: 'Inside' })).toBeVisible();
});

test('closes on a swipe down', async ({ page }) => {
  await dragFingers(page, SWIPE_DOWN);

  await expect(page).toHaveURL(/\/memory\//);
});

test('pans instead of closing while zoomed in', async ({ page }) => {
  await dragFingers(page, PINCH_OUT);
  await expectZoomedIn(page);
  const { y: initialTop } = await getImageBox(page);

  // The library ignores a drag until the pinch has settled.
  await expect(async () => {
    await dragFingers(page, SWIPE_DOWN);
    expect((await getImageBox(page)).y).toBeGreaterThan(initialTop + 100);
  }).toPass();

  await expect(page).toHaveURL(/\/viewer/);
});
