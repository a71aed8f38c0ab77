import type { Page } from '@playwright/test';
import { createShow, getButton, startAddingSource, test } from '../e2e/support/app-page';
import { enterPairingCode } from '../e2e/support/phone-page';
import { captureScreen } from './capture-screen';

async function joinUnnamedPhone(operatorPage: Page, deviceId: string) {
  const phone = await operatorPage.context().newPage();
  await phone.goto(`/?device=${deviceId}`);
  await phone.getByRole('tab', { name: 'Camera' }).click();
  await enterPairingCode(operatorPage, phone);
  const numberLabel = await phone.getByLabel(/^Number \d{3}$/).getAttribute('aria-label');
  await operatorPage.getByLabel(numberLabel!).first().waitFor();
  return phone;
}

test('two phones of the same name', async ({ page }) => {
  await createShow(page);
  await startAddingSource(page, 'Phone');
  const firstPhone = await joinUnnamedPhone(page, 'first');
  await joinUnnamedPhone(page, 'second');
  await captureScreen(firstPhone, 'phones-join-number');
  await getButton(page, 'Accept Browser').scrollIntoViewIfNeeded();
  await captureScreen(page, 'phones-pairing-same-name');

  await getButton(page, 'Accept Browser').click();
  await getButton(page, 'Accept Browser').click();
  await firstPhone.getByText('Browser 2 · Sunday').waitFor();
});
