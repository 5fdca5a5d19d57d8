import {
  expect,
  getButton,
  openApp,
  pickPhotos,
  pressAlertButton,
  test,
  waitForImages,
} from '../support/app';
import { addNames, openDetailsForm } from '../support/editor';
import { CARD_PHOTOS } from '../support/imageEditor';
import { saveScreenshots } from '../support/saveScreenshots';

test('source sheet, Details form, pickers and draft notice', async ({ page }) => {
  await openApp(page, '/?archive=samples');
  await getButton(page, 'Add').click();
  await saveScreenshots(page, 'editor-source');

  await openDetailsForm(page, ['photos/birthday-garden-front.jpg']);
  await getButton(page, 'Save memory').click();
  await saveScreenshots(page, 'editor-details-empty');

  await page.getByLabel('Title').fill('Garden card for my 40th');
  await addNames(page, 'Add sender', ['Margaret Hartwell', 'Arthur Hartwell']);
  await getButton(page, 'Add sender').click();
  await page.getByRole('searchbox').fill('Ma');
  await saveScreenshots(page, 'editor-people-picker');
  await getButton(page, 'Clear text').click();
  await getButton(page, 'Done').click();

  await getButton(page, /^Occasion/).click();
  await saveScreenshots(page, 'editor-occasion-picker');
  await page.getByRole('radio', { name: 'Birthday' }).click();

  await getButton(page, 'Choose a date').click();
  await saveScreenshots(page, 'editor-date-day');
  await page.getByRole('tab', { name: 'Month' }).click();
  await getButton(page, /change year/).click();
  await saveScreenshots(page, 'editor-date-decade');
  for (const name of ['1980s', '1987', 'December 1987'])
    await page.getByRole('radio', { name, exact: true }).click();
  await saveScreenshots(page, 'editor-date-month');
  await getButton(page, 'Done').click();

  await addNames(page, 'Add recipient', ['Clara Moreno']);
  await addNames(page, 'Add tag', ['flowers', 'milestone']);
  await page.getByRole('switch', { name: 'Treasured' }).click();
  await page.getByLabel('Notes').fill('Came with a twist of sweet pea seeds from Mum’s garden.');
  await saveScreenshots(page, 'editor-details');

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await pressAlertButton(page, 'Keep draft');
  await saveScreenshots(page, 'editor-draft-notice');

  await openApp(page, '/?disk=full');
  await getButton(page, /Continue your draft/).click();
  await getButton(page, 'Save memory').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshots(page, 'editor-disk-full');
});

test('photo access', async ({ page }) => {
  await openApp(page, '/add?photoAccess=denied');
  await getButton(page, 'Photo library').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await saveScreenshots(page, 'editor-photos-denied');

  await openApp(page, '/add?photoAccess=limited');
  await getButton(page, 'Photo library').click();
  for (const name of ['Photo 4', 'Photo 5']) await page.getByRole('checkbox', { name }).click();
  await saveScreenshots(page, 'editor-photos-limited');
});

test('import progress', async ({ page }) => {
  await openApp(page, '/add');
  // A file move that never ends holds the import at its first photo.
  await page.evaluate(() => {
    FileSystemFileHandle.prototype.move = () => new Promise(() => {});
  });
  await pickPhotos(page, getButton(page, 'Photo library'), CARD_PHOTOS);
  await expect(page.getByText('Photo 1 of 3')).toBeVisible();
  await saveScreenshots(page, 'editor-import-progress');
});

test('save progress', async ({ page }) => {
  await openApp(page, '/add');
  await openDetailsForm(page, CARD_PHOTOS);
  await page.getByLabel('Title').fill('Garden card for my 40th');
  await waitForImages(page);
  // A render starts by checking the free space, so this holds the save at its first photo.
  await page.evaluate(() => {
    navigator.storage.estimate = () => new Promise(() => {});
  });
  await getButton(page, 'Save memory').click();
  await expect(page.getByText('Photo 1 of 3')).toBeVisible();
  await saveScreenshots(page, 'editor-save-progress');
});

test('bulk edit and Edit', async ({ page }) => {
  await openApp(page, '/?archive=samples');
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'More').click();
  await saveScreenshots(page, 'bulk-edit-more');
  await getButton(page, 'Mark as treasured').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await saveScreenshots(page, 'bulk-edit-undo');

  await getButton(page, 'Done').click();
  await getButton(page, /^Garden card/).click();
  await getButton(page, 'Edit').click();
  await saveScreenshots(page, 'editor-edit');
});
