import { beforeEach, expect, it } from 'vitest';
import { startGooglePlayServer } from '../../../test/google-play-server.js';
import { startTestServer, type TestServer } from '../../../test/test-server.js';
import { createGooglePlayVerifier } from '../google-play-verifier.js';

const CONFIG = { packageName: 'app.takedeck', productIds: ['pro'], allowTestPurchases: false };
const EXPIRY_TIME = new Date(Date.now() + 86_400_000).toISOString();
const PURCHASE_TOKEN = 'purchase.AO-J1_token';

let play: Awaited<ReturnType<typeof startGooglePlayServer>>['state'];
let server: TestServer;
let user: { token: string; userId: string };

beforeEach(async () => {
  const { state, client } = await startGooglePlayServer(CONFIG.packageName);
  play = state;
  server = await startTestServer({
    receiptVerifiers: { googlePlay: createGooglePlayVerifier(CONFIG, client) },
  });
  user = await server.signIn();
});

function setSubscription(overrides = {}, purchaseToken = PURCHASE_TOKEN) {
  play.subscriptions.set(purchaseToken, {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [{ productId: 'pro', expiryTime: EXPIRY_TIME }],
    ...overrides,
  });
}

function submitReceipt(receipt = PURCHASE_TOKEN, { token } = user) {
  const body = { store: 'googlePlay', receipt };
  return server.request('POST', '/entitlement/verify', { token, body });
}

it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('grants Pro in state %s', async (state) => {
  setSubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });
  expect((await submitReceipt()).body).toEqual({ entitlement: 'pro', expiresAt: EXPIRY_TIME });
});

it.each(['PENDING', 'PAUSED', 'ON_HOLD', 'EXPIRED'])('withdraws Pro in state %s', async (state) => {
  setSubscription();
  await submitReceipt();
  setSubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });
  expect((await submitReceipt()).body.entitlement).toBe('free');
});

it('acknowledges a new purchase', async () => {
  setSubscription();
  await submitReceipt();
  expect(play.acknowledgements).toEqual([`pro/${PURCHASE_TOKEN}:acknowledge`]);
});

it.each([
  { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' },
  { subscriptionState: 'SUBSCRIPTION_STATE_PENDING' },
])('does not acknowledge a purchase with %o', async (overrides) => {
  setSubscription(overrides);
  expect((await submitReceipt()).status).toBe(200);
  expect(play.acknowledgements).toEqual([]);
});

it("neither grants nor acknowledges another account's purchase", async () => {
  const { userId } = await server.signIn();
  setSubscription({ externalAccountIdentifiers: { obfuscatedExternalAccountId: userId } });
  expect((await submitReceipt()).status).toBe(409);
  expect(play.acknowledgements).toEqual([]);
});

it('retires the token that an upgrade replaces', async () => {
  const previousOwner = await server.signIn();
  setSubscription({}, 'previous');
  await submitReceipt('previous', previousOwner);
  setSubscription({ linkedPurchaseToken: 'previous' });
  await submitReceipt();
  expect((await submitReceipt('previous', previousOwner)).body.entitlement).toBe('free');
});

it.each([
  ['another product', { lineItems: [{ productId: 'other', expiryTime: EXPIRY_TIME }] }],
  ['a test purchase', { testPurchase: {} }],
])('rejects %s', async (_description, overrides) => {
  setSubscription(overrides);
  expect((await submitReceipt()).status).toBe(422);
});

it.each(['unknown', '..', 'a/b?c'])('rejects the token %j', async (receipt) => {
  expect((await submitReceipt(receipt)).status).toBe(422);
});

it.each(['GET', 'POST'] as const)('answers 503 until %s calls succeed again', async (method) => {
  setSubscription();
  play.failingMethod = method;
  expect((await submitReceipt()).status).toBe(503);
  play.failingMethod = undefined;
  expect((await submitReceipt()).status).toBe(200);
  expect(play.acknowledgements).toHaveLength(1);
});

it('keeps the purchase token out of the log of a failure', async () => {
  play.failingMethod = 'GET';
  await submitReceipt();
  expect(server.logLines.join()).toContain('status: 500');
  expect(server.logLines.join()).not.toContain(PURCHASE_TOKEN);
});
