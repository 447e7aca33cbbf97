import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/support/browser/chromium.js';

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.js',
  globalSetup: './test/support/browser/buildClients.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
