import { expect, getButton, openApp, test } from './support/app';
import { dragFingers, getCenter } from './support/gestures';

test('loads further pages while mounting only the tiles near the viewport', async ({ page }) => {
  await openApp(page, '/?archive=300');
  await getButton(page, 'Select').click();
  const tiles = page.getByRole('checkbox');
  await tiles.first().hover();
  const seenTexts = new Set();

  await expect(async () => {
    await page.mouse.wheel(0, 1200);
    (await tiles.allTextContents()).forEach((text) => seenTexts.add(text));
    expect(seenTexts.size).toBeGreaterThan(130);
  }).toPass({ intervals: [100], timeout: 60_000 });

  expect(await tiles.count()).toBeLessThan(30);
});

test('returns to the same tile from a memory that was opened after a long scroll', async ({
  page,
}) => {
  await openApp(page, '/?archive=500');
  const tiles = page.getByRole('button', { name: / · / });
  await tiles.first().hover();
  for (let wheelIndex = 0; wheelIndex < 15; wheelIndex++) {
    await page.mouse.wheel(0, 1500);
    await page.waitForTimeout(200);
  }
  const tile = getButton(page, await tiles.first().getAttribute('aria-label'));
  await tile.click();

  await getButton(page, /^Back/).click();

  await expect(tile).toBeInViewport();
});

test('swipes the carousel to the next image', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Show an example').click();
  await getButton(page, /^Garden card/).click();
  const { y } = await getCenter(getButton(page, /^Enlarge Front/));

  await dragFingers(page, [{ from: { x: 340, y }, to: { x: 80, y } }]);

  await expect(getButton(page, /^Inside/)).toHaveAttribute('aria-selected', 'true');
});

test('closes a sheet that is dragged down', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Add your first memory').click();
  const title = page.getByRole('heading', { name: 'Add a memory' });
  // hover waits until the sheet has stopped moving.
  await title.hover();
  const from = await getCenter(title);

  await dragFingers(page, [{ from, to: { ...from, y: from.y + 180 } }]);

  await expect(title).toBeHidden();
});
