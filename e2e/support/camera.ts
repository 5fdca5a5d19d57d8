import type { Page } from '@playwright/test';

import { expect, getButton, openApp } from './app';

export async function openCamera(page: Page, devOptions = ''): Promise<void> {
  await openApp(page, `/people?${devOptions}`);
  await getButton(page, 'Add').click();
  await getButton(page, /^Camera/).click();
}

/** Presses the shutter and waits until the draft holds `expectedImageCount` images. */
export async function takePhoto(page: Page, expectedImageCount: number): Promise<void> {
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, new RegExp(`of ${expectedImageCount}$`))).toBeVisible();
}
