import { defineConfig } from '@playwright/test';
import { BROWSER, PHONE } from './e2e/support/browser.js';

// Only for a hang: several times what a loaded machine needs. Speed is for bench/.
const timeout = 45_000;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '75%',
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout, toPass: { timeout } },
  use: { ...PHONE, launchOptions: BROWSER, actionTimeout: timeout },
});
