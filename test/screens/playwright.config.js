// Runs the *.capture.js files, which save pictures into /screenshots.
import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config.js';

export default defineConfig(testConfig, {
  testDir: '.',
  testMatch: '*.capture.js',
  globalSetup: '../support/browser/buildClients.js',
  timeout: 1_800_000,
});
