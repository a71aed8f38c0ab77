import { InvalidReceiptError, type ReceiptVerifier } from '../src/entitlement/receipt-verifier.js';

const SUBSCRIPTION_DURATION_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * Accepts `pro:<purchaseId>` as a subscription that runs for 30 more days, and
 * `free:<purchaseId>` as the same subscription after it has lapsed.
 */
export const fakeReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt) {
    const [, tier, purchaseId] = receipt.match(/^(pro|free):(.+)$/) ?? [];
    if (!purchaseId) {
      throw new InvalidReceiptError('it must be pro:<purchaseId> or free:<purchaseId>');
    }
    const now = new Date();
    return {
      purchaseId,
      reportedAt: now,
      expiresAt: tier === 'pro' ? new Date(now.getTime() + SUBSCRIPTION_DURATION_MS) : null,
    };
  },
};
