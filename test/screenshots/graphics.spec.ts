import type { Page } from '@playwright/test';
import {
  createShow,
  expect,
  getButton,
  openShowScreen,
  runDevAction,
  startAddingSource,
  test,
} from '../e2e/support/app-page';
import { startSlideServer } from '../e2e/support/slide-server';
import { captureScreen } from './capture-screen';

async function captureSettingsTabs(page: Page, prefix: string) {
  for (const name of ['Video', 'Shortcuts', 'About', 'Controls']) {
    await page.getByRole('tab', { name }).last().click();
    await captureScreen(page, `${prefix}-${name.toLowerCase()}`);
  }
}

test('settings', async ({ page }) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureSettingsTabs(page, 'settings');
  await getButton(page, /^Button 1/).click();
  await captureScreen(page, 'settings-wheel-action');
  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await createShow(page);
  await openShowScreen(page, 'Settings');
  await captureSettingsTabs(page, 'show-settings');
});

test('the lock', async ({ page }) => {
  await runDevAction(page, 'Load sample show');
  for (const name of ['Sources', 'Layouts', 'Mixer', 'Outputs']) {
    await openShowScreen(page, name);
    await getButton(page, 'Lock controls').click();
    await captureScreen(page, `locked-${name.toLowerCase()}`);
    await page.keyboard.press('Control+L');
  }
  await getButton(page, 'Back to Switcher').click();
  await getButton(page, 'Lock controls').click();
  await captureScreen(page, 'locked');
  await getButton(page, 'Unlock controls').click();
  await page.mouse.down();
  await captureScreen(page, 'unlocking');
});

test('titles', async ({ page }) => {
  await createShow(page);
  await startAddingSource(page, 'Title');
  await captureScreen(page, 'title-new');
  await page.getByLabel('Main text').fill('Winter concert');
  await page.getByLabel('Second text').fill('Live from the town hall');
  const templateNames = ['Lower third', 'Headline', 'Corner badge', 'Full card'];
  for (const [index, name] of templateNames.entries()) {
    await page.getByRole('radio', { name }).click();
    await captureScreen(page, `title-${index + 1}`);
  }
  await page
    .getByLabel('Main text')
    .fill('Winter concert in the town hall, second night, with the youth orchestra and guests 🎻');
  await page
    .getByLabel('Second text')
    .fill('Doors open at seven, and the programme ends at about half past nine in the evening');
  await page.getByRole('radio', { name: 'Red' }).click();
  for (const [index, name] of templateNames.entries()) {
    await page.getByRole('radio', { name }).click();
    await captureScreen(page, `title-long-${index + 1}`);
  }
});

test('a web page', async ({ page }) => {
  const { url, state } = await startSlideServer();
  await createShow(page);
  await startAddingSource(page, 'Web page');
  await captureScreen(page, 'web-new');
  await page.getByLabel('Web address').fill(url);
  await getButton(page, 'Add').click();
  await openShowScreen(page, 'Sources');
  await getButton(page, /^More for/).click();
  await captureScreen(page, 'web-menu');
  await getButton(page, 'Control page').click();
  await expect(getButton(page, 'Next')).toBeEnabled();
  await captureScreen(page, 'web-control');
  state.isFailing = true;
  await getButton(page, 'Reload').click();
  await getButton(page, 'Change address').waitFor();
  await captureScreen(page, 'web-failed');
});
