import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './support/chromium';

export default defineConfig({
  testDir: 'browser',
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions, viewport: PHONE, locale: 'en-US', screenshot: 'only-on-failure' },
});
