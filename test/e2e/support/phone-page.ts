import type { Page } from '@playwright/test';
import { expect, getButton } from './app-page';

/** Opens another device in a second tab, on its Camera tab, with `name` as its camera name. */
export async function openPhone(operatorPage: Page, name: string) {
  const phone = await operatorPage.context().newPage();
  await phone.goto(`/?device=${name}`);
  await phone.getByRole('tab', { name: 'Camera' }).click();
  await getButton(phone, 'Camera name').click();
  await phone.getByLabel('Name', { exact: true }).fill(name);
  await getButton(phone, 'Save').click();
  return phone;
}

/** Types the code that the operator's open pairing sheet shows. */
export async function enterPairingCode(operatorPage: Page, phone: Page) {
  const code = operatorPage.getByTestId('pairing-code');
  await expect(code).toHaveText(/\d{3} \d{3}/);
  await phone.getByLabel('Pairing code').fill(await code.innerText());
}

/** Joins a new phone and accepts it in the operator's open pairing sheet. */
export async function pairPhone(operatorPage: Page, name: string) {
  const phone = await openPhone(operatorPage, name);
  await enterPairingCode(operatorPage, phone);
  await getButton(operatorPage, `Accept ${name}`).click();
  await expect(getButton(phone, 'Leave')).toBeVisible();
  return phone;
}
