import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { chromiumOptions, DEVICE_OPTIONS } from './dev/scripts/browser';

// Run through `npm run e2e`, which serves the app and names its address in APP_URL.
export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: availableParallelism() > 2 ? 3 : 2,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...DEVICE_OPTIONS,
    baseURL: process.env.APP_URL,
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
