import type { Page } from '@playwright/test';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { expect, getButton, openApp, pressAlertButton, test } from './support/app';
import { addNames, startFirstMemory } from './support/editor';
import { CARD_PHOTOS } from './support/imageEditor';

/** Lists the files of the preview's document and cache directories. */
function listStoredFiles(page: Page): Promise<{ path: string; sha256: string }[]> {
  return page.evaluate(async () => {
    async function listFiles(handle, path) {
      if (handle.kind === 'file') {
        const digest = await crypto.subtle.digest(
          'SHA-256',
          await (await handle.getFile()).arrayBuffer(),
        );
        return [{ path, sha256: btoa(String.fromCharCode(...new Uint8Array(digest))) }];
      }
      const files = [];
      for await (const entry of handle.values()) {
        if (path || /^(documents|cache)$/.test(entry.name))
          files.push(...(await listFiles(entry, `${path}/${entry.name}`)));
      }
      return files;
    }
    return listFiles(await navigator.storage.getDirectory(), '');
  });
}

function getSampleDigest(fileName: string): string {
  return createHash('sha256')
    .update(readFileSync(`dev/samples/${fileName}`))
    .digest('base64');
}

async function expectNoStoredFiles(page: Page): Promise<void> {
  await expect(async () => expect(await listStoredFiles(page)).toEqual([])).toPass();
}

async function startMemory(page: Page, fileNames?: string[]): Promise<void> {
  await openApp(page);
  await startFirstMemory(page, 'Garden card', fileNames);
}

async function saveMemory(page: Page): Promise<void> {
  await getButton(page, 'Save memory').click();
  await expect(page.getByRole('heading', { name: 'Garden card' })).toBeVisible();
}

test('an imported and described keepsake is intact after a reload', async ({ page }) => {
  await startMemory(page, CARD_PHOTOS);
  await addNames(page, 'Add sender', ['Margaret', 'Arthur']);
  await saveMemory(page);

  await openApp(page);
  await getButton(page, /^Garden card/).click();

  await expect(getButton(page, 'Margaret')).toBeVisible();
  await expect(page.locator('img').last()).not.toHaveJSProperty('naturalWidth', 0);
  const originals = (await listStoredFiles(page)).filter(({ path }) =>
    path.includes('/originals/'),
  );
  expect(originals.map(({ sha256 }) => sha256).sort()).toEqual(
    CARD_PHOTOS.map(getSampleDigest).sort(),
  );
});

test('a draft survives a reload and can then be saved', async ({ page }) => {
  await startMemory(page);

  await openApp(page);
  await getButton(page, /Continue your draft/).click();

  await expect(page.getByLabel('Title')).toHaveValue('Garden card');
  await saveMemory(page);
});

test('discarding a draft on leaving the flow leaves no file', async ({ page }) => {
  await startMemory(page);

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await pressAlertButton(page, 'Discard');

  await expect(page.getByText('No memories yet')).toBeVisible();
  await expectNoStoredFiles(page);
});

test('an edit shows in Gallery, one step back from the memory', async ({ page }) => {
  await startMemory(page);
  await saveMemory(page);

  await getButton(page, 'Edit').click();
  await page.getByLabel('Title').fill('Sweet peas');
  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('heading', { name: 'Sweet peas' })).toBeVisible();
  await getButton(page, /^Back/).click();

  await expect(getButton(page, /^Sweet peas/)).toBeVisible();
});

test('deleting a saved memory leaves no file', async ({ page }) => {
  await startMemory(page);
  await saveMemory(page);

  await getButton(page, 'Delete memory').click();
  await pressAlertButton(page, 'Delete');

  await expect(page.getByText('No memories yet')).toBeVisible();
  await expectNoStoredFiles(page);
});
