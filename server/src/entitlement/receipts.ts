import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/responses.js';
import {
  discardReceipt,
  findStaleReceipts,
  getEntitlement,
  recordPurchase,
  type Entitlement,
  type StoredReceipt,
} from './purchases.js';
import { InvalidReceiptError, type Store } from './receipt-verifier.js';

/** Asks `store` about `receipt`, and records its answer for `userId`. */
export async function processReceipt(
  { cipher, database, rateLimiter, receiptVerifiers }: Dependencies,
  userId: string,
  { store, receipt }: { store: Store; receipt: string },
): Promise<void> {
  const verifier = receiptVerifiers[store];
  if (!verifier) {
    throw new ApiError(503, 'storeNotConfigured', `Store ${store} is not configured`);
  }
  await rateLimiter.consumeQuota(database, 'receiptsPerAccount', userId);
  const purchase = await verifier.verifyReceipt(receipt);
  const encryptedReceipt = cipher.encryptText(receipt);
  await recordPurchase(database, userId, { store, encryptedReceipt }, purchase);
  await purchase.acknowledgePurchase?.();
}

async function recheckReceipt(
  dependencies: Dependencies,
  userId: string,
  storedReceipt: StoredReceipt,
): Promise<void> {
  const { store, encryptedReceipt } = storedReceipt;
  const receipt = dependencies.cipher.decryptText(encryptedReceipt);
  if (receipt === null || !dependencies.receiptVerifiers[store]) {
    return;
  }
  try {
    await processReceipt(dependencies, userId, { store, receipt });
  } catch (error) {
    if (!(error instanceof InvalidReceiptError)) {
      throw error;
    }
    await discardReceipt(dependencies.database, userId, storedReceipt);
  }
}

/**
 * Returns the entitlement after rechecking the account's stale receipts, so that a renewal or a
 * refund reaches every device even if the one that bought the subscription is never used again.
 */
export async function refreshEntitlement(
  dependencies: Dependencies,
  userId: string,
): Promise<Entitlement> {
  const { database, logger } = dependencies;
  const staleReceipts = await findStaleReceipts(database, userId);
  const results = await Promise.allSettled(
    staleReceipts.map((receipt) => recheckReceipt(dependencies, userId, receipt)),
  );
  const entitlement = await getEntitlement(database, userId);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    // Answering Free could miss a renewal. After an error, the app keeps its cached entitlement.
    if (entitlement.entitlement === 'free') {
      throw failure.reason;
    }
    logger.warn({ err: failure.reason }, 'Receipt recheck failed');
  }
  return entitlement;
}
