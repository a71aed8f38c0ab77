import { defineConfig } from '@playwright/test';
import { browserOptions, PHONE, TABLET } from './test/e2e/support/browser-options';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/global-setup.ts',
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: browserOptions,
  projects: [
    { name: 'tablet', use: { viewport: TABLET } },
    { name: 'phone', use: { viewport: PHONE } },
  ],
});
