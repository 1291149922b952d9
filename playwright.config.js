import { defineConfig } from '@playwright/test';
import { launchOptions, phone } from './e2e/support/browser.js';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: { ...phone, launchOptions, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
