import { test, type Page } from '@playwright/test';
import { auditScreen } from './audit-screen';
import { applySafeArea } from './safe-area';

const ANIMATION_DURATION_MS = 400;

/** Saves `screenshots/<project>/<name>.png`, without the dev menu, and audits the screen. */
export async function captureScreen(page: Page, name: string) {
  const insets = await applySafeArea(page);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: `screenshots/${test.info().project.name}/${name}.png`,
    style: '.dev-menu { display: none }',
  });
  await auditScreen(page, name, insets);
}
