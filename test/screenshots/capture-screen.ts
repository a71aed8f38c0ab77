import { test, type Page } from '@playwright/test';

const ANIMATION_TIMEOUT_MS = 400;

/** Saves `screenshots/<size>/<name>.png`, without the dev menu. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({
    path: `screenshots/${test.info().project.name}/${name}.png`,
    style: '.dev-menu { display: none }',
  });
}
