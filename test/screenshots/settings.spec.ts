import type { Page } from '@playwright/test';
import { createShow, getButton, openShowScreen, test } from '../e2e/support/app-page';
import { captureScreen } from './capture-screen';

async function captureTabs(page: Page, prefix: string, names: string[]) {
  for (const name of names) {
    await page.getByRole('tab', { name }).last().click();
    await captureScreen(page, `${prefix}-${name.toLowerCase()}`);
  }
}

test('settings outside a show', async ({ page }) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureTabs(page, 'settings', ['Video', 'Shortcuts', 'Controls']);
  await getButton(page, /^Button 1/).click();
  await captureScreen(page, 'settings-wheel-action');
  await getButton(page, 'Close').click();
  await captureTabs(page, 'settings', ['About']);
  await getButton(page, 'Open-source licences').click();
  await captureScreen(page, 'settings-licences');
  await getButton(page, 'libvpx').click();
  await captureScreen(page, 'settings-licence');
});

test('settings inside a show', async ({ page }) => {
  await createShow(page);
  await openShowScreen(page, 'Settings');
  await captureTabs(page, 'show-settings', ['Controls', 'About', 'Video']);
  await getButton(page, 'Go live').click();
  await page.getByText('Stop every output').waitFor();
  await captureScreen(page, 'show-settings-on-air');
});
