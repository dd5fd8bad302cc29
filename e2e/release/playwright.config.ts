import { defineConfig } from '@playwright/test';
import appConfig from '../playwright.config';

export default defineConfig({
  ...appConfig,
  globalSetup: './support/global-setup.ts',
  testIgnore: [],
  outputDir: '../results/release',
  workers: 1,
  timeout: 240_000,
  maxFailures: 3,
});
