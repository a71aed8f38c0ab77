import type { Page } from '@playwright/test';
import {
  addColorSource,
  createShow,
  expect,
  expectProgramColor,
  getButton,
  openShowScreen,
  startAddingSource,
  test,
} from './support/app-page';
import { startSlideServer } from './support/slide-server';

async function addWebSource(page: Page, url: string) {
  await startAddingSource(page, 'Web page');
  await page.getByLabel('Web address').fill(url);
  await getButton(page, 'Add').click();
}

test.beforeEach(({ page }) => createShow(page));

test('T2: a title with markup and emoji stays text and reaches Program', async ({ page }) => {
  const text = '<b>../🎻</b> & "</text>';
  await startAddingSource(page, 'Title');
  await page.getByLabel('Main text').fill(text);
  await expect(page.locator('svg text').first()).toHaveText(text);
  await getButton(page, 'Add').click();
  await expect(getButton(page, `${text}, on Program`)).toBeVisible();
  await expectProgramColor(page, [255, 255, 255], 0.2, 0.835);
  await expectProgramColor(page, [0, 0, 0]);
});

test('a web page reaches Program and advances when it is touched', async ({ page }) => {
  await addWebSource(page, (await startSlideServer()).url);
  await expectProgramColor(page, [255, 0, 0], 0.25);
  await openShowScreen(page, 'Sources');
  await getButton(page, /^More for/).click();
  await getButton(page, 'Control page').click();
  await page.getByTestId('web-page').click();
  await expectProgramColor(page, [0, 255, 0], 0.25);
});

test('Space cuts, except while a text field has focus', async ({ page }) => {
  await addColorSource(page, 'Red', 'f00');
  await addColorSource(page, 'Blue', '00f');
  await page.keyboard.press('Space');
  await expect(getButton(page, 'Blue, on Program')).toBeVisible();

  await startAddingSource(page, 'Title');
  await page.getByLabel('Main text').pressSequentially('1 b');
  await expect(page.getByLabel('Main text')).toHaveValue('1 b');
  await expectProgramColor(page, [0, 0, 255]);
});
