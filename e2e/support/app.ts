import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

export { expect };

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(String(error.stack).slice(0, 500)));
    // Fast Refresh would reload the page when a source file is saved during a test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

/** Opens a route with dev options, such as `/timeline?archive=samples`. Storage persists in a test. */
export async function openApp(page: Page, url = '/'): Promise<void> {
  const launchFailure = new Promise((_, reject) => page.once('pageerror', reject));
  const firstControl = page.locator('#root [role]').first();
  const launch = page
    .goto(url)
    .then(() => firstControl.waitFor({ state: 'attached', timeout: 120_000 }));
  await Promise.race([launch, launchFailure]);
}

/** Waits until every mounted image view has a source; a missing copy is rendered first. */
export async function waitForImages(page: Page): Promise<void> {
  const emptyImageViews = page.locator('[data-expoimage]:not(:has(img)):visible');
  await expect(emptyImageViews).toHaveCount(0, { timeout: 90_000 });
}

/** Finds a button on the top screen. Covered screens stay in the document, before it. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export async function pressAlertButton(page: Page, name: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

/** Presses `button` and answers the photo picker with files of dev/samples. */
export async function pickPhotos(page: Page, button: Locator, fileNames: string[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(fileNames.map((fileName) => `dev/samples/${fileName}`));
}
