import type { Page } from '@playwright/test';

import { getButton, openApp, pressAlertButton, test } from '../support/app';
import { saveScreenshots } from '../support/saveScreenshots';

const STATUS_TEXTS = {
  online: 'Up to date',
  slow: /memories left to upload/,
  offline: 'Unavailable – offline',
  full: 'Cloud storage full',
};

async function saveStatusScreenshots(
  page: Page,
  name: string,
  text: string | RegExp,
): Promise<void> {
  await page.getByText(text).waitFor();
  await saveScreenshots(page, `sync-row-${name}`);
  await getButton(page, /Cloud account/).click();
  await saveScreenshots(page, `sync-account-${name}`);
}

for (const [behavior, text] of Object.entries(STATUS_TEXTS)) {
  test(`status with cloud=${behavior}`, async ({ page }) => {
    await openApp(page, `/settings?archive=samples&cloud=${behavior}`);
    await saveStatusScreenshots(page, behavior, text);
  });
}

test('status with sync off', async ({ page }) => {
  await openApp(page, '/settings?cloud=online');
  await page.getByRole('switch', { name: 'Cloud sync' }).click();
  await saveStatusScreenshots(page, 'off', /^Off$/);
});

test('status with an emptied cloud', async ({ page }) => {
  await openApp(page, '/settings?archive=samples&cloud=online');
  await page.getByText('Up to date').waitFor();
  // The fake cloud is in memory, so a reload empties it.
  await openApp(page, '/settings?cloud=online');
  await pressAlertButton(page, 'Cancel');
  await saveStatusScreenshots(page, 'emptied', /aren’t in this cloud/);
});

test('connection', async ({ page }) => {
  await openApp(page, '/settings');
  await saveStatusScreenshots(page, 'signedOut', 'Unavailable – no cloud account');

  await getButton(page, 'Connect').click();
  await saveScreenshots(page, 'sync-form-empty-fields');

  await page.getByLabel('Address').fill('cloud.example.com');
  await page.getByLabel('User name').fill('clara');
  await page.getByLabel('App password').fill('wrong password');
  await getButton(page, 'Connect').click();
  await saveScreenshots(page, 'sync-form-wrong-password');

  await page.getByLabel('App password').fill('keepsake');
  await getButton(page, 'Connect').click();
  await page.getByText('Connected as clara').waitFor();
  await saveScreenshots(page, 'sync-account-webdav');
});
