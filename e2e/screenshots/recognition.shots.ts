import { getButton, openApp, pressAlertButton, test } from '../support/app';
import { openDetailsForm } from '../support/editor';
import { saveScreenshots } from '../support/saveScreenshots';

async function saveMemory(page, recognition: string, statusText: string): Promise<void> {
  await openApp(page, `/?recognition=${recognition}`);
  await getButton(page, 'Add your first memory').click();
  await openDetailsForm(page, ['ferry-ticket-front.jpg']);
  await page.getByLabel('Title').fill('Keepsake 1');
  await getButton(page, 'Save memory').click();
  await page.getByText(statusText).scrollIntoViewIfNeeded();
}

test('recognition in progress', async ({ page }) => {
  await saveMemory(page, 'slow', 'Reading the photos');
  await saveScreenshots(page, 'recognition-reading');
});

test('failed recognition', async ({ page }) => {
  await saveMemory(page, 'failing', 'couldn’t be read');
  await saveScreenshots(page, 'recognition-failed');
});

test('typed text and its suggestions', async ({ page }) => {
  await saveMemory(page, 'empty', 'No words found');
  await saveScreenshots(page, 'recognition-empty');

  await getButton(page, 'Type it in').click();
  await page.getByLabel('Words on this keepsake').fill('Island Ferry\n\nDeparture 12 AUG 1994');
  await saveScreenshots(page, 'recognition-editor');

  await getButton(page, 'Save').click();
  await getButton(page, /^Add date/).click();
  await getButton(page, /^Remove 12 Aug/).waitFor();
  await saveScreenshots(page, 'recognition-suggestions');
});

test('re-run progress', async ({ page }) => {
  await openApp(page, '/settings?archive=samples&recognition=slow');
  await getButton(page, /Re-run text recognition/).click();
  await pressAlertButton(page, 'Re-run');
  await page.getByText('to go').scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'recognition-rerun');
});
