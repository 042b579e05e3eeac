import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './tests/support/chromium';

const port = Number(process.env.LEDGER_TEST_PORT ?? 4173);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // A test that passes only at the second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    launchOptions: chromiumOptions(),
  },
  webServer: { command: `sirv dist/web --single --dev --quiet --host 127.0.0.1 --port ${port}`, url: baseURL },
});
