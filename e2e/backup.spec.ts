import { expect, getButton, openApp, test } from './support/app';
import { pickDrive, uninstallApp } from './support/backupDrives';

test('a backup made from the Gallery notice is restored from the welcome screen', async ({
  page,
}) => {
  await openApp(page, '/?archive=samples');
  await getButton(page, 'Back up now').click();
  await expect(page.getByText('Last backup')).toBeVisible();
  await pickDrive(page, 'Back up now', 'USB stick');
  await expect(page.getByText('Backup complete')).toBeVisible({ timeout: 120_000 });

  await uninstallApp(page);
  await openApp(page);
  await page.getByText(/Restore/).click();
  await pickDrive(page, 'Choose the folder', 'USB stick');
  await getButton(page, 'Restore now').click();
  await expect(page.getByText('18 memories added.')).toBeVisible({ timeout: 120_000 });
  await getButton(page, 'Open Gallery').click();

  await expect(page.getByText('Garden card for my 40th')).toBeVisible();
  await expect(page.getByText(/only on this device/)).toBeHidden();
});

test('Cancel stops a backup without recording it', async ({ page }) => {
  await openApp(page, '/settings/backup?archive=samples');
  await pickDrive(page, 'Back up now', 'Slow drive');
  await expect(page.getByText('0 of 18 memories')).toBeVisible();

  await getButton(page, 'Cancel').click();

  await expect(getButton(page, 'Back up now')).toBeVisible();
  await expect(page.getByText('None yet')).toBeVisible();
});
