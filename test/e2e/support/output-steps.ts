import type { Page } from '@playwright/test';
import { expect, getButton } from './app-page';

export function getOutputCard(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true }).last();
}

export function getOutputSummary(page: Page) {
  return getButton(page, /^Output status: /);
}

export async function startAddingOutput(page: Page, kind: string) {
  await getButton(page, 'Add output').click();
  await getButton(page, kind).click();
}

/** Adds a stream on the Outputs screen. The stand-in engine connects to nothing. */
export async function addStream(page: Page, kind: string, fields: Record<string, string>) {
  await startAddingOutput(page, kind);
  for (const [label, text] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).fill(text);
  }
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
