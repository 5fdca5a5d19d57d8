import { getButton, openApp, test } from '../support/app';
import { saveScreenshots } from '../support/saveScreenshots';

test('settings', async ({ page }) => {
  await openApp(page, '/settings?archive=samples');
  await saveScreenshots(page, 'settings');
  for (const rowTitle of ['Occasions', 'Tags', 'Storage', 'Privacy']) {
    await getButton(page, new RegExp(`^${rowTitle}`)).click();
    await saveScreenshots(page, `settings-${rowTitle.toLowerCase()}`);
    await getButton(page, 'Back to Settings').click();
  }
  await getButton(page, /^Appearance/).click();
  await saveScreenshots(page, 'settings-appearance');
});

test('tags of an empty archive', async ({ page }) => {
  await openApp(page, '/settings/tags');
  await saveScreenshots(page, 'settings-tags-empty');
});
