import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/support/getLaunchOptions';

const BASE_URL = 'http://localhost:8081';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/waitForFirstBundle.ts',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    permissions: ['camera'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.shots.ts', timeout: 600_000 },
  ],
  webServer: {
    command: 'npm run dev',
    url: `${BASE_URL}/status`,
    reuseExistingServer: true,
    timeout: 240_000,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
