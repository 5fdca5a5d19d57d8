import { expect, getButton, openApp, pressAlertButton, test } from './support/app';

const LANDSCAPE = { width: 1180, height: 820 };
const PORTRAIT = { width: 820, height: 1180 };

const getPane = (page) => page.getByRole('region', { name: 'Memory details' });

test.use({ viewport: LANDSCAPE });

test.beforeEach(({ page }) => openApp(page, '/?archive=samples'));

test('opens a memory beside the list, and closes it', async ({ page }) => {
  const tile = getButton(page, /^Granny Edith/);
  await tile.click();
  await expect(getPane(page).getByRole('heading', { name: /^Granny Edith/ })).toBeVisible();
  const tileBox = await tile.boundingBox();
  expect(tileBox.x + tileBox.width).toBeLessThan((await getPane(page).boundingBox()).x);

  await getButton(page, 'Close').click();
  await expect(getPane(page)).toBeHidden();
});

test('keeps the open memory and its image through rotation', async ({ page }) => {
  await getButton(page, /^Granny Edith/).click();
  await getButton(page, /^Inside/).click();

  for (const viewport of [PORTRAIT, LANDSCAPE]) {
    await page.setViewportSize(viewport);
    await expect(getPane(page).getByRole('heading', { name: /^Granny Edith/ })).toBeVisible();
    await expect(getButton(page, /^Enlarge Inside/)).toBeInViewport({ ratio: 0.95 });
  }
});

test('keeps the pressed tile in view when the pane narrows the grid', async ({ page }) => {
  const tile = getButton(page, /^Edith’s Sunday apple cake/);
  await tile.click();

  await expect(getPane(page)).toBeVisible();
  await expect(tile).toBeInViewport({ ratio: 0.9 });
});

test('closes the pane when its memory is deleted', async ({ page }) => {
  await getButton(page, /^Ferry to Puffin Holm/).click();
  await getButton(page, 'Delete memory').click();
  await pressAlertButton(page, 'Delete');

  await expect(getPane(page)).toBeHidden();
  await expect(getButton(page, /^Ferry to Puffin Holm/)).toBeHidden();
});

test('gives each tab its own pane', async ({ page }) => {
  await getButton(page, /^Granny Edith/).click();
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await expect(getPane(page)).toBeHidden();
  await getButton(page, /^Garden card/).click();
  await expect(getPane(page)).toContainText('Garden card');

  await page.getByRole('tab', { name: 'Gallery' }).click();
  await expect(getPane(page)).toContainText('Granny Edith');
});
