import type { Page } from '@playwright/test';
import { addColorSource, createShow, expect, getButton, test } from './support/app-page';

/** Clicks where the control is drawn, whatever covers it. */
async function tapAt(page: Page, name: string) {
  const box = (await getButton(page, name).boundingBox())!;
  await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
}

test('check 8: the lock ignores CUT until a long press unlocks it', async ({ page }) => {
  await createShow(page);
  await addColorSource(page, 'Red', 'f00');
  await addColorSource(page, 'Blue', '00f');

  await getButton(page, 'Lock controls').click();
  await tapAt(page, 'CUT');
  await expect(page.getByText('Hold the lock for 2 seconds')).toBeVisible();
  await getButton(page, 'Unlock controls').click();
  await expect(getButton(page, 'Red, on Program')).toBeVisible();

  await getButton(page, 'Unlock controls').hover();
  await page.mouse.down();
  await expect(getButton(page, 'Lock controls')).toBeVisible();
  await page.mouse.up();
  await tapAt(page, 'CUT');
  await expect(getButton(page, 'Blue, on Program')).toBeVisible();
});
