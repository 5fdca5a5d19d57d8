import { openApp, test } from '../support/app';
import { saveScreenshots } from '../support/saveScreenshots';

test('recovery screen', async ({ page }) => {
  await page.addInitScript(() =>
    localStorage.setItem('settings', '{"formatVersion":2,"state":{}}'),
  );
  await openApp(page);
  await saveScreenshots(page, 'startup-recovery');
});
