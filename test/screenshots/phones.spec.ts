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
import { enterPairingCode, openPhone, pairPhone } from '../e2e/support/phone-page';
import { captureScreen } from './capture-screen';

async function openPairingSheet(page: Page) {
  await createShow(page);
  await startAddingSource(page, 'Phone');
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
}

test('joining', async ({ page }) => {
  await page.getByRole('tab', { name: 'Camera' }).click();
  await page.getByLabel('Pairing code').fill('4821');
  await captureScreen(page, 'phones-join');
  await page.getByLabel('Pairing code').fill('000000');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'phones-join-wrong-code');
  await runDevAction(page, 'Deny camera');
  await runDevAction(page, 'Deny local network');
  await captureScreen(page, 'phones-join-denied');
});

test('the camera', async ({ page }) => {
  await openPairingSheet(page);
  const phone = await openPhone(page, 'Stage left');
  await enterPairingCode(page, phone);
  await phone.getByText('Waiting for the director').waitFor();
  await captureScreen(phone, 'phones-join-waiting');
  await getButton(page, 'Accept Stage left').click();
  await getButton(page, 'Close').click();
  await phone.getByLabel('Tally: Preview').waitFor();
  await phone.getByRole('switch', { name: 'Mute microphone' }).click();
  await phone.getByRole('switch', { name: /^Lock/ }).click();
  await captureScreen(phone, 'phones-camera-preview');
  await phone.getByRole('switch', { name: 'Mute microphone' }).click();
  await phone.getByRole('switch', { name: /^Lock/ }).click();
  await getButton(page, 'CUT').click();
  await captureScreen(phone, 'phones-camera-program');
  await getButton(phone, 'Leave').click();
  await captureScreen(phone, 'phones-camera-leave');
  await getButton(phone, 'Cancel').click();
  await getButton(page, 'Leave show').click();
  await getButton(page, 'Leave').click();
  await phone.getByLabel('Tally: Tally offline').waitFor();
  await runDevAction(phone, 'Interrupt this camera');
  await captureScreen(phone, 'phones-camera-faults');
  await runDevAction(phone, 'Deny camera');
  await captureScreen(phone, 'phones-camera-denied');
});

test('a camera without a microphone, and its removal', async ({ page }) => {
  await openPairingSheet(page);
  const phone = await openPhone(page, 'Wide');
  await runDevAction(phone, 'Deny microphone');
  await enterPairingCode(page, phone);
  await getButton(page, 'Accept Wide').click();
  await phone.getByLabel('Tally: Preview').waitFor();
  await phone.getByText(/No sound is sent/).waitFor();
  await captureScreen(phone, 'phones-camera-no-microphone');
  await getButton(page, 'Close').click();
  await openShowScreen(page, 'Sources');
  await getButton(page, 'More for Wide').click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Remove').click();
  await phone.getByText(/director removed/).waitFor();
  await captureScreen(phone, 'phones-join-removed');
});

test('the operator', async ({ page }) => {
  await openPairingSheet(page);
  await captureScreen(page, 'phones-pairing-free');
  await runDevAction(page, 'Pro');
  await pairPhone(page, 'Wide');
  const lostPhone = await pairPhone(page, 'Lectern');
  await enterPairingCode(page, await openPhone(page, 'Guests'));
  await getButton(page, 'Accept Guests').waitFor();
  await captureScreen(page, 'phones-pairing');
  await getButton(page, 'Close').click();
  await lostPhone.close();
  await runDevAction(page, 'Deny local network');
  await page.getByText('Signal lost').first().waitFor();
  await captureScreen(page, 'phones-switcher');
  await getButton(page, 'Open Settings').click();
  await openShowScreen(page, 'Sources');
  await captureScreen(page, 'phones-sources');
  await getButton(page, 'More for Wide').click();
  await expect(page.getByRole('dialog', { name: /Wide/ })).toHaveCSS('opacity', '1');
  await captureScreen(page, 'phones-source-menu');
  await getButton(page, 'Replace device').click();
  await expect(page.getByRole('dialog', { name: /Wide/ })).toHaveCSS('opacity', '1');
  await captureScreen(page, 'phones-replace');
});

test('no server', async ({ page }) => {
  await page.route('**/sessions', (route) => route.abort());
  await getButton(page, 'Quick multicam').click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'phones-pairing-offline');
});
