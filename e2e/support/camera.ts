import type { Page } from '@playwright/test';

import { expect, getButton, openApp } from './app';

export async function openCamera(page: Page, devOptions = ''): Promise<void> {
  await openApp(page, `/people?${devOptions}`);
  await getButton(page, 'Add').click();
  await getButton(page, /^Camera/).click();
}

export async function pressShutter(page: Page): Promise<void> {
  // In the browser, onCameraReady fires before the video has its first frame.
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await getButton(page, 'Take photo').click();
}

/** Presses the shutter and waits until the draft holds `expectedImageCount` images. */
export async function takePhoto(page: Page, expectedImageCount: number): Promise<void> {
  await pressShutter(page);
  await expect(getButton(page, new RegExp(`of ${expectedImageCount}$`))).toBeVisible();
}
