import type { Page } from '@playwright/test';

import { expect, getButton, pickPhotos } from './app';

/** From the source sheet, imports files of dev/samples and goes on to the Details form. */
export async function openDetailsForm(page: Page, fileNames: string[]): Promise<void> {
  await pickPhotos(page, getButton(page, 'Photo library'), fileNames);
  await getButton(page, 'Next').click();
  await expect(page.getByRole('heading', { name: 'Details' })).toBeVisible();
}

/** Opens a people or tag picker, types each name and confirms. */
export async function addNames(page: Page, buttonLabel: string, names: string[]): Promise<void> {
  await getButton(page, buttonLabel).click();
  for (const name of names) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('searchbox').press('Enter');
  }
  await getButton(page, 'Done').click();
  await expect(page.getByRole('searchbox')).toBeHidden();
}
