import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { waitUntil } from '../../wait-until';
import { expect, getButton } from './app-page';

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Waits for the next code that the SMTP receiver of the global setup gets for `email`. */
export async function receiveSignInCode(email: string) {
  const mailPath = path.join(process.env.MAIL_DIRECTORY!, email);
  const code = await waitUntil(() => readFile(mailPath, 'utf8').catch(() => ''));
  await rm(mailPath);
  return code;
}

export async function openHomeTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function requestSignInCode(page: Page, typedEmail: string) {
  await page.getByLabel('E-mail', { exact: true }).last().fill(typedEmail);
  await getButton(page, 'Send code').click();
}

/** Fills in the visible sign-in form. */
export async function completeSignIn(page: Page, email: string) {
  await requestSignInCode(page, email);
  await page.getByLabel('6-digit code').fill(await receiveSignInCode(email));
}

/** Signs in on the Account tab, and stays there. */
export async function signIn(page: Page, email = createEmail()) {
  await openHomeTab(page, 'Account');
  await completeSignIn(page, email);
  await expect(getButton(page, 'Sign out')).toBeVisible();
}

/** Makes every request to the API server fail. Returns a function that undoes it. */
export async function blockServer(page: Page) {
  const pattern = `${process.env.API_URL}/**`;
  await page.route(pattern, (route) => route.abort());
  return () => page.unroute(pattern);
}
