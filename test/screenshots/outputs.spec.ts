import type { Page } from '@playwright/test';
import {
  createShow,
  expect,
  getButton,
  openShowScreen,
  runDevAction,
  test,
} from '../e2e/support/app-page';
import { addStream, getOutputSummary, startAddingOutput } from '../e2e/support/output-steps';
import { captureScreen } from './capture-screen';

async function captureAfterToast(page: Page, name: string, toastText: RegExp) {
  await page.getByText(toastText).waitFor();
  await page.getByText(toastText).waitFor({ state: 'hidden' });
  await captureScreen(page, name);
}

test('setting up outputs', async ({ page }) => {
  await createShow(page, 'Winter concert in the town hall, second night, with guests');
  await openShowScreen(page, 'Outputs');
  await captureScreen(page, 'outputs-new');
  await getButton(page, 'Add output').click();
  await captureScreen(page, 'outputs-add');
  await getButton(page, 'SRT stream').click();
  await page.getByLabel('Server address').fill('srt://studio.example');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'outputs-srt-form');
  await getButton(page, 'Cancel').click();
  await startAddingOutput(page, 'YouTube');
  await captureScreen(page, 'outputs-preset-form');
  await getButton(page, 'Save').click();
  await getButton(page, 'More for Recording').click();
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'outputs-recorder-form');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Go live').click();
  await captureScreen(page, 'outputs-not-started');
  await runDevAction(page, '150 MB free');
  await captureAfterToast(page, 'outputs-error', /“Recording” stopped/);
  await page.getByText('Recordings', { exact: true }).evaluate((label) => label.scrollIntoView());
  await captureScreen(page, 'outputs-recordings');
  await getButton(page, 'Back to Switcher').click();
  await getOutputSummary(page).click();
  await captureScreen(page, 'outputs-error-status');
});

test('outputs on air', async ({ page }) => {
  test.slow();
  await runDevAction(page, 'Pro');
  await runDevAction(page, 'Load sample show');
  await openShowScreen(page, 'Outputs');
  await addStream(page, 'YouTube', { 'Stream key': 'key' });
  await startAddingOutput(page, 'HDMI');
  await runDevAction(page, 'Plug in display');
  await getButton(page, 'Start HDMI').click();
  await captureScreen(page, 'outputs-display-only');
  await getButton(page, 'Stop HDMI').dispatchEvent('click');
  await getButton(page, 'Stop').dispatchEvent('click');
  await runDevAction(page, 'Unplug display');
  await getButton(page, 'Go live').click();
  await expect(getOutputSummary(page)).toHaveText(/LIVE/);
  await captureScreen(page, 'outputs-live');
  await getButton(page, /^Source of YouTube/).click();
  await captureScreen(page, 'outputs-matrix');
  await getButton(page, 'Close').click();
  await runDevAction(page, 'Cut network');
  await captureAfterToast(page, 'outputs-reconnecting', /“YouTube” dropped/);
  await runDevAction(page, 'Restore network');
  await expect(getOutputSummary(page)).toHaveText(/LIVE/);
  await getButton(page, 'Back to Switcher').click();
  await page.getByRole('tab', { name: 'Outputs' }).click();
  await captureScreen(page, 'outputs-panel');
  await runDevAction(page, 'Slow link');
  await runDevAction(page, 'Overload engine');
  await expect(getOutputSummary(page)).toHaveAccessibleName(/Slow link/);
  await captureScreen(page, 'outputs-alert');
  await getOutputSummary(page).click();
  await captureScreen(page, 'outputs-status');
  await page.reload();
  await getButton(page, 'Resume show').waitFor();
  await captureScreen(page, 'outputs-resume');
});
