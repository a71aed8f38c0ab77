import type { Page } from '@playwright/test';
import { createShow, expect, getButton, startAddingSource, test } from './support/app-page';

/** About what a keyboard leaves of an upright phone. */
const SHORT_VIEWPORT = { width: 390, height: 420 };

async function openGradientForm(page: Page) {
  await createShow(page);
  await startAddingSource(page, 'Colour');
  await page.getByRole('radio', { name: 'Gradient' }).click();
}

test('a sheet keeps the focused field visible when it shrinks', async ({ page }) => {
  await openGradientForm(page);
  await page.getByLabel('Angle').focus();
  await page.setViewportSize(SHORT_VIEWPORT);
  await expect(page.getByLabel('Angle')).toBeInViewport({ ratio: 0.99 });
});

test('a sheet scrolls to a field’s error', async ({ page }) => {
  await openGradientForm(page);
  await page.setViewportSize(SHORT_VIEWPORT);
  await page.getByLabel('Name', { exact: true }).clear();
  await page.getByLabel('Angle').click();
  await getButton(page, 'Add').click();
  await expect(page.getByText('Type a name.')).toBeInViewport({ ratio: 0.99 });
});
