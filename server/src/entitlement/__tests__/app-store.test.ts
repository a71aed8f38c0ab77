import { beforeEach, expect, it } from 'vitest';
import { createAppStoreSigner } from '../../../test/app-store-signer.js';
import { startTestServer, type TestServer } from '../../../test/test-server.js';
import { createAppStoreVerifier } from '../app-store-verifier.js';
import { InvalidReceiptError } from '../receipt-verifier.js';

const DAY_MS = 86_400_000;
const NOW_MS = Date.now();
const CONFIG = {
  bundleId: 'app.takedeck',
  appId: 1,
  productIds: ['pro.monthly'],
  allowTestPurchases: false,
};
const TRANSACTION = {
  bundleId: CONFIG.bundleId,
  productId: 'pro.monthly',
  environment: 'Production',
  originalTransactionId: '1000',
  purchaseDate: NOW_MS - DAY_MS,
  signedDate: NOW_MS,
  expiresDate: NOW_MS + 29 * DAY_MS,
};

const signer = await createAppStoreSigner();
const verifier = createAppStoreVerifier(CONFIG, signer.rootCertificate);

let server: TestServer;
let user: { token: string; userId: string };

beforeEach(async () => {
  server = await startTestServer({ receiptVerifiers: { appStore: verifier } });
  user = await server.signIn();
});

function submitReceipt(receipt: string, { token } = user) {
  const body = { store: 'appStore', receipt };
  return server.request('POST', '/entitlement/verify', { token, body });
}

async function submitTransaction(overrides = {}, account = user) {
  return submitReceipt(await signer.signTransaction({ ...TRANSACTION, ...overrides }), account);
}

it('grants Pro until the transaction expires', async () => {
  expect((await submitTransaction()).body).toEqual({
    entitlement: 'pro',
    expiresAt: new Date(TRANSACTION.expiresDate).toISOString(),
  });
});

it("reports Pro to the account's other devices", async () => {
  await submitTransaction();
  expect((await server.request('GET', '/account', user)).body.entitlement).toBe('pro');
});

it('grants nothing for an expired transaction', async () => {
  expect((await submitTransaction({ expiresDate: NOW_MS - 1000 })).body).toEqual({
    entitlement: 'free',
    expiresAt: null,
  });
});

it('keeps a renewal when the earlier transaction is sent again', async () => {
  const renewal = await submitTransaction({
    purchaseDate: NOW_MS,
    expiresDate: NOW_MS + 60 * DAY_MS,
  });
  expect((await submitTransaction({ signedDate: NOW_MS + 1000 })).body).toEqual(renewal.body);
});

it('keeps a refund when the earlier receipt is sent again', async () => {
  await submitTransaction();
  await submitTransaction({ revocationDate: NOW_MS, signedDate: NOW_MS + 1000 });
  expect((await submitTransaction()).body.entitlement).toBe('free');
});

it.each([
  ['another app', { bundleId: 'app.other' }],
  ['another product', { productId: 'tip' }],
  ['the Sandbox environment', { environment: 'Sandbox' }],
  ['the Xcode environment', { environment: 'Xcode' }],
  ['a date after the certificates expire', { signedDate: NOW_MS + 2 * DAY_MS }],
  ['a purchase without an expiry', { expiresDate: undefined }],
])('rejects a transaction of %s', async (_description, overrides) => {
  expect((await submitTransaction(overrides)).body.error.code).toBe('invalidReceipt');
});

it('accepts Sandbox when test purchases are allowed', async () => {
  const config = { ...CONFIG, allowTestPurchases: true };
  const receipt = await signer.signTransaction({ ...TRANSACTION, environment: 'Sandbox' });
  const purchase = await createAppStoreVerifier(config, signer.rootCertificate).verifyReceipt(
    receipt,
  );
  expect(purchase.expiresAt).toEqual(new Date(TRANSACTION.expiresDate));
});

it('rejects a chain with another root', async () => {
  const receipt = await (await createAppStoreSigner()).signTransaction(TRANSACTION);
  expect((await submitReceipt(receipt)).status).toBe(422);
});

it('rejects a leaf certificate issued for another purpose', async () => {
  const { rootCertificate, signTransaction } = await createAppStoreSigner({ leafOid: '1.2.3.4' });
  await expect(
    createAppStoreVerifier(CONFIG, rootCertificate).verifyReceipt(
      await signTransaction(TRANSACTION),
    ),
  ).rejects.toThrow(InvalidReceiptError);
});

it('rejects an edited payload', async () => {
  const [header, , signature] = (await signer.signTransaction(TRANSACTION)).split('.');
  const edited = JSON.stringify({ ...TRANSACTION, expiresDate: NOW_MS + 999 * DAY_MS });
  const receipt = [header, Buffer.from(edited).toString('base64url'), signature].join('.');
  expect((await submitReceipt(receipt)).status).toBe(422);
});

it("rejects the dev verifier's receipt", async () => {
  expect((await submitReceipt('pro:1')).status).toBe(422);
});

it('refuses a receipt reused by a second account', async () => {
  await submitTransaction();
  const otherUser = await server.signIn();
  expect((await submitTransaction({}, otherUser)).body.error.code).toBe('receiptInUse');
  expect((await server.request('GET', '/account', otherUser)).body.entitlement).toBe('free');
});

it('gives a receipt to one of two concurrent accounts', async () => {
  const accounts = [user, await server.signIn()];
  const responses = await Promise.all(accounts.map((account) => submitTransaction({}, account)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('reserves a receipt for the account that bought it', async () => {
  const purchase = { appAccountToken: user.userId };
  expect((await submitTransaction(purchase, await server.signIn())).status).toBe(409);
  expect((await submitTransaction(purchase)).status).toBe(200);
});

it('releases a receipt when its account is deleted', async () => {
  const purchase = { appAccountToken: user.userId };
  await submitTransaction(purchase);
  await server.request('DELETE', '/account', user);
  expect((await submitTransaction(purchase, await server.signIn())).body.entitlement).toBe('pro');
});

it('fails closed for a store that is not configured', async () => {
  const body = { store: 'googlePlay', receipt: 'token' };
  expect(await server.request('POST', '/entitlement/verify', { ...user, body })).toMatchObject({
    status: 503,
    body: { error: { code: 'storeNotConfigured' } },
  });
});
