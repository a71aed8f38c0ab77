import type { Page } from '@playwright/test';
import {
  createShow,
  getButton,
  isPhone,
  openShowScreen,
  runDevAction,
  test,
} from '../e2e/support/app-page';
import { showFaderBank } from '../e2e/support/mixer-page';
import { openSampleShow } from '../e2e/support/switcher-page';
import { captureScreen } from './capture-screen';

const LOUDNESS_WINDOW_MS = 3000;

async function captureSheet(page: Page, buttonName: string | RegExp, fileName: string) {
  await getButton(page, buttonName).click();
  await captureScreen(page, fileName);
  await getButton(page, 'Close').click();
}

test('an empty mixer', async ({ page }) => {
  await createShow(page);
  await page.getByRole('tab', { name: 'Audio' }).click();
  await captureScreen(page, 'mixer-panel-empty');
  await getButton(page, 'Open the mixer').click();
  await captureScreen(page, 'mixer-empty');
  await runDevAction(page, 'Deny microphone');
  await getButton(page, 'Add an input to channel 1').click();
  await captureScreen(page, 'mixer-input-no-usb');
  await page.getByRole('radio', { name: 'Mic' }).click();
  await showFaderBank(page, 'Groups');
  await captureScreen(page, 'mixer-denied');
});

test('the sample mix', async ({ page }) => {
  await openSampleShow(page);
  await page.getByRole('tab', { name: 'Audio' }).click();
  await getButton(page, 'Channel 2, USB 1').click();
  await captureScreen(page, 'mixer-panel');
  await openShowScreen(page, 'Mixer');
  await page.waitForTimeout(LOUDNESS_WINDOW_MS);
  await captureScreen(page, 'mixer');
  await runDevAction(page, 'Unplug USB audio');
  await captureScreen(page, 'mixer-unplugged');
});

test('the mixer’s sheets', async ({ page }) => {
  await openSampleShow(page);
  await runDevAction(page, 'Plug in headphones');
  await openShowScreen(page, 'Mixer');
  await page.getByRole('switch', { name: 'Solo' }).click();
  await captureSheet(page, 'Monitoring', 'mixer-monitoring');
  await captureSheet(page, 'Loudness', 'mixer-loudness');
  await showFaderBank(page, 'Groups');
  await captureScreen(page, 'mixer-groups');
  await captureSheet(page, 'Edit group Speech', 'mixer-group');
  if (isPhone(page)) {
    await getButton(page, 'Channel 1 settings').click();
    await captureScreen(page, 'mixer-channel');
  }
  await captureSheet(page, 'Input for channel 1', 'mixer-input');
  await captureSheet(page, /^Delay/, 'mixer-delay');
  await captureSheet(page, /^Group:/, 'mixer-group-picker');
});

test('a silent recording', async ({ page }) => {
  await createShow(page);
  await getButton(page, 'Go live').click();
  await page.getByText('No sound', { exact: true }).waitFor();
  await captureScreen(page, 'mixer-silence');
});
