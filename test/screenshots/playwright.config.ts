import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { PHONE, TABLET } from '../e2e/support/browser-options';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results',
  globalSetup: '../e2e/support/global-setup.ts',
  projects: [
    { name: 'tablet', use: { viewport: TABLET } },
    { name: 'tablet-portrait', use: { viewport: { width: TABLET.height, height: TABLET.width } } },
    { name: 'phone', use: { viewport: PHONE } },
    { name: 'phone-landscape', use: { viewport: { width: PHONE.height, height: PHONE.width } } },
  ],
});
