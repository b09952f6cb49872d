import { defineConfig } from '@playwright/test';
import { BROWSER, PHONE } from './e2e/support/browser.js';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '75%',
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: { ...PHONE, launchOptions: BROWSER, actionTimeout: 15_000 },
});
