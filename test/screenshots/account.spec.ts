import type { Page } from '@playwright/test';
import { createShow, getButton, openShowScreen, runDevAction, test } from '../e2e/support/app-page';
import {
  blockServer,
  completeSignIn,
  createEmail,
  openHomeTab,
  receiveSignInCode,
  requestSignInCode,
  signIn,
} from '../e2e/support/sign-in';
import { captureScreen } from './capture-screen';

async function subscribe(page: Page, storeAction: string, expectedText: string) {
  await runDevAction(page, storeAction);
  await getButton(page, 'Subscribe to Pro').click();
  await page.getByText(expectedText).waitFor();
}

test('signing in', async ({ page }) => {
  const email = createEmail();
  await openHomeTab(page, 'Account');
  await captureScreen(page, 'account-signed-out');
  const unblockServer = await blockServer(page);
  await requestSignInCode(page, email);
  await page.getByText('Can’t sign in').waitFor();
  await captureScreen(page, 'account-cannot-sign-in');
  await unblockServer();
  await requestSignInCode(page, email);
  const code = await receiveSignInCode(email);
  await page.getByLabel('6-digit code').fill(code === '482193' ? '482194' : '482193');
  await page.getByText('That code is wrong').waitFor();
  await captureScreen(page, 'account-wrong-code');
});

test('subscribing', async ({ page }) => {
  await signIn(page, `production.and.broadcast.volunteers.${createEmail()}`);
  await captureScreen(page, 'account-free');
  await subscribe(page, 'Refuse purchases', 'The store refused');
  await captureScreen(page, 'account-refused');
  await subscribe(page, 'Accept purchases', 'Manage subscription');
  await captureScreen(page, 'account-pro');
  await blockServer(page);
  await page.reload();
  await openHomeTab(page, 'Account');
  await page.getByText('Pro keeps working until').waitFor();
  await captureScreen(page, 'account-pro-offline');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'account-sign-out');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'account-delete');
});

test('the subscription sheet', async ({ page }) => {
  await runDevAction(page, 'Leave purchases pending');
  await createShow(page);
  await openShowScreen(page, 'Settings');
  await page.getByRole('radio', { name: '1080p' }).click();
  await captureScreen(page, 'account-offer');
  await getButton(page, 'Subscribe to Pro').click();
  await captureScreen(page, 'account-offer-sign-in');
  await completeSignIn(page, createEmail());
  await page.getByText('The store is waiting').waitFor();
  await captureScreen(page, 'account-offer-pending');
});
