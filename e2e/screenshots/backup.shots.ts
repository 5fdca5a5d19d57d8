import { devices } from '@playwright/test';

import { expect, getButton, openApp, pressAlertButton, test } from '../support/app';
import { pickDrive, removeDriveFiles, uninstallApp } from '../support/backupDrives';
import { saveScreenshots } from '../support/saveScreenshots';

async function saveState(page, name, text) {
  await expect(page.getByText(text).last()).toBeVisible({ timeout: 120_000 });
  await saveScreenshots(page, name);
}

test('backup', async ({ page }) => {
  await openApp(page, '/settings/backup');
  await saveState(page, 'backup-empty', 'Nothing to back up yet');
  await openApp(page, '/?archive=samples');
  await saveState(page, 'backup-notice', '18 memories are only on this device');
  await getButton(page, 'Back up now').click();
  await saveState(page, 'backup-idle', 'None yet');
  await pickDrive(page, 'Back up now', 'Slow drive');
  await saveState(page, 'backup-progress', '2 of 18 memories');
  await getButton(page, 'Cancel').click();
  await pickDrive(page, 'Back up now', 'Faulty drive');
  await saveState(page, 'backup-incomplete', 'This backup is incomplete');
  await pickDrive(page, 'Try again', 'USB stick');
  await saveState(page, 'backup-complete', 'Backup complete');
});

test('backup status unavailable', async ({ page }) => {
  await openApp(page, '/settings/backup?database=slow');
  await saveState(page, 'backup-loading', /A backup is ordinary photos/);
  await openApp(page, '/settings/backup?database=failing');
  await saveState(page, 'backup-error', 'Something went wrong');
});

test.describe('on Android', () => {
  test.use({ userAgent: devices['Pixel 7'].userAgent });

  test('remembered backup', async ({ page }) => {
    await openApp(page, '/settings/backup?archive=3');
    await pickDrive(page, 'Back up now', 'USB stick');
    await expect(page.getByText('Backup complete')).toBeVisible({ timeout: 120_000 });
    await openApp(page, '/settings/backup');
    await saveState(page, 'backup-remembered', 'Every memory is backed up');
    await removeDriveFiles(page, /./);
    await getButton(page, 'Back up now').click();
    await saveState(page, 'backup-unreachable', 'The backup didn’t finish');
  });
});

test('restore', async ({ page }) => {
  await openApp(page, '/settings/backup?archive=4');
  await pickDrive(page, 'Back up now', 'Slow drive');
  await expect(page.getByText('Backup complete')).toBeVisible({ timeout: 120_000 });
  await uninstallApp(page);

  await openApp(page, '/settings/restore?disk=full');
  await saveState(page, 'restore-idle', 'Bring your memories back');
  await pickDrive(page, 'Choose the folder', 'USB stick');
  await saveState(page, 'restore-unrelated', /There is no backup/);
  await pickDrive(page, 'Choose another folder', 'Slow drive');
  await saveState(page, 'restore-preview', 'Found 4 memories');
  await getButton(page, 'Restore now').click();
  await saveState(page, 'restore-disk-full', /Not enough space/);

  await openApp(page, '/settings/restore');
  await pickDrive(page, 'Choose the folder', 'Slow drive');
  await getButton(page, 'Restore now').click();
  await saveState(page, 'restore-progress', '1 of 4 memories');
  await saveState(page, 'restore-report', 'Your memories are back');
});

test('restore of deleted memories from a damaged backup', async ({ page }) => {
  await openApp(page, '/settings/backup?archive=samples');
  await pickDrive(page, 'Back up now', 'USB stick');
  await expect(page.getByText('Backup complete')).toBeVisible({ timeout: 120_000 });
  await removeDriveFiles(page, /garden.*back-.*-original|robin.*json/);
  await openApp(page);
  await page.getByText('Garden card for my 40th').click();
  await getButton(page, 'Delete memory').click();
  await pressAlertButton(page, 'Delete');
  await expect(page.getByText('Garden card for my 40th')).toHaveCount(0);

  await openApp(page, '/settings/restore');
  await pickDrive(page, 'Choose the folder', 'USB stick');
  await page.getByRole('switch').click();
  await saveState(page, 'restore-preview-deleted', 'Bring back what was deleted');
  await getButton(page, 'Restore now').click();
  await saveState(page, 'restore-report-problems', 'Restored what could be read');
});
