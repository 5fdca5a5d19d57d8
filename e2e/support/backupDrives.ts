import type { Page } from '@playwright/test';

import { getButton, pressAlertButton } from './app';

/** Presses a button that opens the directory picker, and picks one of the preview's drives. */
export async function pickDrive(page: Page, buttonName: string, driveName: string): Promise<void> {
  await getButton(page, buttonName).click();
  await pressAlertButton(page, driveName);
}

/** Erases the app's storage but not the drives, as a new phone would find them. */
export async function uninstallApp(page: Page): Promise<void> {
  // A page without the app releases the database file.
  await page.goto('/status');
  await page.evaluate(async () => {
    localStorage.clear();
    const root = await navigator.storage.getDirectory();
    for (const name of await Array.fromAsync(root.keys())) {
      if (name !== 'drives') await root.removeEntry(name, { recursive: true });
    }
  });
}

/** Removes the files on the drives whose path matches `pattern`. */
export async function removeDriveFiles(page: Page, pattern: RegExp): Promise<void> {
  await page.evaluate(async (pathPattern) => {
    async function visitDirectory(directory, path) {
      for (const [name, entry] of await Array.fromAsync(directory.entries())) {
        if (entry.kind === 'directory') await visitDirectory(entry, `${path}/${name}`);
        else if (pathPattern.test(`${path}/${name}`)) await directory.removeEntry(name);
      }
    }
    const root = await navigator.storage.getDirectory();
    await visitDirectory(await root.getDirectoryHandle('drives'), '');
  }, pattern);
}
