import type { Locator, Page } from '@playwright/test';
import { expect, getButton, startAddingSource } from './app-page';

export const WIDE_SENDER = 'PTZ-CAM (Wide)';
export const LECTERN_SENDER = 'STAGE-CAM (Lectern)';

export async function addNdiSource(page: Page, senderName: string) {
  await startAddingSource(page, 'NDI®');
  await page.getByRole('radio', { name: senderName }).click();
  await getButton(page, 'Add').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Presses a control at fractions of its size, and keeps the pointer down. */
export async function holdControl(control: Locator, x: number, y: number) {
  const box = (await control.boundingBox())!;
  await control.page().mouse.move(box.x + box.width * x, box.y + box.height * y);
  await control.page().mouse.down();
}

/** A low panel shows the presets in place of the lens controls. */
export async function revealPresets(page: Page) {
  if (await getButton(page, 'Presets').isVisible()) {
    await getButton(page, 'Presets').click();
  }
}

export async function storePreset(page: Page, slot: number) {
  await holdControl(getButton(page, `Preset ${slot}`), 0.5, 0.5);
  await expect(page.getByText(`Preset ${slot} stored`)).toBeVisible();
  await page.mouse.up();
}
