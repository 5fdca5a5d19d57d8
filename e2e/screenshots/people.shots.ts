import { getButton, openApp, test } from '../support/app';
import { saveScreenshots } from '../support/saveScreenshots';

test('sample archive', async ({ page }) => {
  await openApp(page, '/people?archive=samples');
  await getButton(page, /^Tom Hartwell/)
    .locator('img')
    .nth(2)
    .waitFor();
  await saveScreenshots(page, 'people');

  await getButton(page, /^Zoë Moreno/).click();
  await saveScreenshots(page, 'person');

  await getButton(page, 'More').click();
  await saveScreenshots(page, 'person-menu');

  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(' ');
  await getButton(page, 'Save').click();
  await saveScreenshots(page, 'person-rename');

  await page.keyboard.press('Escape');
  await getButton(page, 'More').click();
  await getButton(page, 'Merge into another person').click();
  await saveScreenshots(page, 'person-merge');
});

test('long names', async ({ page }) => {
  await openApp(page, '/people?archive=extremes');
  await saveScreenshots(page, 'people-extremes');

  await page.getByRole('searchbox').fill('nobody');
  await saveScreenshots(page, 'people-no-match');

  await page.getByRole('searchbox').fill('wil');
  await getButton(page, /^Great-great-aunt/).click();
  await saveScreenshots(page, 'person-extremes');
});

test('a person with many memories', async ({ page }) => {
  await openApp(page, '/people?archive=200');
  await getButton(page, /^Clara Moreno/).click();
  await saveScreenshots(page, 'person-tabs');
});

for (const [state, options] of Object.entries({
  empty: '',
  loading: 'database=slow',
  error: 'database=failing',
})) {
  test(`${state} states`, async ({ page }) => {
    await openApp(page, `/people/unknown?${options}`);
    await saveScreenshots(page, `person-${state}`);

    await getButton(page, 'Back to People').click();
    await saveScreenshots(page, `people-${state}`);
  });
}
