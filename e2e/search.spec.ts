import { expect, getButton, openApp, test } from './support/app';
import { addRecognizedCard } from './support/editor';

test('an imported card is found by its recognised text', async ({ page }) => {
  await addRecognizedCard(page);
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').pressSequentially('retire');

  const result = getButton(page, /Sailboat card.*retirement/);
  await expect(result.getByTestId('search-match')).toHaveText('retire');
  await expect(result.getByTestId('search-match')).toHaveCSS(
    'background-color',
    'rgb(243, 221, 176)',
  );
});

test('the query box keeps its focus and takes 200 characters', async ({ page }) => {
  await openApp(page, '/search');
  const searchField = page.getByRole('searchbox');
  await searchField.fill(' '.repeat(196));

  await searchField.pressSequentially('retire', { delay: 50 });

  await expect(searchField).toHaveValue(`${' '.repeat(196)}reti`);
  await expect(searchField).toBeFocused();
});

test('scrolling loads the results after the first page', async ({ page }) => {
  await openApp(page, '/search?archive=100');
  await page.getByRole('searchbox').fill('handwritten');
  await page.getByText('50 memories').hover();
  await expect(page.getByLabel('Loading')).toBeAttached();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByLabel('Loading')).toBeHidden({ timeout: 500 });
  }).toPass();
});
