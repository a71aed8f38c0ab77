import type { Page } from '@playwright/test';
import {
  createShow,
  dragTBar,
  getButton,
  isPhone,
  openShowScreen,
  runDevAction,
  test,
} from '../e2e/support/app-page';
import { showFaderBank } from '../e2e/support/mixer-page';
import { addStream, getOutputSummary } from '../e2e/support/output-steps';
import {
  openFullScreenProgram,
  openPanel,
  openSampleShow,
  selectTransition,
  setTileCount,
} from '../e2e/support/switcher-page';
import { captureScreen } from './capture-screen';

/** An iPad mini of the fifth generation and an iPhone SE, upright. */
const SMALL_TABLET = { width: 768, height: 1024 };
const SMALL_PHONE = { width: 375, height: 667 };

async function shrinkToSmallestDevice(page: Page) {
  const viewport = page.viewportSize()!;
  const { width, height } = isPhone(page) ? SMALL_PHONE : SMALL_TABLET;
  await page.setViewportSize(
    viewport.width > viewport.height ? { width: height, height: width } : { width, height },
  );
}

/** The toast of a warning would hide the state that outlasts it. */
async function captureAfterToast(page: Page, toastText: RegExp, name: string) {
  await page.getByText(toastText).waitFor({ state: 'hidden' });
  await captureScreen(page, name);
}

async function captureSheet(page: Page, buttonName: string, name: string) {
  await getButton(page, buttonName).click();
  await captureScreen(page, name);
  await page.keyboard.press('Escape');
}

async function captureConsole(page: Page, prefix: string) {
  for (const tileCount of [9, 4, 6]) {
    await setTileCount(page, tileCount);
    await captureScreen(page, `${prefix}-${tileCount}-tiles`);
  }
  await getButton(page, /^Intro/).click();
  for (const tab of await page.getByRole('tab').all()) {
    await tab.click();
    await captureScreen(
      page,
      `${prefix}-panel-${await tab.getAttribute('aria-label')}`.toLowerCase(),
    );
  }
  await getButton(page, /^Wide/).click();
  await openPanel(page, 'PTZ');
  await captureScreen(page, `${prefix}-ptz-camera`);
}

test('the console', async ({ page }) => {
  await openSampleShow(page);
  await captureConsole(page, 'console');
});

test('the console on a small device', async ({ page }) => {
  await shrinkToSmallestDevice(page);
  await createShow(page);
  await captureScreen(page, 'console-small-empty');
  await openSampleShow(page);
  await captureConsole(page, 'console-small');
});

test('the sheets of the console', async ({ page }) => {
  await openSampleShow(page);
  await captureSheet(page, 'All sources', 'console-sheet-all-sources');
  await captureSheet(page, 'Multiview', 'console-sheet-multiview');
  await captureSheet(page, 'Key source', 'console-sheet-key');
  await captureSheet(page, isPhone(page) ? 'Transition' : 'Duration', 'console-sheet-transition');
});

test('the states of the console', async ({ page }) => {
  await openSampleShow(page);
  await openPanel(page, 'Media');
  await captureScreen(page, 'console-state-no-clip');
  await openPanel(page, 'Switch');

  await runDevAction(page, 'Add wipe clip');
  await selectTransition(page, 'Video');
  await dragTBar(page, 0.3);
  await captureScreen(page, 'console-state-video-wipe');
  await getButton(page, 'Multiview').click();
  await page.getByRole('switch', { name: 'Safe-area guides' }).click();
  await getButton(page, 'Full-screen Program').click();
  await captureScreen(page, 'console-state-full-screen');
  await getButton(page, 'Exit full screen').click();

  await getButton(page, /^Intro/).dblclick();
  await getButton(page, 'Fade to black').click();
  await openPanel(page, 'Media');
  await page.getByRole('radio', { name: 'Program' }).click();
  await captureScreen(page, 'console-state-on-air');
});

test('a live show with faults', async ({ page }) => {
  test.slow();
  await openSampleShow(page);
  await openShowScreen(page, 'Outputs');
  await addStream(page, 'YouTube', { 'Stream key': 'key' });
  await getButton(page, 'Back to Switcher').click();
  await getButton(page, 'Interview').click();
  await getButton(page, 'Go live').click();
  await getButton(page, 'Output status: LIVE').waitFor();
  await captureScreen(page, 'console-live');

  await runDevAction(page, 'Overload engine');
  await getButton(page, /Overloaded$/).click();
  await captureAfterToast(page, /so the picture may stutter/, 'console-fault-load');
  await getButton(page, 'Close').click();
  await runDevAction(page, 'Overheat device');
  await runDevAction(page, 'Stop sender Lectern');
  await getButton(page, /Too hot$/).waitFor();
  await captureAfterToast(page, /is hot and is slowing down/, 'console-fault-signal-lost');
  await getOutputSummary(page).click();
  await captureScreen(page, 'console-fault-heat');
  await getButton(page, 'Close').click();

  await runDevAction(page, 'Restore senders');
  await openFullScreenProgram(page);
  await runDevAction(page, 'Cut network');
  await getButton(page, /^Output status: RETRYING/).waitFor();
  await captureAfterToast(page, /dropped\./, 'console-fault-full-screen');
});

test('a show at its limits', async ({ page }) => {
  await openSampleShow(page);
  await runDevAction(page, 'Fill show to its limits');
  await getButton(page, /^Side by side at/).click();
  await captureScreen(page, 'console-full');
  await captureSheet(page, 'All sources', 'console-full-all-sources');
  await getButton(page, /^Intro/).click();
  for (const panel of ['Audio', 'Media']) {
    await openPanel(page, panel);
    await captureScreen(page, `console-full-${panel.toLowerCase()}`);
  }
  await openShowScreen(page, 'Mixer');
  await captureScreen(page, 'mixer-full');
  await showFaderBank(page, 'Groups');
  await getButton(page, /^Edit group Speech/).click();
  await captureScreen(page, 'mixer-full-group');
  await getButton(page, 'Close').click();
  await openShowScreen(page, 'Layouts');
  await captureScreen(page, 'layouts-full');
  await getButton(page, /^Edit Side by side at/).click();
  await captureScreen(page, 'layout-editor-full');
});
