import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { buildLaunchOptions } from './test/e2e/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(4, availableParallelism()),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Installing it is slow, so only the tests of starting offline allow it.
    serviceWorkers: 'block',
    launchOptions: buildLaunchOptions(),
  },
});
