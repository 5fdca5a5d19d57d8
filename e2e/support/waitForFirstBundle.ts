import { chromium, type FullConfig } from '@playwright/test';

const BUNDLE_TIMEOUT_MS = 600_000;

/** Metro builds on the first request, which can take longer than a test's timeout. */
export default async function waitForFirstBundle({ projects }: FullConfig): Promise<void> {
  if (!process.env.CI) return;
  const { baseURL, launchOptions } = projects[0].use;
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ baseURL });
  page.setDefaultTimeout(BUNDLE_TIMEOUT_MS);
  await page.goto('/');
  await page.getByRole('tab', { name: 'Gallery' }).waitFor();
  await browser.close();
}
