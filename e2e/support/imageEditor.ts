import type { Locator, Page } from '@playwright/test';

import { expect, getButton, openApp, pickPhotos } from './app';
import { dragFingers, getCenter } from './gestures';

export const CARD_PHOTOS = ['front', 'inside', 'back'].map(
  (role) => `photos/birthday-garden-${role}.jpg`,
);

/** Imports files of dev/samples into a fresh install, and waits for the first one's preview. */
export async function openImageEditor(page: Page, fileNames: string[]): Promise<void> {
  await openApp(page, '/add');
  await pickPhotos(page, getButton(page, /Photo library/), fileNames);
  await expect(getButton(page, 'Top left corner')).toBeVisible({ timeout: 120_000 });
}

export async function dragBy(locator: Locator, x: number, y: number, holdMs = 0): Promise<void> {
  const from = await getCenter(locator);
  await dragFingers(locator.page(), [{ from, to: { x: from.x + x, y: from.y + y } }], holdMs);
}
