import type { Page } from '@playwright/test';
import { createShow, expect, getButton, leaveShow, openShowScreen, test } from './support/app-page';
import {
  blockServer,
  completeSignIn,
  createEmail,
  openHomeTab,
  receiveSignInCode,
  requestSignInCode,
  signIn,
} from './support/sign-in';

async function choose1080p(page: Page) {
  await createShow(page);
  await openShowScreen(page, 'Settings');
  await page.getByRole('radio', { name: '1080p' }).click();
}

test('check 12: a Free user who chooses 1080p is offered Pro and stays at 720p', async ({
  page,
}) => {
  await choose1080p(page);
  await expect(page.getByRole('dialog', { name: 'Takedeck Pro' })).toContainText(
    '1080p is part of Pro',
  );
  await getButton(page, 'Close').click();
  await expect(page.getByRole('radio', { name: '720p' })).toBeChecked();
});

test('signing in and subscribing in the sheet returns to the setting', async ({ page }) => {
  await choose1080p(page);
  await getButton(page, 'Subscribe to Pro').click();
  await completeSignIn(page, createEmail());
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('radio', { name: '1080p' }).click();
  await expect(page.getByRole('radio', { name: '1080p' })).toBeChecked();
});

test('T1: signs in with a mailed code, typed as people type it', async ({ page }) => {
  const email = createEmail();
  await openHomeTab(page, 'Account');
  await requestSignInCode(page, ` ${email.toUpperCase()} `);
  const code = await receiveSignInCode(email);
  await page.getByLabel('6-digit code').pressSequentially(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await expect(page.getByText(email, { exact: true }).first()).toBeVisible();
});

test('typing after a wrong code replaces it', async ({ page }) => {
  const email = createEmail();
  await openHomeTab(page, 'Account');
  await requestSignInCode(page, email);
  const code = await receiveSignInCode(email);
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await page.keyboard.type(code);
  await expect(getButton(page, 'Sign out')).toBeVisible();
});

test('an unreachable server gives "Can’t sign in"', async ({ page }) => {
  await blockServer(page);
  await openHomeTab(page, 'Account');
  await requestSignInCode(page, createEmail());
  await expect(page.getByRole('alert')).toContainText('Can’t sign in');
  await expect(page.getByRole('heading', { name: 'Takedeck Free' })).toBeVisible();
});

test('a show is backed up and appears on a new device', async ({ page }) => {
  const email = createEmail();
  await createShow(page);
  await leaveShow(page);
  await signIn(page, email);
  await openHomeTab(page, 'Documents');
  await expect(getButton(page, 'Sunday: Backed up')).toBeVisible();

  await page.goto(`/?device=${email.split('@')[0]}`);
  await signIn(page, email);
  await openHomeTab(page, 'Documents');
  await expect(getButton(page, 'Open Sunday')).toBeVisible();
});
