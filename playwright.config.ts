import { defineConfig } from '@playwright/test';
import { CHROMIUM, PHONE } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build-apps.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    actionTimeout: 20_000,
    launchOptions: CHROMIUM,
    timezoneId: 'Europe/London',
  },
});
