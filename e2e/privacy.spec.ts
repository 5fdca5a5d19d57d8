import { expect, getButton, openApp, pressAlertButton, test } from './support/app';
import { openDetailsForm } from './support/editor';

test('adding, searching and deleting make no request beyond the dev server', async ({
  page,
  context,
  baseURL,
}) => {
  const requestedOrigins = new Set();
  context.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));

  await openApp(page);
  await getButton(page, 'Add your first memory').click();
  await openDetailsForm(page, ['retirement-sailboat-front.jpg']);
  await page.getByLabel('Title').fill('Sailboat card');
  await getButton(page, 'Save memory').click();
  await expect(page.getByText('Read from the photos')).toBeVisible({ timeout: 90_000 });
  await getButton(page, /^Back/).click();
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('retire');
  await getButton(page, /Sailboat card.*retirement/).click();
  await getButton(page, 'Delete memory').click();
  await pressAlertButton(page, 'Delete');
  await expect(page.getByText('Nothing matched')).toBeVisible();

  expect([...requestedOrigins]).toEqual([baseURL]);
});
