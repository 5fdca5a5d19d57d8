import type { Page } from '@playwright/test';

import { expect, getButton, openApp, test } from './support/app';

function getTilesOfYear(page: Page, year: number) {
  return page.getByRole('button', { name: new RegExp(` ${year}(, Treasured)?$`) });
}

async function expectYearAtTop(page: Page, year: number) {
  const countVisibleTiles = () =>
    getTilesOfYear(page, year).evaluateAll(
      (tiles) =>
        tiles.map((tile) => tile.getBoundingClientRect().top).filter((top) => top > 0 && top < 200)
          .length,
    );
  await expect.poll(countVisibleTiles).toBeGreaterThan(0);
}

test('jumps to a distant year and back, and mounts only the tiles nearby', async ({ page }) => {
  await openApp(page, '/timeline?archive=400');

  await getButton(page, 'Jump to year').click();
  await getButton(page, /^1962, \d+ memor/).click();
  await expectYearAtTop(page, 1962);
  expect(await page.locator('img').count()).toBeLessThan(60);

  // The pinned heading is the last element with this text.
  await page.getByText('1962', { exact: true }).last().click();
  await getButton(page, /^2019, \d+ memor/).click();
  await expectYearAtTop(page, 2019);
});

test('keeps the open memory in view when a tablet rotates', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openApp(page, '/timeline?archive=samples');
  await getButton(page, 'Jump to year').click();
  await getButton(page, '1987, 1 memory').click();
  const tile = getButton(page, /^Granny Edith’s robin, Holiday/);

  await tile.click();
  await expect(page.getByRole('region')).toContainText('Granny Edith’s robin');
  await expect(tile).toBeInViewport();

  await page.setViewportSize({ width: 820, height: 1180 });
  await expect(tile).toBeInViewport();
});
