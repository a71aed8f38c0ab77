import type { Page } from '@playwright/test';
import { addColorSource, createShow, getButton, isPhone, runDevAction } from './app-page';

/** Red is on Program and Blue on Preview. */
export async function createTwoColorShow(page: Page) {
  await createShow(page);
  await addColorSource(page, 'Red', 'f00');
  await addColorSource(page, 'Blue', '#0000FF');
}

export async function openPanel(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function selectTransition(page: Page, name: string) {
  if (isPhone(page)) {
    await getButton(page, 'Transition').click();
  }
  await page.getByRole('radio', { name, exact: true }).click();
  if (isPhone(page)) {
    await getButton(page, 'Close').click();
  }
}

export async function setTileCount(page: Page, tileCount: number) {
  await getButton(page, 'Multiview').click();
  await page.getByRole('radio', { name: `${tileCount} tiles` }).click();
  await getButton(page, 'Close').click();
}

export async function openSampleShow(page: Page) {
  await runDevAction(page, 'Pro');
  await runDevAction(page, 'Load sample show');
  await getButton(page, /^Guests, on Preview/).waitFor();
}

export async function openFullScreenProgram(page: Page) {
  await getButton(page, 'Multiview').click();
  await getButton(page, 'Full-screen Program').click();
}
