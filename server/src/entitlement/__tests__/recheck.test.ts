import { beforeEach, expect, it, vi } from 'vitest';
import { startTestServer, type TestServer } from '../../../test/test-server.js';
import { UnavailableError } from '../../http/responses.js';
import { InvalidReceiptError } from '../receipt-verifier.js';

const DAY_MS = 86_400_000;
const RECEIPT = 'purchase-token';
const verifyReceipt = vi.fn();

let server: TestServer;
let user: { token: string };

function setStoreExpiry(expiresAt: Date | null) {
  verifyReceipt.mockImplementation(async () => ({
    purchaseId: '1',
    reportedAt: new Date(),
    expiresAt,
  }));
}

async function ageSubscription(interval: string) {
  await server.ageColumn('purchases', 'reported_at', interval);
  await server.ageColumn('purchases', 'expires_at', interval);
}

function getAccount() {
  return server.request('GET', '/account', user);
}

/** The account's only device with the receipt has sent it once. */
beforeEach(async () => {
  server = await startTestServer({ receiptVerifiers: { googlePlay: { verifyReceipt } } });
  user = await server.signIn();
  setStoreExpiry(new Date(Date.now() + DAY_MS));
  const body = { store: 'googlePlay', receipt: RECEIPT };
  await server.request('POST', '/entitlement/verify', { ...user, body });
  verifyReceipt.mockClear();
});

it('does not ask the store again within an hour', async () => {
  await ageSubscription('50 minutes');
  await getAccount();
  expect(verifyReceipt).not.toHaveBeenCalled();
});

it('learns of a refund after an hour', async () => {
  setStoreExpiry(null);
  await ageSubscription('61 minutes');
  expect((await getAccount()).body.entitlement).toBe('free');
  expect(verifyReceipt).toHaveBeenCalledWith(RECEIPT);
});

it('learns of a renewal as soon as the paid period ends', async () => {
  await server.ageColumn('purchases', 'reported_at', '5 minutes');
  await server.runQuery(`update purchases set expires_at = now() - interval '1 minute'`);
  expect((await getAccount()).body.entitlement).toBe('pro');
});

it('keeps a paid period while the store is unavailable', async () => {
  verifyReceipt.mockRejectedValue(new UnavailableError('The store is unavailable'));
  await ageSubscription('2 hours');
  expect((await getAccount()).body.entitlement).toBe('pro');
});

it('answers 503 instead of Free while the store cannot confirm a renewal', async () => {
  verifyReceipt.mockRejectedValue(new UnavailableError('The store is unavailable'));
  await ageSubscription('2 days');
  expect((await getAccount()).status).toBe(503);
});

it('stops asking about a receipt that the store no longer accepts', async () => {
  verifyReceipt.mockRejectedValue(new InvalidReceiptError('it has expired'));
  await ageSubscription('90 days');
  await getAccount();
  expect((await getAccount()).body.entitlement).toBe('free');
  expect(verifyReceipt).toHaveBeenCalledOnce();
});

it('stores no receipt in plain text', async () => {
  expect(JSON.stringify(await server.runQuery('select * from purchases'))).not.toContain(RECEIPT);
});
