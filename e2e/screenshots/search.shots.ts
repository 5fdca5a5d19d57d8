import { getButton, openApp, test } from '../support/app';
import { saveScreenshots } from '../support/saveScreenshots';

test('search states', async ({ page }) => {
  await openApp(page, '/search?archive=extremes');
  const searchField = page.getByRole('searchbox');
  await saveScreenshots(page, 'search-first-use');

  for (const query of ['lisbon', 'apple cake', 'zoë artwork', 'retire']) {
    await searchField.fill(query);
    await searchField.press('Enter');
  }
  await getButton(page, 'Clear text').click();
  await saveScreenshots(page, 'search-recent');

  await searchField.fill('xylophone');
  await page.getByText('Nothing matched').waitFor();
  await saveScreenshots(page, 'search-no-results');

  await searchField.fill('love');
  await getButton(page, 'Play montage').waitFor();
  await page.locator('img').nth(3).waitFor();
  await saveScreenshots(page, 'search-results');

  await page.setViewportSize({ width: 1180, height: 820 });
  await getButton(page, /Garden card/).click();
  await saveScreenshots(page, 'search-split-view');
});

test('search filters', async ({ page }) => {
  await openApp(page, '/search?archive=samples');
  await getButton(page, 'Person').click();
  await page.getByRole('checkbox', { name: /Edith/ }).click();
  await page.getByRole('checkbox', { name: /Arthur/ }).click();
  await saveScreenshots(page, 'search-filter-person');
  await getButton(page, 'Done').click();

  for (const name of ['Years', '1987', '2011']) await getButton(page, name).click();
  await saveScreenshots(page, 'search-filter-years');
  await getButton(page, 'Done').click();

  await page.getByRole('searchbox').fill('edith’s card with the robin');
  await page.getByText('Close matches').waitFor();
  await saveScreenshots(page, 'search-partial-matches');
});

for (const database of ['slow', 'failing']) {
  test(`search with a ${database} database`, async ({ page }) => {
    await openApp(page, `/search?database=${database}`);
    await page.getByRole('searchbox').fill('love');
    await saveScreenshots(page, `search-${database}`);
  });
}
