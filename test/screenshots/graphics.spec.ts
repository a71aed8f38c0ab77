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

const TITLE_TEMPLATE_NAMES = ['Lower third', 'Headline', 'Corner badge', 'Full card'];

async function captureTitle(page: Page, name: string, template: string, texts: [string, string]) {
  await page.getByLabel('Main text').fill(texts[0]);
  await page.getByLabel('Second text').fill(texts[1]);
  await page.getByRole('radio', { name: template }).click();
  await captureScreen(page, name);
}

test('titles', async ({ page }) => {
  await createShow(page);
  await startAddingSource(page, 'Title');
  await captureScreen(page, 'title-new');
  for (const [index, template] of TITLE_TEMPLATE_NAMES.entries()) {
    await captureTitle(page, `title-long-${index + 1}`, template, [
      'Winter concert in the town hall, second night, with the youth orchestra and guests 🎻',
      'Doors open at seven, and the programme ends at about half past nine in the evening',
    ]);
  }
  await captureTitle(page, 'title-arabic', 'Lower third', [
    'مرحبا بكم في البث المباشر!',
    'Main hall',
  ]);
  await captureTitle(page, 'title-mixed', 'Full card', [
    'ברוכים הבאים לכנס React Native 2027',
    'אולם 3 (קומה 2)',
  ]);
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
