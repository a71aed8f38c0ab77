import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { browserOptions, PHONE, TABLET } from '../e2e/support/browser-options';

/** Twice the usual font size, which is Android's maximum and beyond the limit of the app's text. */
const LARGE_TEXT_LAUNCH_OPTIONS = {
  ...browserOptions.launchOptions,
  args: [...browserOptions.launchOptions.args, '--blink-settings=defaultFontSize=32'],
};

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
    {
      name: 'tablet-large-text',
      use: { viewport: TABLET, launchOptions: LARGE_TEXT_LAUNCH_OPTIONS },
    },
    {
      name: 'phone-large-text',
      use: { viewport: PHONE, launchOptions: LARGE_TEXT_LAUNCH_OPTIONS },
    },
  ],
});
