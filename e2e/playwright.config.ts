import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from '../dev/testing/chromium';

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  testIgnore: '**/e2e/release/**',
  outputDir: 'results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
