import { getButton, openApp, test } from '../support/app';
import { saveScreenshots } from '../support/saveScreenshots';

test('sample archive', async ({ page }) => {
  await openApp(page, '/timeline?archive=samples');
  await getButton(page, /^My family/)
    .locator('img')
    .waitFor();
  await saveScreenshots(page, 'timeline');

  await getButton(page, 'Jump to year').click();
  await saveScreenshots(page, 'timeline-years');

  await getButton(page, /^1994, 2 memories/).click();
  await saveScreenshots(page, 'timeline-jumped');

  await page.setViewportSize({ width: 1180, height: 820 });
  await getButton(page, /^Granny Edith’s robin/).click();
  await saveScreenshots(page, 'timeline-split');
});

for (const [state, options] of Object.entries({
  empty: '',
  loading: 'database=slow',
  error: 'database=failing',
})) {
  test(`${state} state`, async ({ page }) => {
    await openApp(page, `/timeline?${options}`);
    await saveScreenshots(page, `timeline-${state}`);
  });
}
