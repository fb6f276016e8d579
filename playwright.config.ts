import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: '50%',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
