import type { Page } from '@playwright/test';
import {
  createShow,
  getButton,
  isPhone,
  openShowScreen,
  runDevAction,
  startAddingSource,
  test,
} from '../e2e/support/app-page';
import {
  addNdiSource,
  holdControl,
  revealPresets,
  storePreset,
  WIDE_SENDER,
} from '../e2e/support/ndi-page';
import { getOutputCard } from '../e2e/support/output-steps';
import { openPanel } from '../e2e/support/switcher-page';
import { captureScreen } from './capture-screen';

async function moveCamera(page: Page, name: string, x: number, y: number) {
  await holdControl(page.getByLabel(name, { exact: true }).first(), x, y);
  await page.waitForTimeout(600);
  await page.mouse.up();
}

test('adding an NDI source', async ({ page }) => {
  await createShow(page);
  await openPanel(page, 'PTZ');
  await captureScreen(page, 'ndi-ptz-no-cameras');
  await addNdiSource(page, WIDE_SENDER);
  await runDevAction(page, 'Stop all senders');
  await startAddingSource(page, 'NDI®');
  await captureScreen(page, 'ndi-add-searching');
  await page.getByText('No senders found yet').waitFor();
  await captureScreen(page, 'ndi-add-none-found');
  await runDevAction(page, 'Restore senders');
  await page.getByRole('radio', { name: 'STAGE-CAM (Lectern)' }).click();
  await captureScreen(page, 'ndi-add-list');
  await runDevAction(page, 'Deny local network');
  await captureScreen(page, 'ndi-add-denied');
  await runDevAction(page, 'Remove the NDI SDK');
  await captureScreen(page, 'ndi-add-unavailable');
});

test('the PTZ panel', async ({ page }) => {
  await runDevAction(page, 'Pro');
  await runDevAction(page, 'Load sample show');
  await openPanel(page, 'PTZ');
  await captureScreen(page, 'ndi-ptz-no-camera');
  await getButton(page, /^Wide/).click();
  await moveCamera(page, 'Zoom', 0.95, 0.5);
  await holdControl(page.getByLabel('Zoom', { exact: true }).first(), 0.7, 0.5);
  await captureScreen(page, 'ndi-ptz-lens');
  await page.mouse.up();
  await revealPresets(page);
  await storePreset(page, 1);
  await moveCamera(page, 'Pan and tilt', 0.1, 0.75);
  await storePreset(page, 2);
  await getButton(page, 'CUT').click();
  await page.getByRole('radio', { name: 'Program' }).click();
  await revealPresets(page);
  await page.getByText('Preset 2 stored').waitFor({ state: 'hidden' });
  await holdControl(page.getByLabel('Pan and tilt'), 0.7, 0.35);
  await captureScreen(page, 'ndi-ptz-on-air');
  await page.mouse.up();
  await runDevAction(page, 'Stop sender Wide');
  await page.getByText(/has no picture/).waitFor();
  await captureScreen(page, 'ndi-ptz-lost');
  if (isPhone(page)) {
    await runDevAction(page, 'Restore senders');
    await openPanel(page, 'Wheel');
    await captureScreen(page, 'ndi-ptz-wheel');
  }
});

test('the PTZ panel on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 647 });
  await runDevAction(page, 'Load sample show');
  await openPanel(page, 'PTZ');
  await captureScreen(page, 'ndi-small-no-camera');
  await getButton(page, /^Wide/).click();
  await captureScreen(page, 'ndi-small-lens');
  await revealPresets(page);
  await storePreset(page, 1);
  await captureScreen(page, 'ndi-small-presets');
  await runDevAction(page, 'Stop all senders');
  await page.getByText(/has no picture/).waitFor();
  await captureScreen(page, 'ndi-small-lost');
});

test('an NDI source and output', async ({ page }) => {
  await runDevAction(page, 'Load sample show');
  await runDevAction(page, 'Stop sender Lectern');
  await openShowScreen(page, 'Sources');
  await page.getByRole('button', { name: /for Lectern/ }).click();
  await captureScreen(page, 'ndi-source-menu');
  await getButton(page, 'Replace device').click();
  await captureScreen(page, 'ndi-source-replace');
  await getButton(page, 'Cancel').click();

  await openShowScreen(page, 'Outputs');
  await getButton(page, 'Add output').click();
  await captureScreen(page, 'ndi-output-add');
  await getButton(page, 'NDI®').click();
  await captureScreen(page, 'ndi-output-form');
  await getButton(page, 'Save').click();
  await getOutputCard(page, 'Takedeck')
    .getByRole('button', { name: /^Start/ })
    .click();
  await captureScreen(page, 'ndi-output-live');
});
