import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { waitForImages } from './app';

const DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20 } },
  portrait: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  landscape: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
  rotated: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
};
const SCHEMES = ['light', 'dark'] as const;
const QUERY_DELAY_MS = 1_000;
const SETTLE_DELAY_MS = 400;
const CELL_SIZE = { width: 700, height: 844 };
const CELL_GAP = 16;

function isVariantSelected(variant: string): boolean {
  return process.env.VARIANTS?.split(',').some((filter) => variant.includes(filter)) ?? true;
}

async function saveContactSheet(rows: Buffer[][], outputPath: string): Promise<void> {
  const cells = [];
  let sheetWidth = 0;
  for (const [rowIndex, row] of rows.entries()) {
    let left = 0;
    for (const screenshot of row) {
      const { data, info } = await sharp(screenshot)
        .resize({ ...CELL_SIZE, fit: 'inside', withoutEnlargement: true })
        .toBuffer({ resolveWithObject: true });
      cells.push({ input: data, left, top: rowIndex * (CELL_SIZE.height + CELL_GAP) });
      left += info.width + CELL_GAP;
    }
    sheetWidth = Math.max(sheetWidth, left);
  }
  const height = rows.length * (CELL_SIZE.height + CELL_GAP);
  await sharp({ create: { width: sheetWidth, height, channels: 3, background: '#888' } })
    .composite(cells)
    .toFile(outputPath);
}

/**
 * Saves the current state as screenshots/<device>-<scheme>/<name>.png, and all of them side by
 * side as screenshots/<name>.jpg. VARIANTS, such as `phone-light,landscape`, selects a subset.
 */
export async function saveScreenshots(page: Page, name: string): Promise<void> {
  const initialViewport = page.viewportSize();
  const session = await page.context().newCDPSession(page);
  const screenshotsByScheme = { light: [], dark: [] };
  // A screen that has only just opened has no image views to wait for yet.
  await page.waitForTimeout(QUERY_DELAY_MS);

  for (const [deviceName, { insets, ...viewport }] of Object.entries(DEVICES)) {
    for (const colorScheme of SCHEMES) {
      const variant = `${deviceName}-${colorScheme}`;
      if (!isVariantSelected(variant)) continue;
      await page.setViewportSize(viewport);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.emulateMedia({ colorScheme });
      await waitForImages(page);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      const path = `screenshots/${variant}/${name}.png`;
      screenshotsByScheme[colorScheme].push(await page.screenshot({ path }));
    }
  }

  const rows = Object.values(screenshotsByScheme).filter((row) => row.length > 0);
  await saveContactSheet(rows, `screenshots/${name}.jpg`);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: {} });
  await page.setViewportSize(initialViewport);
  await page.emulateMedia({ colorScheme: 'light' });
}
