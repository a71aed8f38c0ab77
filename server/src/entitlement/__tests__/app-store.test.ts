import { Status } from '@apple/app-store-server-library';
import { beforeEach, expect, it } from 'vitest';
import { createAppStoreApi } from '../../../test/app-store-api.js';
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

let api: ReturnType<typeof createAppStoreApi>;
let server: TestServer;
let user: { token: string; userId: string };

beforeEach(async () => {
  api = createAppStoreApi();
  const verifier = createAppStoreVerifier(CONFIG, signer.rootCertificate, api.createClient);
  server = await startTestServer({ receiptVerifiers: { appStore: verifier } });
  user = await server.signIn();
});

function submitReceipt(receipt: string, { token } = user) {
  const body = { store: 'appStore', receipt };
  return server.request('POST', '/entitlement/verify', { token, body });
}

/** Makes a transaction the store's latest, and returns its receipt. */
async function setSubscription(overrides = {}, status = Status.ACTIVE, renewalInfo = {}) {
  const { originalTransactionId, environment, signedDate } = TRANSACTION;
  const signedTransactionInfo = await signer.signTransaction({ ...TRANSACTION, ...overrides });
  api.state.subscriptions.set(originalTransactionId, {
    originalTransactionId,
    status,
    signedTransactionInfo,
    signedRenewalInfo: await signer.signTransaction({ environment, signedDate, ...renewalInfo }),
  });
  return signedTransactionInfo;
}

async function submitTransaction(overrides = {}, account = user) {
  return submitReceipt(await setSubscription(overrides), account);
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

it('finds a renewal from the receipt of an earlier period', async () => {
  const receipt = await setSubscription();
  const expiresDate = NOW_MS + 60 * DAY_MS;
  await setSubscription({ purchaseDate: NOW_MS, expiresDate });
  expect((await submitReceipt(receipt)).body.expiresAt).toBe(new Date(expiresDate).toISOString());
});

it.each(['EXPIRED', 'BILLING_RETRY', 'REVOKED'] as const)(
  'withdraws Pro in state %s',
  async (state) => {
    const receipt = await setSubscription();
    await submitReceipt(receipt);
    await setSubscription({}, Status[state]);
    expect((await submitReceipt(receipt)).body.entitlement).toBe('free');
  },
);

it('grants Pro during the billing grace period', async () => {
  const receipt = await setSubscription(
    { expiresDate: NOW_MS - 1000 },
    Status.BILLING_GRACE_PERIOD,
    {
      gracePeriodExpiresDate: NOW_MS + DAY_MS,
    },
  );
  expect((await submitReceipt(receipt)).body.entitlement).toBe('pro');
});

it('answers 503 while the App Store fails', async () => {
  api.state.isFailing = true;
  expect((await submitTransaction()).status).toBe(503);
});

it('answers 503 while the App Store does not know a new purchase yet', async () => {
  await setSubscription({}, Status.EXPIRED);
  const receipt = await signer.signTransaction({ ...TRANSACTION, purchaseDate: NOW_MS });
  expect((await submitReceipt(receipt)).status).toBe(503);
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
  const receipt = await setSubscription({ environment: 'Sandbox' });
  const purchase = await createAppStoreVerifier(
    config,
    signer.rootCertificate,
    api.createClient,
  ).verifyReceipt(receipt);
  expect(purchase.expiresAt).toEqual(new Date(TRANSACTION.expiresDate));
});

it('rejects a chain with another root', async () => {
  const receipt = await (await createAppStoreSigner()).signTransaction(TRANSACTION);
  expect((await submitReceipt(receipt)).status).toBe(422);
});

it('rejects a leaf certificate issued for another purpose', async () => {
  const { rootCertificate, signTransaction } = await createAppStoreSigner({ leafOid: '1.2.3.4' });
  await expect(
    createAppStoreVerifier(CONFIG, rootCertificate, api.createClient).verifyReceipt(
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
