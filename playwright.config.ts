import { defineConfig } from '@playwright/test';
import { PHONE } from './e2e/support/screens';
import { chromiumLaunchOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // Other checks share the cores.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    locale: 'en-GB',
    // No test weekend is held here, so a time shown in the phone's own zone fails a test.
    timezoneId: 'America/Anchorage',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions(),
  },
});
