import { getButton, openApp, test } from '../support/app';
import { saveScreenshots } from '../support/saveScreenshots';

test('first launch', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Show an example').waitFor();
  await saveScreenshots(page, 'gallery-welcome');
  await getButton(page, 'Show an example').click();
  await getButton(page, 'Remove example').waitFor();
  await saveScreenshots(page, 'gallery-example');
  await getButton(page, 'Remove example').click();
  await page.getByText('No memories yet').waitFor();
  await saveScreenshots(page, 'gallery-empty');
});

test('gallery of samples', async ({ page }) => {
  await openApp(page, '/?archive=samples');
  await getButton(page, /^Granny Edith/)
    .locator('img')
    .waitFor();
  await saveScreenshots(page, 'gallery');
  await getButton(page, 'Select').click();
  await page.getByRole('checkbox').first().click();
  await saveScreenshots(page, 'gallery-selection');
  await getButton(page, 'Done').click();
  await page.getByRole('tab', { name: 'Treasured' }).click();
  await getButton(page, 'Needs details').click();
  await saveScreenshots(page, 'gallery-empty-filter');
});

test('memory detail', async ({ page }) => {
  await openApp(page, '/?archive=samples');
  await getButton(page, /^Garden card/).click();
  await saveScreenshots(page, 'memory');
  await getButton(page, 'Delete memory').scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'memory-scrolled');
  await getButton(page, '# flowers').click();
  await saveScreenshots(page, 'collection');
});

test('split view', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openApp(page, '/?archive=samples');
  await getButton(page, /^Granny Edith/).click();
  await saveScreenshots(page, 'gallery-split-view');
});

test('longest texts', async ({ page }) => {
  await openApp(page, '/?archive=extremes');
  const firstTile = page.getByRole('button', { name: / · / }).first();
  await firstTile.waitFor();
  await saveScreenshots(page, 'gallery-extremes');
  await firstTile.click();
  await saveScreenshots(page, 'memory-extremes');
});

for (const [name, url] of Object.entries({
  'gallery-loading': '/?database=slow',
  'gallery-error': '/?database=failing',
  'memory-loading': '/memory/unknown?database=slow',
  'memory-error': '/memory/unknown?database=failing',
  'memory-missing': '/memory/unknown',
})) {
  test(`state ${name}`, async ({ page }) => {
    await openApp(page, url);
    await saveScreenshots(page, name);
  });
}
