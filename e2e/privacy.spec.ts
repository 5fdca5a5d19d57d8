import { expect, getButton, pressAlertButton, test } from './support/app';
import { addRecognizedCard } from './support/editor';

test('adding, searching and deleting make no request beyond the dev server', async ({
  page,
  context,
  baseURL,
}) => {
  const requestedOrigins = new Set();
  context.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));

  await addRecognizedCard(page);
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('retire');
  await getButton(page, /Sailboat card.*retirement/).click();
  await getButton(page, 'Delete memory').click();
  await pressAlertButton(page, 'Delete');
  await expect(page.getByText('Nothing matched')).toBeVisible();

  expect([...requestedOrigins]).toEqual([baseURL]);
});
