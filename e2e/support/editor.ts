import type { Page } from '@playwright/test';

import { expect, getButton, openApp, pickPhotos } from './app';

/** From the source sheet, imports files of dev/samples and goes on to the Details form. */
export async function openDetailsForm(page: Page, fileNames: string[]): Promise<void> {
  await pickPhotos(page, getButton(page, 'Photo library'), fileNames);
  await getButton(page, 'Next').click();
  await expect(page.getByRole('heading', { name: 'Details' })).toBeVisible();
}

/** From the welcome card, imports files of dev/samples and types `title` in the Details form. */
export async function startFirstMemory(
  page: Page,
  title: string,
  fileNames = ['ferry-ticket-front.jpg'],
): Promise<void> {
  await getButton(page, 'Add your first memory').click();
  await openDetailsForm(page, fileNames);
  await page.getByLabel('Title').fill(title);
}

/** On a fresh install, saves "Sailboat card", waits for its text to be recognised and goes back. */
export async function addRecognizedCard(page: Page): Promise<void> {
  await openApp(page);
  await startFirstMemory(page, 'Sailboat card', ['retirement-sailboat-front.jpg']);
  await getButton(page, 'Save memory').click();
  await expect(page.getByText('Read from the photos')).toBeVisible({ timeout: 90_000 });
  await getButton(page, /^Back/).click();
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
