import {
  createShow,
  expect,
  getButton,
  leaveShow,
  openShowScreen,
  runDevAction,
  test,
} from '../e2e/support/app-page';
import {
  blockServer,
  createEmail,
  openHomeTab,
  receiveSignInCode,
  requestSignInCode,
  signIn,
} from '../e2e/support/sign-in';
import { captureScreen } from './capture-screen';

test('the Account tab', async ({ page }) => {
  const email = createEmail();
  await openHomeTab(page, 'Account');
  await captureScreen(page, 'account-signed-out');
  await requestSignInCode(page, email);
  const code = await receiveSignInCode(email);
  await page.getByLabel('6-digit code').fill(code === '482193' ? '482194' : '482193');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'account-wrong-code');
  await page.getByLabel('6-digit code').fill(code);
  await getButton(page, 'Sign out').waitFor();
  await runDevAction(page, 'Refuse purchases');
  await getButton(page, 'Subscribe to Pro').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'account-refused');
  await runDevAction(page, 'Accept purchases');
  await getButton(page, 'Subscribe to Pro').click();
  await getButton(page, 'Manage subscription').waitFor();
  await blockServer(page);
  await page.reload();
  await openHomeTab(page, 'Account');
  await captureScreen(page, 'account-pro-offline');
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'account-delete');
});

test('the subscription sheet', async ({ page }) => {
  await createShow(page);
  await openShowScreen(page, 'Settings');
  await page.getByRole('radio', { name: '1080p' }).click();
  await captureScreen(page, 'account-offer');
  await getButton(page, 'Subscribe to Pro').click();
  await requestSignInCode(page, createEmail());
  await page.getByLabel('6-digit code').fill('4821');
  await captureScreen(page, 'account-offer-code');
});

test('backup status', async ({ page }) => {
  await signIn(page);
  await openHomeTab(page, 'Documents');
  await runDevAction(page, 'Load sample show');
  await leaveShow(page);
  await expect(getButton(page, 'Sunday: Backed up')).toBeVisible();
  await captureScreen(page, 'account-backed-up');
  await blockServer(page);
  await createShow(page, 'Winter concert');
  await leaveShow(page);
  await getButton(page, 'Winter concert: Waiting for backup').waitFor();
  await captureScreen(page, 'account-backup-waiting');
  await getButton(page, 'Winter concert: Waiting for backup').click();
  await captureScreen(page, 'account-backup-details');
});
