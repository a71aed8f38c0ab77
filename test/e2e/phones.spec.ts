import type { Page } from '@playwright/test';
import {
  expect,
  expectProgramColor,
  getButton,
  readProgramColor,
  runDevAction,
  startAddingSource,
  test,
} from './support/app-page';
import { pairPhone } from './support/phone-page';

const PROGRAM_RED = 'rgb(245, 51, 63)';
const PREVIEW_GREEN = 'rgb(34, 197, 94)';

/** Starts a Quick multicam show whose only phone is on Preview. */
async function startWithPhone(page: Page) {
  await getButton(page, 'Quick multicam').click();
  const phone = await pairPhone(page, 'Stage');
  await getButton(page, 'Close').click();
  return phone;
}

/** The simulated camera films a blue-green backdrop. */
async function expectPhoneOnProgram(page: Page) {
  await expect.poll(async () => (await readProgramColor(page, 0.5, 0.15))[2]).toBeGreaterThan(60);
}

test('check 9: a phone joined by code shows a red border when it is cut to Program', async ({
  page,
}) => {
  const phone = await startWithPhone(page);
  const border = phone.getByTestId('camera-tally-border');
  await expect(border).toHaveCSS('border-top-color', PREVIEW_GREEN);

  await getButton(page, 'CUT').click();

  await expect(border).toHaveCSS('border-top-color', PROGRAM_RED);
  await expect(phone.getByLabel('Tally: Program')).toBeVisible();
  await expectPhoneOnProgram(page);
});

test('a phone that stops on Program gives Signal lost and black', async ({ page }) => {
  const phone = await startWithPhone(page);
  await getButton(page, 'CUT').click();
  await expectPhoneOnProgram(page);

  await runDevAction(phone, 'Interrupt this camera');

  await expect(page.getByText('Signal lost').first()).toBeVisible();
  await expectProgramColor(page, [0, 0, 0], 0.5, 0.15);
});

test('a restarted phone returns to its own source', async ({ page }) => {
  const phone = await startWithPhone(page);
  await getButton(page, 'CUT').click();
  await phone.goto('about:blank');
  await expectProgramColor(page, [0, 0, 0], 0.5, 0.15);

  await phone.goBack();

  await expect(phone.getByLabel('Tally: Program')).toBeVisible();
  await expectPhoneOnProgram(page);
});

test('a Free user’s third phone offers the subscription', async ({ page }) => {
  await getButton(page, 'Quick multicam').click();
  await pairPhone(page, 'Wide');
  await pairPhone(page, 'Lectern');
  await getButton(page, 'Close').click();

  await startAddingSource(page, 'Phone');

  await expect(page.getByRole('dialog', { name: 'Takedeck Pro' })).toBeVisible();
});
