import type { Page } from '@playwright/test';
import { expect, getButton, openShowScreen, runDevAction, test } from '../e2e/support/app-page';
import { addStream, getOutputSummary } from '../e2e/support/output-steps';
import { openSampleShow } from '../e2e/support/switcher-page';
import { captureScreen } from './capture-screen';

function getStopButtonBox(page: Page) {
  return getButton(page, 'Stop YouTube').boundingBox();
}

test('the toasts of a show', async ({ page }) => {
  await openSampleShow(page);
  await getButton(page, 'Go live').click();
  await page.getByText(/not streaming/).waitFor();
  await captureScreen(page, 'toast-not-streaming');
  await getOutputSummary(page).click();
  await getButton(page, 'Stop Recording').click();
  await getButton(page, 'Stop').click();
  await getButton(page, 'Close').click();
  await page.getByText(/^Recording saved/).waitFor();
  await captureScreen(page, 'toast-recording-saved');
});

test('faults move no Stop button', async ({ page }) => {
  await openSampleShow(page);
  await openShowScreen(page, 'Outputs');
  await addStream(page, 'YouTube', { 'Stream key': 'key' });
  await getButton(page, 'Go live').click();
  await getButton(page, /^Output status: LIVE/).waitFor();
  await captureScreen(page, 'outputs-streaming');
  const expectedBox = await getStopButtonBox(page);

  await runDevAction(page, 'Overload engine');
  await getButton(page, 'Overloaded').waitFor();
  await page.getByTestId('toast').waitFor({ state: 'hidden' });
  expect(await getStopButtonBox(page)).toEqual(expectedBox);
  await captureScreen(page, 'outputs-overloaded');

  await runDevAction(page, 'Cut network');
  await page.getByText(/dropped\./).waitFor();
  expect(await getStopButtonBox(page)).toEqual(expectedBox);
  await getButton(page, 'Stop YouTube').scrollIntoViewIfNeeded();
  await captureScreen(page, 'outputs-dropped');
});
