import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './scripts/lib/browser.mjs';

export default defineConfig({
  testDir: 'tests/browser',
  globalSetup: './tests/browser/support/servers.mjs',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180000,
  expect: { timeout: 15000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    actionTimeout: 15000,
    screenshot: 'only-on-failure',
  },
});
