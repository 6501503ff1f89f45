import { defineConfig } from '@playwright/test';
import browserConfig from '../playwright.config';

export default defineConfig(browserConfig, {
  testIgnore: [],
  outputDir: '../../test-results/obs',
  // One desk, with one sound server, and OBS must keep its frame rate.
  workers: 1,
  expect: { timeout: 20_000 },
  reportSlowTests: null,
});
