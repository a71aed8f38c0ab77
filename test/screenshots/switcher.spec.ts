import type { Page } from '@playwright/test';
import {
  createShow,
  dragTBar,
  getButton,
  isPhone,
  runDevAction,
  test,
} from '../e2e/support/app-page';
import { openPanel, selectTransition, setTileCount } from '../e2e/support/switcher-page';
import { captureScreen } from './capture-screen';

/** The smallest supported screens without their status bars, by project. */
const SMALL_VIEWPORTS: Record<string, { width: number; height: number }> = {
  tablet: { width: 1024, height: 748 },
  'tablet-portrait': { width: 768, height: 1004 },
  phone: { width: 375, height: 647 },
  'phone-landscape': { width: 667, height: 375 },
};

async function openSampleShow(page: Page) {
  await runDevAction(page, 'Pro');
  await runDevAction(page, 'Load sample show');
  await getButton(page, /^Intro/).waitFor();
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
  await page.setViewportSize(SMALL_VIEWPORTS[test.info().project.name]);
  await createShow(page);
  await captureScreen(page, 'console-small-empty');
  await openSampleShow(page);
  await captureConsole(page, 'console-small');
});

test('the sheets and states of the console', async ({ page }) => {
  await openSampleShow(page);
  await captureSheet(page, 'All sources', 'console-sheet-all-sources');
  await captureSheet(page, 'Multiview', 'console-sheet-multiview');
  await captureSheet(page, 'Key source', 'console-sheet-key');
  await captureSheet(page, isPhone(page) ? 'Transition' : 'Duration', 'console-sheet-transition');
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
